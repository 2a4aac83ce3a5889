export { listOf } from './findings.js';
export { assertFileSize } from './limits.js';
export { FileProblem } from './problem.js';
export { readColorFile, readColorFileInSteps } from './read.js';
export { colorsLeftOut, writeColorFile, writeColorFileInSteps } from './write.js';
