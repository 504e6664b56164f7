import { useNetInfo } from '@react-native-community/netinfo';

/** False until NetInfo has reported, so that no offline state flashes at launch. */
export function useIsOffline() {
  return useNetInfo().isConnected === false;
}
