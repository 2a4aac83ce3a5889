/** Above the 200 megapixels of the largest phone cameras. */
export const MAX_MEGAPIXELS = 210;

/** How the app keeps a photo: sharp on any phone's screen, and usually under 1 MB. */
export const KEPT_PHOTO = { longestSide: 2048, jpegQuality: 0.8 };
