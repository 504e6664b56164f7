import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '../../components/index.js';

export function UpdateDetailsButton({ onConfirm }) {
  const { t } = useTranslation('verification');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" label={t('update.action')} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        visible={isOpen}
        title={t('update.title')}
        message={t('update.message')}
        confirmLabel={t('common:actions.continue')}
        onConfirm={onConfirm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
