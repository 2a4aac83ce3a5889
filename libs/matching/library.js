import { WAVELENGTHS } from '../../constants/cie.js';
import { assertLab, assertSpectrum } from '../color/checks.js';

const BANDS = WAVELENGTHS.length;
export const NO_SPECTRUM = -1;

/** Copies colors into flat arrays, which are small and quick to walk. */
function pack(colors, libraryId) {
  const size = colors.length;
  const spectralCount = colors.filter((color) => color?.reflectance != null).length;
  const codes = new Array(size);
  const names = new Array(size);
  const labs = new Float64Array(3 * size);
  const spectra = new Float64Array(BANDS * spectralCount);
  const spectrumStarts = new Int32Array(size).fill(NO_SPECTRUM);
  const spectralIndexes = new Uint32Array(spectralCount);
  const labOnlyIndexes = new Uint32Array(size - spectralCount);

  let index = 0;
  try {
    for (let spectraSoFar = 0; index < size; index++) {
      const { code, name, lab, reflectance } = colors[index];
      assertLab(lab, 'lab');
      codes[index] = code;
      names[index] = name;
      labs[3 * index] = lab[0];
      labs[3 * index + 1] = lab[1];
      labs[3 * index + 2] = lab[2];
      if (reflectance == null) {
        labOnlyIndexes[index - spectraSoFar] = index;
      } else {
        assertSpectrum(reflectance);
        spectrumStarts[index] = BANDS * spectraSoFar;
        spectra.set(reflectance, spectrumStarts[index]);
        spectralIndexes[spectraSoFar++] = index;
      }
    }
  } catch (error) {
    throw new TypeError(`Color ${index} of library "${libraryId}": ${error.message}`);
  }
  return { codes, names, labs, spectra, spectrumStarts, spectralIndexes, labOnlyIndexes };
}

/**
 * A searchable copy of `colors`, each `{ code, name, lab, reflectance }` with Lab at D50/2° and 31
 * reflectances or null. Gives `{ id, size, hasSpectra, colorAt(index) }`; `packed` is for the
 * matcher alone. Keep the library between selections: work done on its spectra stays with it.
 */
export function libraryFromColors(id, colors) {
  const packed = pack(colors, id);
  const size = colors.length;

  function colorAt(index) {
    if (!Number.isInteger(index) || index < 0 || index >= size) {
      throw new RangeError(`Library "${id}" has no color ${index}`);
    }
    const start = packed.spectrumStarts[index];
    return {
      code: packed.codes[index],
      name: packed.names[index],
      lab: Array.from(packed.labs.subarray(3 * index, 3 * index + 3)),
      reflectance:
        start === NO_SPECTRUM ? null : Array.from(packed.spectra.subarray(start, start + BANDS))
    };
  }

  return { id, size, hasSpectra: packed.spectralIndexes.length > 0, colorAt, packed };
}
