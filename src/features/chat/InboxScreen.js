import { startOfDay } from 'date-fns/startOfDay';
import { useRouter } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INBOX_PAGE_SIZE, useInbox } from '../../api/inbox.js';
import { useSession } from '../../api/index.js';
import { useMessageQueue } from '../../api/messages.js';
import { useBlockedUserIds } from '../../api/userBlocks.js';
import {
  ConnectionBanner,
  EmptyState,
  IconButton,
  List,
  QueryContent,
  Screen,
  SkeletonRows,
  useCurrentTime,
} from '../../components/index.js';
import { hasSellerRole } from '../../domain/profile.js';
import { ChatOptionsSheet } from './ChatOptionsSheet.js';
import { InboxRow } from './InboxRow.js';

function EmptyInbox() {
  const { t } = useTranslation('chat');
  const router = useRouter();
  const isSeller = hasSellerRole(useSession().profile);
  return (
    <EmptyState
      artwork="cooking"
      title={t('inbox.emptyTitle')}
      message={t(isSeller ? 'inbox.emptySellerMessage' : 'inbox.emptyMessage')}
      action={{
        label: t(isSeller ? 'inbox.openHosting' : 'inbox.findCourse'),
        onPress: () => router.navigate(isSeller ? '/hosting' : '/'),
      }}
    />
  );
}

export function InboxScreen() {
  const { t } = useTranslation('chat');
  const router = useRouter();
  const [entryCount, setEntryCount] = useState(INBOX_PAGE_SIZE);
  const [selectedEntryId, setSelectedEntryId] = useState(null);
  const firstPageQuery = useInbox();
  const extendedQuery = useInbox(entryCount);
  // If a further page fails, the first one stays on screen.
  const query = extendedQuery.data ? extendedQuery : firstPageQuery;
  const blockedUserIds = useBlockedUserIds();
  const dayStartMs = startOfDay(useCurrentTime()).getTime();
  const failedItems = useMessageQueue().items.filter(({ status }) => status === 'failed');
  const failedConversationIds = new Set(failedItems.map(({ payload }) => payload.conversationId));
  const selectedEntry = query.data?.find(({ id }) => id === selectedEntryId);

  function loadMoreEntries() {
    if (query.data.length === entryCount) setEntryCount(entryCount + INBOX_PAGE_SIZE);
  }

  return (
    <Screen
      tab
      scroll={false}
      title={t('inbox.title')}
      banner={<ConnectionBanner query={query} />}
      actions={
        blockedUserIds.size > 0 ? (
          <IconButton
            icon={UserX}
            label={t('blocking.title')}
            onPress={() => router.push('/blocked-users')}
          />
        ) : null
      }
    >
      <QueryContent query={query} skeleton={<SkeletonRows leading="avatar" />}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyInbox />
          ) : (
            <List
              data={entries}
              onEndReached={loadMoreEntries}
              renderItem={({ item }) => (
                <InboxRow
                  entry={item}
                  blockedUserIds={blockedUserIds}
                  hasFailedMessage={failedConversationIds.has(item.conversationId)}
                  dayStartMs={dayStartMs}
                  onLongPress={setSelectedEntryId}
                />
              )}
            />
          )
        }
      </QueryContent>
      {selectedEntry ? (
        <ChatOptionsSheet entry={selectedEntry} onClose={() => setSelectedEntryId(null)} />
      ) : null}
    </Screen>
  );
}
