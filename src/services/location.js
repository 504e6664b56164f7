import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

async function getPermission() {
  return (await Location.getForegroundPermissionsAsync()).status;
}

async function requestPermission() {
  return (await Location.requestForegroundPermissionsAsync()).status;
}

/** getCurrentPositionAsync has no timeout, and rejects when location services are off. */
function waitForFix() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function getPosition() {
  if ((await getPermission()) !== 'granted') return null;
  const position =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await waitForFix());
  return position && { lat: position.coords.latitude, lng: position.coords.longitude };
}

export const location = { getPermission, requestPermission, getPosition };
