import { fileURLToPath } from 'node:url';

/** The package's folder, whether it is a checkout or installed. Only entry points import this. */
export const ROOT = fileURLToPath(new URL('..', import.meta.url));
