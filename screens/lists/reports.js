export const reportsScreens = (t) => [];
