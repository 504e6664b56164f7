import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Artwork } from '../../components/index.js';
import { radii, spacing } from '../../theme/index.js';

const MIN_HEIGHT = 120;

/** Four covers that fill the height left by the text, up to a little more than a square. */
export function WelcomeCollage() {
  const { width } = useWindowDimensions();
  const archRadius = (width - 2 * spacing.screen - spacing.sm) / 4;
  const topArch = { borderTopLeftRadius: archRadius, borderTopRightRadius: archRadius };
  const bottomArch = { borderBottomLeftRadius: archRadius, borderBottomRightRadius: archRadius };

  return (
    <View style={[styles.collage, { maxHeight: width }]}>
      <View style={styles.row}>
        <Tile name="ceramics" style={topArch} />
        <Tile name="yoga" />
      </View>
      <View style={styles.row}>
        <Tile name="cooking" />
        <Tile name="pilates" style={bottomArch} />
      </View>
    </View>
  );
}

function Tile({ name, style }) {
  return (
    <View style={[styles.tile, style]}>
      <Artwork name={name} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { flexGrow: 1, minHeight: MIN_HEIGHT, gap: spacing.sm },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
});
