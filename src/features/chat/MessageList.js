import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { IconButton, TextButton, useReducedMotion } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { colors, sizes, spacing } from '../../theme/index.js';
import { formatMessageDay } from './formatMessageDay.js';
import { MessageRow } from './MessageRow.js';

// Within this distance of the newest message, the list follows new ones.
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

function HistoryControl({ history }) {
  const { t } = useTranslation('chat');
  if (!history.hasEarlierMessages) return null;
  return (
    <View style={styles.historyControl}>
      {history.isLoading ? (
        <ActivityIndicator color={colors.primary} aria-label={t('common:loading')} />
      ) : (
        <TextButton label={t('chat.loadEarlier')} onPress={history.loadEarlierMessages} />
      )}
    </View>
  );
}

/**
 * An inverted FlatList keeps the newest message above the keyboard and prepends pages without a
 * jump; FlashList 2.0 cannot invert. `ref` offers `jumpToLatest()`.
 */
export function MessageList({ ref, entry, rows, history, onOpenActions }) {
  const { t } = useTranslation('chat');
  const format = useFormat();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const now = new Date();

  function scrollToLatest() {
    listRef.current.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }

  // Not animated: scroll anchoring of the row that is about to be added would stop an animation.
  useImperativeHandle(ref, () => ({
    jumpToLatest: () => listRef.current.scrollToOffset({ offset: 0, animated: false }),
  }));

  function renderRow({ item: row }) {
    return (
      <MessageRow
        id={row.id}
        senderId={row.senderId}
        senderName={row.senderName}
        body={row.body}
        status={row.status}
        timeText={format.formatTime(row.sentAt)}
        dayText={row.isDayStart ? formatMessageDay(format, row.sentAt, now) : null}
        isOwn={row.senderId === entry.userId}
        isFromLeader={row.senderId === entry.leaderId}
        isInCourseChat={entry.type === 'course'}
        isBroadcast={row.isBroadcast}
        isRemoved={row.isRemoved}
        isGroupStart={row.isGroupStart}
        onOpenActions={onOpenActions}
      />
    );
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        renderItem={renderRow}
        initialNumToRender={15}
        ListFooterComponent={<HistoryControl history={history} />}
        onEndReached={history.hasFailed ? undefined : history.loadEarlierMessages}
        onEndReachedThreshold={0.3}
        onScroll={(event) => setIsScrolledBack(event.nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack ? (
        <IconButton
          icon={ChevronDown}
          variant="outline"
          label={t('chat.scrollToLatest')}
          onPress={scrollToLatest}
          style={styles.latestButton}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  historyControl: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  latestButton: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.md,
    backgroundColor: colors.background,
  },
});
