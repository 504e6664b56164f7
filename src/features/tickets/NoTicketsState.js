import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/index.js';

const ARTWORK_BY_TAB = { upcoming: 'ceramics', passes: 'yoga', past: 'cooking' };

export function NoTicketsState({ tab }) {
  const { t } = useTranslation('tickets');
  const router = useRouter();

  return (
    <EmptyState
      artwork={ARTWORK_BY_TAB[tab]}
      title={t(`empty.${tab}.title`)}
      message={t(`empty.${tab}.message`)}
      action={{ label: t('empty.action'), onPress: () => router.navigate('/') }}
    />
  );
}
