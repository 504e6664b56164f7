import { useTranslation } from 'react-i18next';

import { useSetBlocked } from '../../api/userBlocks.js';
import { ConfirmSheet, showToast } from '../../components/index.js';

export function BlockSheet({ userId, name, onClose }) {
  const { t } = useTranslation('chat');
  const setBlocked = useSetBlocked({
    onSuccess() {
      showToast(t('blocking.blocked', { name }));
      onClose();
    },
  });

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('blocking.confirmTitle', { name })}
      message={t('blocking.confirmMessage')}
      confirmLabel={t('blocking.confirm')}
      loading={setBlocked.isPending}
      error={setBlocked.error}
      onConfirm={() => setBlocked.mutate({ blockedUserId: userId, isBlocked: true })}
      onClose={onClose}
    />
  );
}
