import UserX from 'lucide-react-native/icons/user-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublicProfile } from '../../api/publicProfiles.js';
import { useUserBlocks } from '../../api/userBlocks.js';
import { Avatar, EmptyState, ListRow, ListScreen, SkeletonRows } from '../../components/index.js';
import { UnblockButton } from './UnblockButton.js';

const BlockedUserRow = memo(function BlockedUserRow({ userId }) {
  const { t } = useTranslation('chat');
  const { data: profile } = usePublicProfile(userId);
  const name =
    profile?.displayName ?? t(profile === null ? 'formerMember' : 'blocking.unknownName');
  return (
    <ListRow
      title={name}
      numberOfLines={2}
      leading={<Avatar name={profile?.displayName} photoUrl={profile?.photoUrl} />}
      trailing={<UnblockButton compact userId={userId} name={name} />}
    />
  );
});

function renderBlock({ item }) {
  return <BlockedUserRow userId={item.blockedUserId} />;
}

export function BlockedUsersScreen() {
  const { t } = useTranslation('chat');
  const query = useUserBlocks();

  return (
    <ListScreen
      title={t('blocking.title')}
      subtitle={t('blocking.subtitle')}
      fallbackHref="/inbox"
      query={query}
      renderItem={renderBlock}
      skeleton={<SkeletonRows count={3} leading="avatar" />}
      empty={
        <EmptyState
          icon={UserX}
          title={t('blocking.emptyTitle')}
          message={t('blocking.emptyMessage')}
        />
      }
    />
  );
}
