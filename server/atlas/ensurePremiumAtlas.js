import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ensureBuilt } from '../ensureBuilt.js';
import { ROOT } from '../root.js';
import { buildAtlas } from './buildAtlas.js';

const SPECTRA = 'data/libraries/spectra';

/** Builds the premium library's file if it is missing or stale, and returns its path. */
export async function ensurePremiumAtlas() {
  const target = join(ROOT, 'dist/premium-atlas.json');
  await ensureBuilt({
    target,
    root: ROOT,
    sources: [SPECTRA, 'server/atlas', 'server/libraries', 'libs/color', 'constants/cie.js'],
    build: (draft) => writeFileSync(draft, JSON.stringify(buildAtlas(join(ROOT, SPECTRA))))
  });
  return target;
}
