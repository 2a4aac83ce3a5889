// Whether a file's reflectances are percent or fractions. One choice holds for the whole file.
import { MAX_FILE_REFLECTANCE } from '../../constants/limits.js';
import { t } from '../../i18n.js';
import { LIBRARY_CONDITIONS, spectrumToLab } from '../color/index.js';
import { FileProblem, problemAt } from './problem.js';
import { areOurs, firstStated } from './statedConditions.js';

const BRIGHTEST_PLAIN_FRACTION = 1.2;
// The file's own L may be this far from ours and still show its scale.
const LIGHTNESS_SLACK = 15;
const SAMPLES_COMPARED = 50;

const lightnessOf = ({ lab, xyz }) => lab?.[0] ?? (xyz ? 116 * Math.cbrt(xyz[1] / 100) - 16 : 0);

function scaleAgreeingWithLab(spectra) {
  const compared = spectra.filter((sample) => lightnessOf(sample) > 0).slice(0, SAMPLES_COMPARED);
  const [asFractions, asPercent] = [1, 100].map((scale) => {
    const errors = compared.map((sample) => {
      const stated = sample.stated && areOurs(sample.stated) ? sample.stated : null;
      const reflectance = sample.bands.map((value) => Math.max(0, value) / scale);
      const [L] = spectrumToLab(reflectance, firstStated(stated, LIBRARY_CONDITIONS));
      return Math.abs(L - lightnessOf(sample));
    });
    return errors.reduce((sum, error) => sum + error, 0) / errors.length;
  });
  if (!(Math.min(asFractions, asPercent) < LIGHTNESS_SLACK)) return null;
  return asFractions <= asPercent ? 1 : 100;
}

// A slip such as 55 for .55 would otherwise turn every color of the file black.
function assertNoLoneValue({ bands, peak, line }) {
  if (bands.filter((value) => value > BRIGHTEST_PLAIN_FRACTION).length > 1) return;
  throw problemAt(line, t('the value {{peak}} does not fit the others of its spectrum.', { peak }));
}

const askForScale = () =>
  new FileProblem(
    t('The file does not show whether its values are percent or fractions.'),
    'scale'
  );

/** What the file's reflectances must be divided by: 1 or 100. `answer` is the user's, if any. */
export function reflectanceScale({ samples, scale, scaleHint }, answer) {
  const spectra = samples.filter((sample) => sample.bands);
  if (scale || spectra.length === 0) return scale;
  const brightest = spectra.reduce((best, sample) => (sample.peak > best.peak ? sample : best));
  if (brightest.peak > MAX_FILE_REFLECTANCE) {
    assertNoLoneValue(brightest);
    return 100;
  }
  const shown = scaleAgreeingWithLab(spectra) ?? scaleHint;
  if (shown) return shown;
  if (brightest.peak <= BRIGHTEST_PLAIN_FRACTION) return 1;
  if (answer) return answer;
  throw askForScale();
}

/** The Y of white in the file's XYZ values: 1 or 100. */
export function xyzScale({ samples, scale, scaleHint }, answer) {
  const xyzOnly = samples.filter(({ bands, lab }) => !bands && !lab);
  if (scale || scaleHint === 100 || xyzOnly.length === 0) return 100;
  if (xyzOnly.some(({ xyz }) => xyz[1] > BRIGHTEST_PLAIN_FRACTION)) return 100;
  if (answer) return answer;
  throw askForScale();
}
