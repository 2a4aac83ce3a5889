import { reporting } from '../errors/reportError.js';

/** Unless asked not to, a browser may clear a site's storage when it is short of space. */
export function askToKeepStorage() {
  navigator.storage?.persist().catch(reporting('Asking the browser to keep the records'));
}
