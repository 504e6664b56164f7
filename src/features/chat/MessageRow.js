import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { MessageBubble } from './MessageBubble.js';

const AVATAR_SIZE = 32;

function selectVariant({ isRemoved, isBroadcast, isOwn, status }) {
  if (isRemoved) return 'removed';
  if (isBroadcast) return 'broadcast';
  if (status === 'failed') return 'failed';
  return isOwn ? 'own' : 'other';
}

/** Every prop is a primitive or a stable function, so a new message renders no other row. */
export const MessageRow = memo(function MessageRow(props) {
  const { id, senderId, senderName, body, status, timeText, dayText, onOpenActions } = props;
  const { isOwn, isFromLeader, isInCourseChat, isGroupStart } = props;
  const { t } = useTranslation('chat');
  const variant = selectVariant(props);
  const authorText = isOwn ? t('you') : (senderName ?? t('formerMember'));
  const hasAvatarColumn = isInCourseChat && !isOwn;

  const bubble = (
    <MessageBubble
      variant={variant}
      authorText={authorText}
      body={body}
      timeText={timeText}
      status={isOwn && variant !== 'removed' ? status : null}
      onOpenActions={() => onOpenActions({ id, senderId, senderName, body, status })}
    />
  );

  return (
    <View style={isGroupStart ? styles.groupStart : styles.groupContinuation}>
      {dayText ? (
        <Text variant="label" color="textMuted" align="center" role="heading" style={styles.day}>
          {dayText}
        </Text>
      ) : null}
      {variant === 'broadcast' ? (
        bubble
      ) : (
        <View style={[styles.row, isOwn ? styles.ownRow : styles.otherRow]}>
          {hasAvatarColumn ? (
            <View style={styles.avatar}>
              {isGroupStart ? <Avatar name={senderName} size={AVATAR_SIZE} /> : null}
            </View>
          ) : null}
          <View style={[styles.column, isOwn && styles.ownColumn]}>
            {hasAvatarColumn && isGroupStart ? (
              <Text
                variant="caption"
                color={isFromLeader ? 'primary' : 'textMuted'}
                numberOfLines={2}
              >
                {isFromLeader ? `${authorText} · ${t('message.leader')}` : authorText}
              </Text>
            ) : null}
            {bubble}
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  groupStart: { paddingTop: spacing.md },
  groupContinuation: { paddingTop: spacing.xs },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  ownRow: { paddingLeft: spacing.huge },
  otherRow: { paddingRight: spacing.xxxl },
  avatar: { width: AVATAR_SIZE },
  column: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  ownColumn: { alignItems: 'flex-end' },
});
