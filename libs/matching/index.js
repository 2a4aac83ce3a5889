export { libraryFromColors } from './library.js';
export { createMatcher } from './matcher.js';
