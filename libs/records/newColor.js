import { v4 as uuid } from 'uuid';

/** The starting values of a saved color that copies a named color. A scan has yet to be named. */
export const draftColor = ({ color, name, code = '', brand = '', scanId = null }, isStandard) => ({
  id: uuid(),
  color,
  name: scanId ? '' : name,
  code,
  brand,
  sourceScanId: scanId,
  folder: '',
  note: '',
  isStandard: Boolean(isStandard),
  specification: null
});
