// A named color is `{ color, name, detail, code?, brand?, scanId?, savedColorId? }`: any color, as
// the screens that compare, match and save one take it.
import { formatMoment } from '../text/dates.js';
import { joinDetails, scanLabel } from '../text/labels.js';

export const namedScan = (scan) => ({
  color: scan.color,
  name: scanLabel(scan),
  detail: formatMoment(scan.takenAt),
  scanId: scan.id
});

export const namedSavedColor = ({ id, color, name, code, brand, folder }) => ({
  color,
  name,
  detail: joinDetails(brand, code !== name && code, folder),
  code,
  brand,
  savedColorId: id
});

/** `library` is the description of the library that holds the color. */
export const namedLibraryColor = ({ color, name, code, library }) => ({
  color,
  name,
  detail: joinDetails(
    !library.name.includes(library.brand) && library.brand,
    library.name,
    code !== name && code
  ),
  code,
  brand: library.brand
});
