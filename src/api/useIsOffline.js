import { configure, useNetInfo } from '@react-native-community/netinfo';

// The default reachability check polls a third-party server on iOS.
configure({ reachabilityShouldRun: () => false });

export function useIsOffline() {
  return useNetInfo().isConnected === false;
}
