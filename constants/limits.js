// Limits that more than one part checks, so that they cannot drift apart.

/** A fluorescent sample reflects more than the white tile. */
export const MAX_REFLECTANCE = 1.2;

export const MAX_PHOTO_MB = 15;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 2 ** 20;
