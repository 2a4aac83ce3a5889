import { buildGrid } from './grid.js';
import { NO_SPECTRUM } from './library.js';
import { SPECTRAL_SHAPE } from './spaces.js';
import { sameSpectrum } from './spectralFit.js';

/**
 * Several libraries as one run of ids, in the order given, which is the order of ties. They share
 * one grid for each space, so many small libraries cost no more to search than one large one.
 */
export function createSelection(libraries) {
  let size = 0;
  const members = libraries.map(({ id, packed, size: count }) => {
    size += count;
    return { libraryId: id, packed, firstId: size - count };
  });
  const memberNumbers = new Uint32Array(size);
  members.forEach(({ firstId, packed }, number) =>
    memberNumbers.fill(number, firstId, firstId + packed.names.length)
  );

  /** `{ libraryId, index, packed, start }`, where `start` is in `packed.spectra`, or null. */
  function locate(id) {
    const { libraryId, packed, firstId } = members[memberNumbers[id]];
    const index = id - firstId;
    const start = packed.spectrumStarts[index];
    return { libraryId, index, packed, start: start === NO_SPECTRUM ? null : start };
  }

  function haveSameSpectrum(firstId, secondId) {
    const first = locate(firstId);
    const second = locate(secondId);
    return sameSpectrum(first.packed.spectra, first.start, second.packed.spectra, second.start);
  }

  const grids = new Map();

  function gridIn(space) {
    if (!grids.has(space)) {
      const parts = members.map(({ packed, firstId }) => ({ firstId, ...space.pointsOf(packed) }));
      // One Lab means one dE, but one shape can stand for many spectra.
      grids.set(space, buildGrid(parts, space === SPECTRAL_SHAPE ? haveSameSpectrum : () => true));
    }
    return grids.get(space);
  }

  return { locate, gridIn };
}
