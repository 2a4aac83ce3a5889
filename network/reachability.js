import NetInfo from '@react-native-community/netinfo';
import { SERVER_ADDRESS } from './serverAddress';

/** Calls `listener` whenever the backend comes within reach. Returns a function that stops it. */
export function onServerReachable(listener) {
  // Left alone, netinfo would probe an outside host.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${SERVER_ADDRESS?.replace(/\/$/, '')}/health`,
    reachabilityTest: async (response) => response.status === 204,
    reachabilityShouldRun: () => Boolean(SERVER_ADDRESS)
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable) listener();
  });
}
