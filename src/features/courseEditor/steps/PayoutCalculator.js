import { useTranslation } from 'react-i18next';

import { Divider, Panel, SummaryRow } from '../../../components/index.js';
import { calculatePayout, PLATFORM_FEE_PERCENT } from '../../../domain/pricing.js';
import { useFormat } from '../../../i18n/useFormat.js';

/** `priceCents` is null while the typed price is invalid. */
export function PayoutCalculator({ priceCents, feeSchedule }) {
  const { t } = useTranslation('courseEditor');
  const { formatMoney } = useFormat();
  const payout = calculatePayout(priceCents ?? 0, feeSchedule);
  const formatAmount = (cents) => (priceCents === null ? '–' : formatMoney(cents));

  return (
    <Panel>
      <SummaryRow label={t('price.gross')} amount={formatAmount(priceCents)} />
      <SummaryRow
        variant="muted"
        label={t('price.platformFee', { percent: PLATFORM_FEE_PERCENT })}
        amount={formatAmount(-payout.platformFeeCents)}
      />
      <SummaryRow
        variant="muted"
        label={t('price.processing')}
        amount={formatAmount(-payout.processingCents)}
      />
      <Divider />
      <SummaryRow
        variant="total"
        label={t('price.net')}
        amount={formatAmount(payout.netCents)}
        amountColor="primary"
      />
    </Panel>
  );
}
