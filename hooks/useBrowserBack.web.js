// Entries in the browser's history hold only their depth. React Navigation's own linking would put
// records in the address, and let Forward reopen the screens of a user who has signed out.
import { useEffect } from 'react';
import { navigationRef } from '../stores/navigation.js';

const historyDepth = () => history.state?.depth ?? 0;

function stepsBack() {
  const { index, routes } = navigationRef.getRootState();
  // From any other tab, Back leads to the first.
  return index + (routes[0].state?.index > 0 ? 1 : 0);
}

/** Makes the browser's Back go back a screen, and leave the app only from the first. */
export function useBrowserBack() {
  useEffect(() => {
    let depth = historyDepth();

    function keepAnEntryForEachStep() {
      if (!navigationRef.isReady()) return;
      while (depth < stepsBack()) history.pushState({ depth: ++depth }, '');
    }

    function onTraversal() {
      const wentBack = historyDepth() < depth;
      depth = historyDepth();
      if (!wentBack || !navigationRef.isReady()) return;
      // The app's own back button leaves entries behind, which are skipped here.
      if (!navigationRef.canGoBack()) return history.go(-depth - 1);
      navigationRef.goBack();
      // A form with changes may have refused to go.
      keepAnEntryForEachStep();
    }

    const stopListening = navigationRef.addListener('state', keepAnEntryForEachStep);
    addEventListener('popstate', onTraversal);
    return () => {
      stopListening();
      removeEventListener('popstate', onTraversal);
    };
  }, []);
}
