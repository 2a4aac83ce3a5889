import { pacing } from '../files/pace.js';
import { readLibraryFile } from './libraryFile.js';
import { COLORS_PER_PAGE, packPage } from './pages.js';
import { previewOf, sampleOf } from './preview.js';

/** Checks a library file's text and packs it, in short turns: `{ description, pages }`. */
export async function packLibraryFile(text) {
  const reader = readLibraryFile(text);
  const pause = pacing();
  const pages = [];
  const samples = [];
  let waiting = [];
  let step;
  do {
    await pause();
    step = reader.next();
    if (!step.done) waiting = waiting.concat(step.value);
    while (waiting.length >= (step.done ? 1 : COLORS_PER_PAGE)) {
      await pause();
      const colors = waiting.splice(0, COLORS_PER_PAGE);
      pages.push(packPage(colors));
      samples.push(...sampleOf(colors));
    }
  } while (!step.done);
  return { description: { ...step.value, ...previewOf(samples) }, pages };
}
