import { formatMoment } from '../libs/text/dates.js';
import { joinDetails, scanLabel } from '../libs/text/labels.js';

// Records as the sides that Compare takes.

export const scanSide = (scan) => ({
  name: scanLabel(scan),
  detail: formatMoment(scan.takenAt),
  reflectance: scan.reflectance,
  origin: scan.origin
});

export const savedColorSide = ({ name, folder, reflectance, origin }) => ({
  name,
  detail: folder,
  reflectance,
  origin
});

/** The brand, library and code of one of useMatches' rows. */
export const matchSource = ({ library, code, name }) =>
  joinDetails(
    !library.name.includes(library.brand) && library.brand,
    library.name,
    code !== name && code
  );

export const matchSide = (match) => ({
  ...match.side,
  name: match.name,
  detail: matchSource(match),
  origin: match.library.origin === 'measured' ? 'library' : match.library.origin,
  canBeSaved: Boolean(match.side.reflectance)
});
