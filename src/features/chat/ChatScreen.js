import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourseChatAccess, useInboxEntry } from '../../api/inbox.js';
import { useSession } from '../../api/index.js';
import { removeCachedMessages, useMessageQueue } from '../../api/messages.js';
import { EmptyState, QueryContent, Screen } from '../../components/index.js';
import { ChatSkeleton } from './ChatSkeleton.js';
import { Conversation } from './Conversation.js';

/** Explains the refusal, and removes what the device holds of the conversation. */
function AccessDenied({ conversationId, status }) {
  const { t } = useTranslation('chat');
  const router = useRouter();
  const queryClient = useQueryClient();
  const { userId } = useSession();
  const { items, removeItem } = useMessageQueue();

  useEffect(() => {
    removeCachedMessages(queryClient, userId, (id) => id === conversationId);
    for (const { id, payload } of items) {
      if (payload.conversationId === conversationId) removeItem(id);
    }
  }, [queryClient, userId, conversationId, items, removeItem]);

  return (
    <EmptyState
      icon={Lock}
      title={t(`access.${status}.title`)}
      message={t(`access.${status}.message`)}
      action={{
        label: t('access.openInbox'),
        variant: 'outline',
        onPress: () => router.dismissTo('/inbox'),
      }}
    />
  );
}

/** A buyer whose membership job is still pending joins here; the inbox entry then arrives. */
function AccessCheck({ conversationId }) {
  return (
    <QueryContent query={useCourseChatAccess(conversationId)} skeleton={<ChatSkeleton />}>
      {({ status }) =>
        status === 'member' ? (
          <ChatSkeleton />
        ) : (
          <AccessDenied conversationId={conversationId} status={status} />
        )
      }
    </QueryContent>
  );
}

export function ChatScreen() {
  const { conversationId } = useLocalSearchParams();
  const entryQuery = useInboxEntry(conversationId);

  if (entryQuery.data) return <Conversation key={conversationId} entry={entryQuery.data} />;
  return (
    <Screen fallbackHref="/inbox">
      <QueryContent query={entryQuery} skeleton={<ChatSkeleton />}>
        {() => <AccessCheck conversationId={conversationId} />}
      </QueryContent>
    </Screen>
  );
}
