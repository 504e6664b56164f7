import { useTranslation } from 'react-i18next';

import { useSetBlocked } from '../../api/userBlocks.js';
import { Button, showToast } from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';

export function UnblockButton({ userId, name, compact }) {
  const { t, i18n } = useTranslation('chat');
  const setBlocked = useSetBlocked({
    onError: (error) => showToast(describeError(i18n, error), { tone: 'error' }),
  });

  return (
    <Button
      variant="outline"
      compact={compact}
      label={t('blocking.unblock')}
      accessibilityLabel={t('blocking.unblockName', { name })}
      loading={setBlocked.isPending}
      onPress={() => setBlocked.mutate({ blockedUserId: userId, isBlocked: false })}
    />
  );
}
