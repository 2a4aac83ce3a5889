// Which of a table's columns hold what.
import { t } from '../../../i18n.js';
import { areOurs, firstStated, statedLabel } from '../statedConditions.js';
import { meaningOf } from './titles.js';

// Fewer numeric titles than this are something else, such as the sizes of cans.
const FEWEST_BANDS = 5;
export const MOST_COLUMNS = 5000;
// Runs of columns whose letters would be taken for Lab's or XYZ's.
const OTHER_SPACES = ['rgb', 'hsl', 'hsb', 'luv', 'lch'];

function runsOf(columns, letters) {
  return columns
    .map((_, start) => columns.slice(start, start + 3))
    .filter((run) => run.map((column) => column.axis).join('') === letters)
    .filter((run) => run[2].index - run[0].index === 2);
}

/** Each three columns that hold `letters`, whether side by side or not. */
function triplesOf(columns, letters) {
  const runs = runsOf(columns, letters);
  if (runs.length > 0 || letters === 'lch') return runs;
  const taken = new Set(OTHER_SPACES.flatMap((space) => runsOf(columns, space).flat()));
  const choices = [...letters].map((letter) => {
    const named = columns.filter(({ axis }) => axis === letter);
    const free = named.filter((column) => !taken.has(column));
    const marked = free.filter((column) => column.marked);
    // Lab may share its L with LCh.
    return [marked, free, letter === 'l' ? named : []].find((found) => found.length > 0) ?? [];
  });
  if (choices.some((found) => found.length === 0)) return [];
  const count = Math.max(...choices.map((found) => found.length));
  return Array.from({ length: count }, (_, n) => choices.map((found) => found[n] ?? found[0]));
}

function chooseTriple(columns, space) {
  const triples = triplesOf(columns, space).map((triple) => ({
    space,
    indexes: triple.map(({ index }) => index),
    marked: triple.some(({ marked }) => marked),
    stated: firstStated(...triple.map(({ stated }) => stated))
  }));
  const preferred = [({ marked }) => marked, ({ stated }) => areOurs(stated)].reduce(
    (kept, test) => (kept.some(test) ? kept.filter(test) : kept),
    triples
  );
  const [first, second] = preferred;
  const isAmbiguous = Boolean(second) && statedLabel(first.stated) === statedLabel(second.stated);
  return first && { ...first, isAmbiguous, hasOthers: triples.length > 1 };
}

function measureOf(columns, mode) {
  const own = columns.filter((column) => column.mode === mode);
  const bands = own.filter(({ nm }) => nm);
  const axes = own.filter(({ axis }) => axis);
  const coordinates = ['lab', 'lch', 'xyz'].map((space) => chooseTriple(axes, space)).find(Boolean);
  const hasBands = bands.length >= FEWEST_BANDS;
  if (!hasBands && !coordinates) return null;
  return {
    mode,
    coordinates,
    bands: hasBands ? bands.map(({ index }) => index) : null,
    wavelengths: bands.map(({ nm }) => nm)
  };
}

/**
 * What `titles` hold, or null if no color: `roles` gives each role's columns, best first, and
 * `measures` the columns of the spectrum and the coordinates for each measuring mode.
 */
export function layoutOf(titles) {
  if (titles.length > MOST_COLUMNS) return null;
  const columns = titles.map((title, index) => ({ ...meaningOf(title), index }));
  const roles = {};
  const ranked = columns.filter(({ role }) => role);
  ranked.sort((first, second) => first.rank - second.rank || first.index - second.index);
  for (const { role, index } of ranked) (roles[role] ??= []).push(index);

  // After a wavelength, a last column "R" or "%R" is its reflectance.
  const last = columns.length - 1;
  const endsInR = columns[last]?.axis === 'r' && roles.wavelength?.[0] === last - 1 && last > 1;
  if (endsInR) roles.value ??= [last];

  const modes = new Set(columns.map(({ mode }) => mode).filter((mode) => mode !== undefined));
  let measures = [...modes].map((mode) => measureOf(columns, mode)).filter(Boolean);
  if (measures.some(({ bands }) => bands)) measures = measures.filter(({ bands }) => bands);
  const pairs = Math.min(roles.wavelength?.length ?? 0, roles.value?.length ?? 0);
  if (pairs > 0 && measures.length === 0) measures = [{ mode: '' }];
  const isTransmittance = roles.transmittance?.length >= FEWEST_BANDS;
  if (measures.length === 0 && !isTransmittance) return null;

  const [first] = columns;
  const isFirstFree =
    !first.role && !first.nm && !first.axis && !/standard|date|time/i.test(titles[0]);
  roles.name ??= roles.label ?? (isFirstFree && !roles.code && !roles.id ? [0] : []);
  const percent =
    (endsInR && titles[last].includes('%')) ||
    columns.some((column) => column.percent && (column.nm || column.role === 'value'));
  return { titles, roles, measures, pairs, percent, isTransmittance };
}

/** Why a row of titles that looks like a table's has no layout, or null. */
export function missingColumn(titles) {
  const axes = new Set(titles.slice(0, MOST_COLUMNS).map((title) => meaningOf(title).axis));
  const missing = ['L', 'a', 'b'].filter((letter) => !axes.has(letter.toLowerCase()));
  if (missing.length !== 1) return null;
  return t('the column "{{title}}" is missing.', { title: missing[0] });
}
