import { useNavigation, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { EmptyState, ErrorState, Screen, SkeletonRows } from '../../components/index.js';

/**
 * Renders `children`, a screen, only with a loaded profile. A guest sees a screen with the same
 * `title`, `artwork`, a `message` about what an account adds, and a Sign in button.
 */
export function RequireAccount({ title, message, artwork, children }) {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const isTab = useNavigation().getState()?.type === 'tab';
  const { status, profileError, refetchProfile } = useSession();

  if (status === 'signed-in') return children;

  function renderContent() {
    if (status === 'guest') {
      return (
        <EmptyState
          artwork={artwork}
          title={t('guest.title')}
          message={message ?? t('guest.message')}
          action={{ label: t('guest.action'), onPress: () => router.navigate('/welcome') }}
        />
      );
    }
    if (profileError) return <ErrorState error={profileError} onRetry={refetchProfile} />;
    return <SkeletonRows />;
  }

  return (
    <Screen tab={isTab} title={title}>
      {renderContent()}
    </Screen>
  );
}
