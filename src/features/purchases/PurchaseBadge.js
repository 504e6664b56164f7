import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/index.js';

const TONES = {
  paid: 'success',
  booked: 'success',
  pending: 'warning',
  authorized: 'warning',
  refunding: 'warning',
  refunded: 'primary',
  'partly-refunded': 'primary',
  returned: 'primary',
  cancelled: 'neutral',
  failed: 'neutral',
};

/** `status` is a result of `getPurchaseStatus`. */
export function PurchaseBadge({ status, style }) {
  const { t } = useTranslation('finance');
  return <Badge label={t(`purchases.statuses.${status}`)} tone={TONES[status]} style={style} />;
}
