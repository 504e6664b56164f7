import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateInboxEntry } from '../../api/inbox.js';
import { useBlockedUserIds } from '../../api/userBlocks.js';
import { ErrorBanner, ListRow, Section, Sheet, SwitchRow } from '../../components/index.js';
import { BlockSheet } from './BlockSheet.js';

export function ChatOptionsSheet({ entry, onClose }) {
  const { t } = useTranslation('chat');
  const router = useRouter();
  const updateEntry = useUpdateInboxEntry(entry);
  const blockedUserIds = useBlockedUserIds();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const isCourseChat = entry.type === 'course';
  const canBlock = !isCourseChat && entry.title !== null && !blockedUserIds.has(entry.peerId);

  function openCourse() {
    onClose();
    router.push(`/course/${entry.conversationId}`);
  }

  if (isConfirmingBlock) {
    return <BlockSheet userId={entry.peerId} name={entry.title} onClose={onClose} />;
  }
  return (
    <Sheet visible title={entry.title ?? t('formerMember')} onClose={onClose}>
      <ErrorBanner error={updateEntry.error} />
      <Section>
        <SwitchRow
          icon={BellOff}
          title={t('chat.mute')}
          subtitle={t(isCourseChat ? 'chat.muteCourseHint' : 'chat.muteDirectHint')}
          divider={isCourseChat || canBlock}
          value={entry.isMuted}
          onChange={(isMuted) => updateEntry.mutate({ isMuted })}
        />
        {isCourseChat ? (
          <ListRow
            icon={BookOpen}
            title={t('chat.viewCourse')}
            divider={false}
            onPress={openCourse}
          />
        ) : null}
        {canBlock ? (
          <ListRow
            destructive
            icon={Ban}
            title={t('blocking.block', { name: entry.title })}
            divider={false}
            onPress={() => setIsConfirmingBlock(true)}
          />
        ) : null}
      </Section>
    </Sheet>
  );
}
