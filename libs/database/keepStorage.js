/** A phone never clears an app's documents to make room. */
export function askToKeepStorage() {}
