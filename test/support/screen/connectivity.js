import NetInfo from '@react-native-community/netinfo';

const listeners = new Set();
let isConnected = true;

function getNetInfoState() {
  return {
    type: isConnected ? 'wifi' : 'none',
    isConnected,
    isInternetReachable: isConnected,
    details: null,
  };
}

NetInfo.fetch.mockImplementation(async () => getNetInfoState());
NetInfo.refresh.mockImplementation(async () => getNetInfoState());
NetInfo.addEventListener.mockImplementation((listener) => {
  listeners.add(listener);
  listener(getNetInfoState());
  return () => listeners.delete(listener);
});

/** Sets what NetInfo reports, and cuts or restores the app's real connections. */
export function setDeviceOnline(isOnline) {
  isConnected = isOnline;
  globalThis.testHost.network.setOnline(isOnline);
  for (const listener of listeners) listener(getNetInfoState());
}
