import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRefund } from '../../api/refunds.js';
import { Badge, ListRow, Text } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';
import { describePayoutFailure, PAYOUT_TONES } from './payoutStatus.js';

/** `item` holds one course's or room's amounts in a month. */
export const SubjectRow = memo(function SubjectRow({ item }) {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormat();
  const amounts = { sales: item.grossCents, refunds: item.refundCents, rent: item.rentCents };
  const subtitle = Object.entries(amounts)
    .filter(([, cents]) => cents !== 0)
    .map(([name, cents]) => t(`revenue.${name}`, { cents }))
    .join(' · ');
  return (
    <ListRow
      accessible
      title={item.title}
      subtitle={subtitle}
      amount={formatMoney(item.netCents)}
      numberOfLines={2}
    />
  );
});

export const PayoutRow = memo(function PayoutRow({ item: payout }) {
  const { t } = useTranslation('finance');
  const { formatMoney, formatFullDate } = useFormat();
  const router = useRouter();
  const { id, status, date, amountCents } = payout;
  return (
    <ListRow
      title={formatFullDate(date)}
      subtitle={status === 'failed' ? describePayoutFailure(t, payout) : null}
      amount={formatMoney(amountCents)}
      chevron
      onPress={() => router.push(`/finance/payouts/${id}`)}
    >
      <Badge
        label={t(`payouts.statuses.${status}`)}
        tone={PAYOUT_TONES[status]}
        style={styles.badge}
      />
    </ListRow>
  );
});

function describeInvoice(t, { month, correctedInvoice, buyer }) {
  if (month) return t('invoices.feeMonth', { month });
  if (correctedInvoice) return t('invoices.correction', { number: correctedInvoice.number });
  return buyer.name;
}

export const InvoiceRow = memo(function InvoiceRow({ item: invoice }) {
  const { t } = useTranslation('finance');
  const { formatMoney, formatShortDayMonth } = useFormat();
  const router = useRouter();
  const issueDate = formatShortDayMonth(invoice.issuedAt, invoice.issuer.timeZone);
  return (
    <ListRow
      icon={FileText}
      title={invoice.number}
      subtitle={`${describeInvoice(t, invoice)} · ${issueDate}`}
      amount={formatMoney(invoice.totalCents)}
      numberOfLines={2}
      onPress={() => router.push(`/invoice/${invoice.id}`)}
    />
  );
});

/** Without `path`, the row is not a button. */
function LedgerRow({ entry, path }) {
  const { t } = useTranslation('finance');
  const { formatMoney, formatShortDayMonth } = useFormat();
  const router = useRouter();
  const { type, orderType, orderId, serviceStart, createdAt } = entry;
  const typeLabel = t(`payouts.entryTypes.${type === 'sale' ? orderType : type}`);
  const dateText = serviceStart
    ? t('payouts.serviceDate', { date: formatShortDayMonth(serviceStart) })
    : formatShortDayMonth(createdAt);
  return (
    <ListRow
      title={orderId ? entry.title : t(`payouts.entryTitles.${type}`)}
      subtitle={`${typeLabel} · ${dateText}`}
      amount={formatMoney(entry.netCents)}
      numberOfLines={2}
      accessible
      onPress={path ? () => router.push(path) : undefined}
    >
      {orderId ? (
        <Text variant="caption" color="textMuted">
          {t('payouts.entryAmounts', {
            grossCents: entry.grossCents,
            feeCents: -entry.feeCents,
            processingCents: -entry.processingCents,
          })}
        </Text>
      ) : null}
    </ListRow>
  );
}

/** The credit note is issued only once the gateway has sent the refund. */
function RefundLedgerRow({ entry }) {
  const { data: refund } = useRefund(entry.refundId);
  return (
    <LedgerRow entry={entry} path={refund?.creditNoteNumber ? `/invoice/${refund.id}` : null} />
  );
}

/** A ledger entry inside a payout. It opens its invoice, its credit note or the failed payout. */
export const EntryRow = memo(function EntryRow({ item: entry }) {
  const { orderId, refundId, reversedPayoutId } = entry;
  if (refundId) return <RefundLedgerRow entry={entry} />;
  if (orderId) return <LedgerRow entry={entry} path={`/invoice/${orderId}`} />;
  const path = reversedPayoutId ? `/finance/payouts/${reversedPayoutId}` : null;
  return <LedgerRow entry={entry} path={path} />;
});

const styles = StyleSheet.create({ badge: { marginTop: spacing.xs } });
