import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { Banner, Button, ConfirmSheet } from '../../components/index.js';

export function SignOutButton() {
  const { t } = useTranslation('profile');
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const [unsentCount, setUnsentCount] = useState(0);
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  const hasUnsentItems = unsentCount > 0;

  function openSheet() {
    setUnsentCount(session.countUnsentItems());
    setIsOpen(true);
  }

  return (
    <>
      <Button variant="secondary" icon={LogOut} label={t('signOut.action')} onPress={openSheet} />
      <ConfirmSheet
        visible={isOpen}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t(hasUnsentItems ? 'signOut.confirmDiscard' : 'signOut.confirm')}
        cancelLabel={t('signOut.stay')}
        destructive={hasUnsentItems}
        loading={signOut.isPending}
        error={signOut.error}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsOpen(false)}
      >
        {hasUnsentItems ? (
          <Banner
            title={t('signOut.unsentTitle', { count: unsentCount })}
            message={t('signOut.unsentMessage')}
          />
        ) : null}
      </ConfirmSheet>
    </>
  );
}
