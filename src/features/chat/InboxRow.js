import { isSameDay } from 'date-fns/isSameDay';
import { useRouter } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../components/index.js';
import { getVisibleLastMessage, isEntryUnread } from '../../domain/chat.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { ConversationPicture } from './ConversationPicture.js';
import { formatMessageDay } from './formatMessageDay.js';

function describeLastMessage(t, entry, message) {
  if (!message) return t(entry.lastMessage ? 'inbox.hiddenMessage' : 'inbox.noMessages');
  if (message.isRemoved) return t('message.removed');
  if (message.senderId === entry.userId) return `${t('you')}: ${message.preview}`;
  if (entry.type === 'direct') return message.preview;
  return `${message.senderName?.split(' ')[0] ?? t('formerMember')}: ${message.preview}`;
}

function formatSentAt(format, sentAt, today) {
  return isSameDay(sentAt, today)
    ? format.formatTime(sentAt)
    : formatMessageDay(format, sentAt, today);
}

/** `dayStartMs` changes at midnight, when a time of day must become "Yesterday". */
export const InboxRow = memo(function InboxRow({
  entry,
  blockedUserIds,
  hasFailedMessage,
  dayStartMs,
  onLongPress,
}) {
  const { t } = useTranslation('chat');
  const format = useFormat();
  const router = useRouter();
  const message = getVisibleLastMessage(entry, blockedUserIds);
  const isUnread = isEntryUnread(entry, blockedUserIds);
  const title = entry.title ?? t('formerMember');
  const preview = hasFailedMessage
    ? t('inbox.failedMessage')
    : describeLastMessage(t, entry, message);
  const previewColor = isUnread ? 'text' : 'textMuted';
  const timeText = message && formatSentAt(format, message.sentAt, new Date(dayStartMs));
  const states = [isUnread && t('inbox.unread'), entry.isMuted && t('inbox.muted')];

  return (
    <Touchable
      aria-label={[title, ...states, preview, timeText].filter(Boolean).join(', ')}
      onPress={() => router.push(`/chat/${entry.conversationId}`)}
      onLongPress={() => onLongPress(entry.id)}
      style={styles.row}
    >
      <ConversationPicture entry={entry} size={56} />
      <View style={styles.text}>
        <View style={styles.line}>
          <Text
            variant={isUnread ? 'bodyStrong' : 'bodyMedium'}
            numberOfLines={1}
            style={styles.fill}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            color={isUnread ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={1.4}
          >
            {timeText}
          </Text>
        </View>
        <View style={styles.line}>
          {message?.isBroadcast && !hasFailedMessage ? (
            <Icon icon={Megaphone} size={16} color="primary" />
          ) : null}
          <Text
            variant={isUnread ? 'supportingMedium' : 'supporting'}
            color={hasFailedMessage ? 'error' : previewColor}
            numberOfLines={2}
            style={styles.fill}
          >
            {preview}
          </Text>
          {entry.isMuted ? <Icon icon={BellOff} size={16} color="textMuted" /> : null}
          {isUnread ? <View style={[styles.dot, entry.isMuted && styles.mutedDot]} /> : null}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1, minWidth: 0 },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
  mutedDot: { backgroundColor: colors.inputBorder },
});
