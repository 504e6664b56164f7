import { startOfDay } from 'date-fns/startOfDay';
import { useRouter } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { useMessageQueue } from '../../api/messages.js';
import { useBlockedUserIds } from '../../api/userBlocks.js';
import {
  EmptyState,
  IconButton,
  ListScreen,
  SkeletonRows,
  useCurrentTime,
} from '../../components/index.js';
import { hasSellerRole } from '../../domain/profile.js';
import { ChatOptionsSheet } from './ChatOptionsSheet.js';
import { InboxRow } from './InboxRow.js';
import { useInboxEntries } from './useInboxEntries.js';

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
  const [selectedEntryId, setSelectedEntryId] = useState(null);
  const query = useInboxEntries();
  const blockedUserIds = useBlockedUserIds();
  const dayStartMs = startOfDay(useCurrentTime()).getTime();
  const failedItems = useMessageQueue().items.filter(({ status }) => status === 'failed');
  const failedConversationIds = new Set(failedItems.map(({ payload }) => payload.conversationId));
  const selectedEntry = query.data?.find(({ id }) => id === selectedEntryId);

  const renderEntry = ({ item }) => (
    <InboxRow
      entry={item}
      blockedUserIds={blockedUserIds}
      hasFailedMessage={failedConversationIds.has(item.conversationId)}
      dayStartMs={dayStartMs}
      onLongPress={setSelectedEntryId}
    />
  );

  return (
    <>
      <ListScreen
        tab
        title={t('inbox.title')}
        actions={
          blockedUserIds.size > 0 ? (
            <IconButton
              icon={UserX}
              label={t('blocking.title')}
              onPress={() => router.push('/blocked-users')}
            />
          ) : null
        }
        query={query}
        renderItem={renderEntry}
        skeleton={<SkeletonRows leading="avatar" />}
        empty={<EmptyInbox />}
      />
      {selectedEntry ? (
        <ChatOptionsSheet entry={selectedEntry} onClose={() => setSelectedEntryId(null)} />
      ) : null}
    </>
  );
}
