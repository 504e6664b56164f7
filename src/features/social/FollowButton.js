import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { useFollow } from '../../api/follows.js';
import { useSession } from '../../api/index.js';
import { Button } from '../../components/index.js';
import { useSetFollowing } from './useSetFollowing.js';

/** For a caller that already knows `isFollowing`. `isMainAction` makes it a screen's filled button. */
export function FollowToggle({ leader, isFollowing, isMainAction = false }) {
  const { t } = useTranslation('social');
  const setFollowing = useSetFollowing(leader);
  const followVariant = isMainAction ? 'primary' : 'outline';

  return (
    <Button
      compact={!isMainAction}
      variant={isFollowing ? 'secondary' : followVariant}
      icon={isFollowing && isMainAction ? Check : undefined}
      label={t(isFollowing ? 'following' : 'follow')}
      accessibilityLabel={t(isFollowing ? 'unfollowName' : 'followName', {
        name: leader.displayName,
      })}
      onPress={() => setFollowing(!isFollowing)}
    />
  );
}

/** `leader` is a public profile. Leaders see no button for themselves. */
export function FollowButton({ leader, isMainAction }) {
  const { userId } = useSession();
  const follow = useFollow(leader.id);

  if (userId === leader.id) return null;
  return (
    <FollowToggle leader={leader} isFollowing={Boolean(follow.data)} isMainAction={isMainAction} />
  );
}
