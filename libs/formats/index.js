export { bandCells, csvHeader, csvLine, FIRST_COLUMNS, leadingCells } from './csvWriter.js';
export { listOf } from './findings.js';
export { assertFileSize } from './limits.js';
export { FileProblem } from './problem.js';
export { readColorFile, readColorFileInSteps } from './read.js';
export { colorsLeftOut, writeColorFile, writeColorFileInSteps } from './write.js';

export const FORMAT_NAMES = { cxf: 'CxF3', cgats: 'CGATS', qtx: 'QTX', csv: 'CSV' };
