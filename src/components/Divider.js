import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../theme/index.js';

export function Divider({ style }) {
  return <View style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({
  divider: { height: sizes.hairline, backgroundColor: colors.border },
});
