import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';

export function RoomConflictBanner({ conflicts, action }) {
  const { t } = useTranslation('courseEditor');
  const { formatShortDayMonth } = useFormat();

  return (
    <Banner
      title={t('roomSearch.conflicts', { count: conflicts.length })}
      message={conflicts.map(({ date }) => formatShortDayMonth(date)).join(', ')}
      action={action}
    />
  );
}
