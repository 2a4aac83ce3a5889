// The rules that hold for every format, which turn a reader's findings into colors.
import { MAX_AB, MAX_FILE_REFLECTANCE, MAX_LIGHTNESS } from '../../constants/limits.js';
import { t } from '../../i18n.js';
import { ILLUMINANTS, xyzToLab } from '../color/index.js';
import { nameSamples } from './names.js';
import { FileProblem, problemAt } from './problem.js';
import { reflectanceScale, xyzScale } from './scale.js';
import { areOurs, firstStated, statedLabel } from './statedConditions.js';

const SAMPLES_PER_STEP = 250;
const NOISE_FLOOR = -0.01;

// The whites that other programs use (CIE 15; F2 from ASTM E308), not our 31-band sums.
const CIE_WHITES = {
  A: { 2: [109.85, 100, 35.585], 10: [111.144, 100, 35.2] },
  F2: { 2: [99.186, 100, 67.393], 10: [103.279, 100, 69.027] },
  D50: { 2: [96.422, 100, 82.521], 10: [96.72, 100, 81.427] },
  D65: { 2: [95.047, 100, 108.883], 10: [94.811, 100, 107.304] }
};

/** [L, C, h] with h in degrees, to [L, a, b]. */
export const lchToLab = ([L, C, h]) => [
  L,
  C * Math.cos((h * Math.PI) / 180),
  C * Math.sin((h * Math.PI) / 180)
];

function reflectanceOf({ bands, line }, scale) {
  // Rounded, so that 12.3% is 0.123 and not 0.12300000000000001.
  const reflectance = scale === 1 ? bands : bands.map((value) => Math.round(value * 1e8) / 1e10);
  const [lowest, highest] = [Math.min(...reflectance), Math.max(...reflectance)];
  if (lowest < NOISE_FLOOR || highest > MAX_FILE_REFLECTANCE) {
    const percent = Number((100 * (lowest < NOISE_FLOOR ? lowest : highest)).toPrecision(6));
    throw problemAt(line, t('a reflectance of {{percent}}% is outside 0 to 300%.', { percent }));
  }
  return lowest > 0 ? reflectance : reflectance.map((value) => Math.max(0, value));
}

function conditionsOfSample({ stated = {}, line }, answered) {
  if (!areOurs(stated)) {
    throw problemAt(
      line,
      t(
        'the values are stated under {{conditions}}. Save them under one of the illuminants {{illuminants}} with the 2° or 10° observer, or as spectra.',
        {
          conditions: `${stated.illuminant ? 'illuminant' : 'observer'} ${statedLabel(stated)}`,
          illuminants: ILLUMINANTS.join(', ')
        }
      )
    );
  }
  const conditions = firstStated(stated, answered);
  return conditions.illuminant && conditions.observer ? conditions : null;
}

function labOfSample({ lab, xyz, line }, conditions, whiteY) {
  if (!lab && xyz.every((value) => value >= 0 && value < 1000)) {
    const scaled = xyz.map((value) => (value * 100) / whiteY);
    lab = xyzToLab(scaled, CIE_WHITES[conditions.illuminant][conditions.observer]);
  }
  if (
    lab?.[0] >= 0 &&
    lab[0] <= MAX_LIGHTNESS &&
    Math.max(...lab.slice(1).map(Math.abs)) <= MAX_AB
  ) {
    return lab;
  }
  throw problemAt(
    line,
    t('a color needs an L from 0 to {{L}}, and an a and a b within ±{{ab}}.', {
      L: MAX_LIGHTNESS,
      ab: MAX_AB
    })
  );
}

/** The halves of the conditions that some color needs and the file leaves open. */
function unstatedHalves(samples) {
  return ['illuminant', 'observer'].filter((half) =>
    samples.some(({ bands, stated }) => !bands && !stated?.[half])
  );
}

/** Yields progress, and returns `{ colors, details, unstated }`, as readColorFile describes them. */
export function* colorsFrom(findings, answers) {
  const { samples } = findings;
  nameSamples(samples);
  const scale = reflectanceScale(findings, answers.scale);
  const whiteY = xyzScale(findings, answers.scale);
  const unstated = unstatedHalves(samples);

  function valueOf(sample) {
    if (sample.bands) return { reflectance: reflectanceOf(sample, scale) };
    const conditions = conditionsOfSample(sample, answers);
    if (conditions || sample.lab)
      return { lab: labOfSample(sample, conditions, whiteY), conditions };
    const message = t(
      'The file does not say which illuminant and observer its XYZ values are for.'
    );
    throw Object.assign(new FileProblem(message, 'conditions'), { unstated });
  }

  const colors = [];
  for (const sample of samples) {
    const color = { name: sample.name, code: sample.code, ...valueOf(sample) };
    if (sample.batchOf) color.batchOf = sample.batchOf;
    sample.bands = null;
    if (colors.push(color) % SAMPLES_PER_STEP === 0) yield colors.length / samples.length;
  }
  const details = samples.map(({ line, date, origin }) => ({ line, date, origin }));
  return { colors, details, unstated };
}
