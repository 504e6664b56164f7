import { useRouter } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryContent, Section, SkeletonRows } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';

function sortByCreation(refunds) {
  return [...refunds].sort((a, b) => a.createdAt - b.createdAt);
}

function RefundRow({ refund }) {
  const { t } = useTranslation('finance');
  const { formatMoney, formatShortDayMonth } = useFormat();
  const { status, amountCents, completedAt, createdAt } = refund;
  const date = formatShortDayMonth(completedAt ?? createdAt);
  return (
    <ListRow
      accessible
      title={`${t(`purchases.refundStatuses.${status}`)} · ${date}`}
      subtitle={t(`purchases.refundMessages.${status}`)}
      amount={formatMoney(amountCents)}
    />
  );
}

export function RefundSection({ refundsQuery }) {
  const { t } = useTranslation('finance');
  return (
    <Section title={t('purchases.refunds')}>
      <QueryContent query={refundsQuery} skeleton={<SkeletonRows count={1} />}>
        {(refunds) =>
          sortByCreation(refunds).map((refund) => <RefundRow key={refund.id} refund={refund} />)
        }
      </QueryContent>
    </Section>
  );
}

/** An invoice has the id of its order, and a credit note that of its refund. */
export function DocumentSection({ order, refunds = [] }) {
  const { t } = useTranslation('finance');
  const router = useRouter();
  const documents = [
    { id: order.id, title: t('invoices.invoice', { number: order.invoiceNumber }) },
    ...sortByCreation(refunds)
      .filter(({ creditNoteNumber }) => creditNoteNumber)
      .map(({ id, creditNoteNumber: number }) => ({
        id,
        title: t('invoices.creditNote', { number }),
      })),
  ];
  return (
    <Section title={t('purchases.documents')}>
      {documents.map(({ id, title }) => (
        <ListRow
          key={id}
          icon={FileText}
          title={title}
          onPress={() => router.push(`/invoice/${id}`)}
        />
      ))}
    </Section>
  );
}
