export { formatVerdictDE, inspect } from './inspect.js';
export { DIFFERENCES, judge } from './judge.js';
export { specificationOf } from './specification.js';
