import { setStringAsync } from 'expo-clipboard';
import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { useMessageQueue } from '../../api/messages.js';
import { ListRow, Section, Sheet, showToast, Text } from '../../components/index.js';
import { BlockSheet } from './BlockSheet.js';

export function MessageActionsSheet({ message, onClose }) {
  const { t } = useTranslation('chat');
  const router = useRouter();
  const { userId } = useSession();
  const { retryItem, removeItem } = useMessageQueue();
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const { id, senderId, senderName, body } = message;
  const isOwn = senderId === userId;
  const hasFailed = message.status === 'failed';

  function closeAndRun(action) {
    return () => {
      onClose();
      action();
    };
  }

  async function copyBody() {
    if (await setStringAsync(body)) showToast(t('message.copied'));
  }

  const actions = [
    hasFailed && {
      icon: RotateCw,
      title: t('common:actions.retry'),
      onPress: closeAndRun(() => retryItem(id)),
    },
    { icon: Copy, title: t('message.copy'), onPress: closeAndRun(copyBody) },
    hasFailed && {
      icon: Trash,
      title: t('common:actions.delete'),
      destructive: true,
      onPress: closeAndRun(() => removeItem(id)),
    },
    !isOwn && {
      icon: Flag,
      title: t('message.report'),
      onPress: closeAndRun(() => router.push(`/report?targetType=message&targetId=${id}`)),
    },
    !isOwn &&
      senderName !== null && {
        icon: Ban,
        title: t('blocking.block', { name: senderName }),
        destructive: true,
        onPress: () => setIsConfirmingBlock(true),
      },
  ].filter(Boolean);

  if (isConfirmingBlock) {
    return <BlockSheet userId={senderId} name={senderName} onClose={onClose} />;
  }
  return (
    <Sheet visible title={t(hasFailed ? 'message.failed' : 'message.title')} onClose={onClose}>
      <Text color="textMuted" numberOfLines={hasFailed ? undefined : 3}>
        {hasFailed ? t('message.failedReason') : body}
      </Text>
      <Section>
        {actions.map((action, index) => (
          <ListRow
            key={action.title}
            chevron={false}
            divider={index < actions.length - 1}
            {...action}
          />
        ))}
      </Section>
    </Sheet>
  );
}
