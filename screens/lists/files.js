export const filesScreens = (t) => [];
