import { KEPT_COPIES } from './copies.js';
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
  const members = libraries.map((library) => {
    size += library.size;
    return { library, firstId: size - library.size };
  });
  const memberNumbers = new Uint32Array(size);
  members.forEach(({ library, firstId }, number) =>
    memberNumbers.fill(number, firstId, firstId + library.size)
  );
  const statedGroups = new Map(libraries.flatMap(({ packed }) => [...packed.stated]));
  const statedConditions = [...statedGroups.values()].map((group) => group.conditions);

  /** `{ library, index, spectra, start }`, where `start` is in `spectra`, or null. */
  function locate(id) {
    const { library, firstId } = members[memberNumbers[id]];
    const { spectra, spectrumStarts } = library.packed;
    const index = id - firstId;
    const start = spectrumStarts[index];
    return { library, index, spectra, start: start === NO_SPECTRUM ? null : start };
  }

  function haveSameSpectrum(firstId, secondId) {
    const first = locate(firstId);
    const second = locate(secondId);
    return sameSpectrum(first.spectra, first.start, second.spectra, second.start);
  }

  const thinnedGrids = new Map();
  const wholeGrids = new Map();

  /** A grid that holds every color that can be among the best `count`. */
  function gridIn(space, count) {
    const grids = count <= KEPT_COPIES ? thinnedGrids : wholeGrids;
    if (!grids.has(space)) {
      const parts = members.map(({ library, firstId }) => ({
        firstId,
        ...space.pointsOf(library.packed)
      }));
      // One Lab means one dE, but one shape can stand for many spectra.
      const scoreAlike = space === SPECTRAL_SHAPE ? haveSameSpectrum : () => true;
      grids.set(space, buildGrid(parts, grids === thinnedGrids ? scoreAlike : () => false));
    }
    return grids.get(space);
  }

  return { locate, gridIn, statedConditions };
}
