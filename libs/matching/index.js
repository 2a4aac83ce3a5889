export { libraryFromColors, libraryFromRuns, runsOf } from './library.js';
export { createMatcher, joinMatchers } from './matcher.js';
export { prepareAllConditions, prepareMatcher } from './prepare.js';
