import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components/index.js';

export function NotFoundScreen() {
  const { t } = useTranslation('auth');
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        artwork="photography"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
