import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { useMessageQueue, useMessages } from '../../api/messages.js';
import { useBlockedUserIds } from '../../api/userBlocks.js';
import {
  ConnectionBanner,
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
  Text,
} from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { ChatHeader } from './ChatHeader.js';
import { ChatOptionsSheet } from './ChatOptionsSheet.js';
import { ChatSkeleton } from './ChatSkeleton.js';
import { Composer } from './Composer.js';
import { createMessageRows } from './createMessageRows.js';
import { MessageActionsSheet } from './MessageActionsSheet.js';
import { MessageList } from './MessageList.js';
import { UnblockButton } from './UnblockButton.js';
import { useReadMarker } from './useReadMarker.js';

function ChatFooter({ entry, isPeerBlocked, onSend }) {
  const { t } = useTranslation('chat');
  const isPeerDeleted = entry.title === null;
  if (!isPeerDeleted && !isPeerBlocked) {
    return <Composer conversationId={entry.conversationId} onSend={onSend} />;
  }
  return (
    <>
      <Text variant="supporting" color="textMuted" align="center">
        {isPeerDeleted ? t('chat.peerDeleted') : t('chat.peerBlocked', { name: entry.title })}
      </Text>
      {isPeerDeleted ? null : <UnblockButton userId={entry.peerId} name={entry.title} />}
    </>
  );
}

function EmptyChat({ entry, query, isPeerBlocked }) {
  const { t } = useTranslation('chat');
  if (isPeerBlocked) {
    return (
      <EmptyState icon={Ban} title={t('chat.hiddenTitle')} message={t('chat.hiddenMessage')} />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.emptyContent}>
      <QueryContent query={query} skeleton={<ChatSkeleton />}>
        {() => (
          <EmptyState
            icon={MessageCircle}
            title={t('chat.emptyTitle')}
            message={t(entry.type === 'course' ? 'chat.emptyCourse' : 'chat.emptyDirect')}
          />
        )}
      </QueryContent>
    </ScrollView>
  );
}

/** The chat of a member, whose inbox entry is `entry`. */
export function Conversation({ entry }) {
  const { t } = useTranslation('chat');
  const router = useRouter();
  const { conversationId, userId } = entry;
  const { messages, recentQuery, history } = useMessages(conversationId);
  const { items, enqueueItem } = useMessageQueue();
  const blockedUserIds = useBlockedUserIds();
  const isPeerBlocked = blockedUserIds.has(entry.peerId);
  const listRef = useRef(null);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const [isOptionsSheetOpen, setIsOptionsSheetOpen] = useState(false);
  useReadMarker(entry, messages);

  const rows = useMemo(() => {
    const queueItems = items.filter(({ payload }) => payload.conversationId === conversationId);
    return createMessageRows({ messages, queueItems, userId, blockedUserIds });
  }, [messages, items, conversationId, userId, blockedUserIds]);

  const openActions = useCallback((message) => {
    Keyboard.dismiss();
    setSelectedMessage(message);
  }, []);

  function sendMessage(body) {
    enqueueItem({ conversationId, body });
    listRef.current?.jumpToLatest();
  }

  return (
    <Screen
      scroll={false}
      barLeading={<ChatHeader entry={entry} />}
      barDivider
      actions={
        <>
          {entry.leaderId === userId ? (
            <IconButton
              icon={Megaphone}
              label={t('broadcast.title')}
              onPress={() => router.push(`/broadcast?courseId=${conversationId}`)}
            />
          ) : null}
          <IconButton
            icon={Ellipsis}
            label={t('chat.options')}
            onPress={() => setIsOptionsSheetOpen(true)}
          />
        </>
      }
      banner={
        <ConnectionBanner
          query={recentQuery}
          offlineMessage={t('chat.offline')}
          style={styles.banner}
        />
      }
      footer={<ChatFooter entry={entry} isPeerBlocked={isPeerBlocked} onSend={sendMessage} />}
    >
      {rows.length > 0 || history.hasEarlierMessages ? (
        <MessageList
          ref={listRef}
          entry={entry}
          rows={rows}
          history={history}
          onOpenActions={openActions}
        />
      ) : (
        <EmptyChat entry={entry} query={recentQuery} isPeerBlocked={isPeerBlocked} />
      )}
      {selectedMessage ? (
        <MessageActionsSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      ) : null}
      {isOptionsSheetOpen ? (
        <ChatOptionsSheet entry={entry} onClose={() => setIsOptionsSheetOpen(false)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm },
  emptyContent: { flexGrow: 1 },
});
