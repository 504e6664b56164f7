import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMarkNotificationRead } from '../../api/notifications.js';
import { Icon, Text, Touchable } from '../../components/index.js';
import { describeNotification } from '../../i18n/describeNotification.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import { selectNotificationIcon } from './notificationIcons.js';

export const NotificationRow = memo(function NotificationRow({ notification }) {
  const { t, i18n } = useTranslation('notifications');
  const { formatRelativeDay, formatTime } = useFormat();
  const router = useRouter();
  const markRead = useMarkNotificationRead();
  const { id, type, path, isRead, createdAt } = notification;
  const { title, body } = describeNotification(i18n, notification);
  const time = `${formatRelativeDay(createdAt)} · ${formatTime(createdAt)}`;

  function openSubject() {
    if (!isRead) markRead(id);
    router.push(path);
  }

  return (
    <Touchable
      aria-label={[!isRead && t('unread'), title, body, time].filter(Boolean).join(', ')}
      onPress={openSubject}
      style={styles.row}
    >
      <View style={[styles.icon, !isRead && styles.unreadIcon]}>
        <Icon icon={selectNotificationIcon(type)} color={isRead ? 'textMuted' : 'primary'} />
      </View>
      <View style={styles.text}>
        <Text variant={isRead ? 'body' : 'bodyStrong'} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="supporting" color={isRead ? 'textMuted' : 'text'}>
          {body}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.time}>
          {time}
        </Text>
      </View>
      <View style={[styles.dot, !isRead && styles.unreadDot]} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  unreadIcon: { backgroundColor: colors.primaryTint },
  text: { flex: 1, gap: 2 },
  time: { marginTop: 2 },
  dot: { width: spacing.sm, height: spacing.sm, marginTop: spacing.sm, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.primary },
});
