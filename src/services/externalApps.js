import { Linking, Platform } from 'react-native';

function openDirections({ lat, lng, label = '' }) {
  const query = encodeURIComponent(label);
  return Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lng}&q=${query}`
      : `geo:${lat},${lng}?q=${lat},${lng}(${query})`,
  );
}

export const externalApps = {
  openDirections,
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
