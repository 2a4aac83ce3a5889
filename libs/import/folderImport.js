import { write } from '../database/connection.js';
import { importedColors } from '../database/imports.js';
import { spellFolder } from '../database/savedColors.js';
import { pacing } from '../files/pace.js';
import { entryAt } from './entries.js';
import { FolderWriter } from './folderWriter.js';

const ROWS_PER_INSERT = 200;

/**
 * Puts a file's `contents` into a folder, whole or not at all, without what earlier imports
 * brought. `choices` is `{ folder, asStandards, asInspections, specification }`; `task` is as for
 * `pacing`. Resolves to `{ folder, colors, inspections, known, unjudged }`, where the last counts
 * batches that became colors for want of a standard.
 */
export function importIntoFolder(userId, contents, choices, task) {
  const { asStandards, asInspections, specification } = choices;
  const pause = pacing(task);
  const { colors } = contents;
  const withBatches = new Set(asInspections ? colors.map(({ batchOf }) => batchOf) : []);
  return write(async (db) => {
    const run = new FolderWriter({
      db,
      userId,
      specification,
      folder: await spellFolder(db, userId, choices.folder),
      earlier: await importedColors(db, userId),
      startedAt: Date.now(),
      total: colors.length
    });
    // A batch belongs to the last standard of its name before it.
    const standardIds = new Map();
    const standardOfBatch = new Map();
    let done = 0;
    async function step() {
      if (++done % ROWS_PER_INSERT === 0) await run.flush();
      await pause(done / colors.length);
    }
    // Colors come first, since a batch may stand before its standard.
    for (let index = 0; index < colors.length; index++) {
      const { name, batchOf } = colors[index];
      if (batchOf && asInspections) {
        standardOfBatch.set(index, standardIds.get(batchOf));
        continue;
      }
      const isStandard = !batchOf && (asStandards || withBatches.has(name));
      const id = await run.addColor(entryAt(contents, index), index, isStandard);
      if (isStandard) standardIds.set(name, id);
      await step();
    }
    for (const [index, standardId] of standardOfBatch) {
      const entry = entryAt(contents, index);
      await run.addBatch(entry, index, standardId ?? standardIds.get(entry.batchOf));
      await step();
    }
    await run.flush();
    await pause(1);
    const { knownFolder, ...counts } = run.result;
    return { ...counts, folder: counts.colors > 0 ? run.folder : (knownFolder ?? null) };
  });
}
