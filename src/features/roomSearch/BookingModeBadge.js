import Clock from 'lucide-react-native/icons/clock';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/index.js';

export function BookingModeBadge({ room, isOwnRoom }) {
  const { t } = useTranslation('courseEditor');

  if (isOwnRoom) return <Badge label={t('roomSearch.ownRoom')} />;
  return room.bookingMode === 'instant' ? (
    <Badge tone="success" icon={Zap} label={t('roomSearch.instant')} />
  ) : (
    <Badge icon={Clock} label={t('roomSearch.onRequest')} />
  );
}
