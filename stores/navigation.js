import { createNavigationContainerRef } from '@react-navigation/native';

/** For events that come from outside any screen, such as the instrument's own button. */
export const navigationRef = createNavigationContainerRef();

export const canNavigateTo = (route) =>
  navigationRef.isReady() && Boolean(navigationRef.getRootState()?.routeNames.includes(route));
