import { t } from '../../i18n.js';
import { conditionsLabel, sameConditions } from '../color/index.js';
import { colorCountLabel, joinDetails, libraryOriginLabel } from '../text/labels.js';
import { formatBytes } from '../text/numbers.js';

/** A word for a dE. It goes by the two decimals that are shown beside it. */
export function closenessLabel(dE) {
  const shown = Number(dE.toFixed(2));
  if (shown <= 1) return t('Very close');
  if (shown <= 2) return t('Close');
  return shown <= 5 ? t('Similar') : t('Far');
}

/** The lines that describe a library on its card and its page. */
export function libraryDetails(library) {
  const { name, brand, kind, version, sizeBytes, colorCount, codesOnly } = library;
  if (kind === 'own')
    return [joinDetails(colorCountLabel(colorCount), t('Imported, and private to you'))];
  return [
    brand !== name && brand,
    version &&
      joinDetails(
        t('Version {{version}}', { version }),
        formatBytes(sizeBytes),
        colorCountLabel(colorCount)
      ),
    libraryOriginLabel(library),
    codesOnly && t('Codes only: it has no color names')
  ].filter(Boolean);
}

function labOnlyTargetNote(conditions, libraries) {
  const count = libraries.filter(({ statedConditions }) =>
    statedConditions.some((stated) => !sameConditions(stated, conditions))
  ).length;
  const shown = { count, conditions: conditionsLabel(conditions) };
  return count === 0
    ? t('Lab-only color: shown at {{conditions}}', shown)
    : t(
        'Lab-only color: shown at {{conditions}}. Colors of {{count}} sources have no Lab there, and are left out.',
        shown
      );
}

/**
 * What the pickers show for matching `color` in the loaded `libraries`: the conditions that they
 * are held at (`lock`, or null) and a `note`, or null.
 */
export function pickerState(color, libraries, { sort, spectraOnly }) {
  if (color.lab) {
    return { lock: color.conditions, note: labOnlyTargetNote(color.conditions, libraries) };
  }
  const stated = libraries.flatMap((library) => library.statedConditions);
  if (stated.length === 0) return { lock: null, note: null };
  if (sort === 'spectral' || spectraOnly) {
    return { lock: null, note: t('Lab-only libraries have no spectra, and are left out.') };
  }
  const labels = [...new Set(stated.map(conditionsLabel))];
  return {
    lock: libraries.some((library) => library.hasSpectra) ? null : stated[0],
    note: t('Lab-only library: shown at {{conditions}}', { conditions: labels.join(', ') })
  };
}
