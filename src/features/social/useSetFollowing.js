import { useTranslation } from 'react-i18next';

import { useSaveFollow } from '../../api/follows.js';
import { showToast } from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';
import { useRequireAccount } from '../auth/index.js';
import { useRequestPushPermission } from '../notifications/index.js';

/** Returns `setFollowing(shouldFollow)`, which reports its result in a toast. */
export function useSetFollowing(leader) {
  const { t, i18n } = useTranslation('social');
  const requireAccount = useRequireAccount();
  const requestPushPermission = useRequestPushPermission();
  const saveFollow = useSaveFollow({
    onSuccess(_, { shouldFollow }) {
      showToast(t(shouldFollow ? 'followed' : 'unfollowed', { name: leader.displayName }));
      if (shouldFollow) requestPushPermission();
    },
    onError: (error) => showToast(describeError(i18n, error), { tone: 'error' }),
  });

  return function setFollowing(shouldFollow) {
    requireAccount(({ userId }) => {
      // A guest can sign in as the leader themselves.
      if (userId !== leader.id) saveFollow.mutate({ userId, leaderId: leader.id, shouldFollow });
    });
  };
}
