import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/index.js';
import { STATUS_STYLES } from './statusStyles.js';

export function VerificationBadge({ status }) {
  const { t } = useTranslation('verification');
  return <Badge label={t(`statuses.${status}.badge`)} {...STATUS_STYLES[status]} />;
}
