/** A phone's navigator handles Back itself. */
export function useBrowserBack() {}
