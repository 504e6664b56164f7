import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme/index.js';
import { Artwork } from './artwork/Artwork.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** The arch shows `icon` if given, else `artwork`. Both actions are Button props. */
export function EmptyState({
  artwork = 'ceramics',
  seed,
  icon,
  title,
  message,
  action,
  secondaryAction,
  children,
  style,
}) {
  return (
    <View style={[styles.container, style]}>
      {icon ? (
        <View style={[styles.arch, styles.iconArch]}>
          <Icon icon={icon} size={32} color="primary" />
        </View>
      ) : (
        <View style={[styles.arch, styles.artworkArch]}>
          <Artwork name={artwork} seed={seed} style={StyleSheet.absoluteFill} />
        </View>
      )}
      <Text variant="section" role="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action ? <Button {...action} /> : null}
        {secondaryAction ? <Button variant="ghost" {...secondaryAction} /> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxxl,
  },
  arch: {
    overflow: 'hidden',
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  artworkArch: { width: 150, height: 170, borderTopLeftRadius: 75, borderTopRightRadius: 75 },
  iconArch: {
    width: 88,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.sm,
    borderTopLeftRadius: 44,
    borderTopRightRadius: 44,
    backgroundColor: colors.primaryTint,
  },
  message: { maxWidth: 320 },
  actions: { minWidth: 190, maxWidth: '100%', gap: spacing.xs, marginTop: spacing.md },
});
