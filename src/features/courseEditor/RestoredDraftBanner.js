import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmSheet } from '../../components/index.js';

export function RestoredDraftBanner({ onDiscard }) {
  const { t } = useTranslation('courseEditor');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Banner
        tone="primary"
        message={t('restored.message')}
        action={{ label: t('restored.discard'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('common:discard.title')}
        message={t('common:discard.message')}
        confirmLabel={t('common:discard.confirm')}
        cancelLabel={t('common:discard.cancel')}
        destructive
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
