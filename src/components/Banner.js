import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TextButton } from './TextButton.js';
import { useAnnouncement } from './useAnnouncement.js';

const DEFAULT_ICONS = { success: CircleCheck, warning: CircleAlert, error: CircleAlert };

/** `action` is `{ label, onPress }`. */
export function Banner({ title, message, tone = 'warning', icon, action, style }) {
  const { background, foreground } = tones[tone];
  useAnnouncement(tone === 'error' ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon ?? DEFAULT_ICONS[tone] ?? Info} color={foreground} />
      <View style={styles.content}>
        <View accessible role="alert">
          {title ? (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="supporting" color={foreground}>
            {message}
          </Text>
        </View>
        {action ? <TextButton {...action} color={foreground} style={styles.action} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
});
