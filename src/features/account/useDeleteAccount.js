import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOperation, useSession } from '../../api/index.js';
import { showToast } from '../../components/index.js';

/** Returns `deleteAccount()`, which needs a recent reauthentication and ends the session. */
export function useDeleteAccount() {
  const { t } = useTranslation('account');
  const router = useRouter();
  const { signOut } = useSession();
  const operation = useOperation('deleteAccount');

  return async function deleteAccount() {
    try {
      await operation.mutateAsync({});
    } catch (error) {
      // An earlier attempt succeeded without its response arriving.
      if (error.code !== 'account-deleted') throw error;
    }
    await signOut();
    router.dismissTo('/');
    showToast(t('deletion.done'));
  };
}
