import { useTranslation } from 'react-i18next';

import { Divider, Panel, SummaryRow } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';

/** Leads from sales to `totalCents`, for a month or a payout. `children` follow the total. */
export function AmountBreakdown({ totals, totalLabel, totalCents, children }) {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormat();
  const renderRow = (name, cents, variant = 'muted') => (
    <SummaryRow label={t(`amounts.${name}`)} amount={formatMoney(cents)} variant={variant} />
  );

  return (
    <Panel>
      {renderRow('gross', totals.grossCents, 'regular')}
      {totals.refundCents ? renderRow('refunds', -totals.refundCents) : null}
      {renderRow('fee', -totals.feeCents)}
      {renderRow('processing', -totals.processingCents)}
      {totals.returnedCents ? renderRow('returned', totals.returnedCents) : null}
      {totals.settledCents ? renderRow('settled', totals.settledCents) : null}
      <Divider />
      <SummaryRow
        label={totalLabel}
        amount={formatMoney(totalCents)}
        amountColor="primary"
        variant="total"
      />
      {children}
    </Panel>
  );
}
