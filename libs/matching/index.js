export { libraryFromColors, libraryFromColumns } from './library.js';
export { createMatcher } from './matcher.js';
export { prepareAllConditions, prepareMatcher } from './prepare.js';
