export { inspect } from './inspect.js';
export { DIFFERENCES, judge } from './judge.js';
export { formatVerdictDE } from './labels.js';
export { specificationOf } from './specification.js';
