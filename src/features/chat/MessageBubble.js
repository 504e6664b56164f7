import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../components/index.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

const STATUS_ICONS = { sending: Clock, sent: Check, failed: CircleAlert };

const TEXT_COLORS = {
  own: { body: 'onPrimary', meta: 'onPrimaryMuted' },
  other: { body: 'text', meta: 'textMuted' },
  broadcast: { body: 'text', meta: 'textMuted' },
  failed: { body: 'text', meta: 'error' },
  removed: { body: 'textMuted', meta: 'textMuted' },
};

/** `variant` is a key of TEXT_COLORS. Only the user's own messages have a `status`. */
export function MessageBubble({ variant, authorText, body, timeText, status, onOpenActions }) {
  const { t } = useTranslation('chat');
  const textColors = TEXT_COLORS[variant];
  const isRemoved = variant === 'removed';
  const text = isRemoved ? t('message.removed') : body;
  const broadcastText = variant === 'broadcast' ? t('message.broadcast') : null;
  const statusText = status && t(`message.${status}`);
  const Container = isRemoved ? View : Touchable;
  const actionProps = isRemoved
    ? null
    : {
        onPress: status === 'failed' ? onOpenActions : undefined,
        onLongPress: onOpenActions,
        accessibilityActions: [{ name: 'activate', label: t('message.actions') }],
        onAccessibilityAction: onOpenActions,
      };

  return (
    <Container
      accessible
      aria-label={[broadcastText, authorText, text, timeText, statusText]
        .filter(Boolean)
        .join(', ')}
      style={[styles.bubble, variantStyles[variant]]}
      {...actionProps}
    >
      {broadcastText ? (
        <View style={styles.heading}>
          <Icon icon={Megaphone} size={16} color="primary" />
          <Text variant="label" color="primary" numberOfLines={2} style={styles.author}>
            {broadcastText} · {authorText}
          </Text>
        </View>
      ) : null}
      <View style={styles.content}>
        <Text color={textColors.body} style={styles.text}>
          {text}
        </Text>
        <View style={styles.meta}>
          <Text variant="caption" color={textColors.meta} style={styles.text}>
            {status === 'failed' ? `${statusText} · ${t('common:actions.retry')}` : timeText}
          </Text>
          {status ? <Icon icon={STATUS_ICONS[status]} size={14} color={textColors.meta} /> : null}
        </View>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  author: { flex: 1 },
  // The time shares the line of a short text, and wraps below a long one.
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
  meta: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: 'auto',
  },
});

const variantStyles = StyleSheet.create({
  own: { borderTopRightRadius: radii.badge, backgroundColor: colors.primary },
  other: { borderTopLeftRadius: radii.badge, backgroundColor: colors.surface },
  failed: { borderTopRightRadius: radii.badge, backgroundColor: colors.errorTint },
  removed: { borderWidth: sizes.hairline, borderColor: colors.border },
  broadcast: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.primarySoft,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
});
