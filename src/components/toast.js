import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radii, sizes, spacing } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

function ToastMessage({ icon, text1, text2, onPress, isVisible }) {
  return (
    <Pressable role="alert" aria-hidden={!isVisible} onPress={onPress} style={styles.toast}>
      <Icon icon={icon} color="onPrimary" />
      <View style={styles.text}>
        <Text variant="supportingMedium" color="onPrimary" numberOfLines={text2 ? 2 : undefined}>
          {text1}
        </Text>
        {text2 ? (
          <Text variant="supporting" color="onPrimaryMuted" numberOfLines={2}>
            {text2}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const toastConfig = {
  success: (toastProps) => <ToastMessage {...toastProps} icon={CircleCheck} />,
  error: (toastProps) => <ToastMessage {...toastProps} icon={CircleAlert} />,
  info: (toastProps) => <ToastMessage {...toastProps} icon={Info} />,
};

/** Render once, as the last child of the app's root. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

/** `tone` is 'success', 'error' or 'info'. */
export function showToast(message, { tone = 'success', detail, onPress } = {}) {
  AccessibilityInfo.announceForAccessibility(detail ? `${message}, ${detail}` : message);
  Toast.show({
    type: tone,
    text1: message,
    text2: detail,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  text: { flex: 1 },
});
