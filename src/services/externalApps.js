import { Linking, Platform } from 'react-native';

function openDirections({ lat, lng, label = '' }) {
  // A geo URI encloses its label in parentheses, which encodeURIComponent leaves unescaped.
  const query = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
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
