import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow, Section, Sheet, Text } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';

function DisputeRow({ dispute, onOpenInvoice }) {
  const { t } = useTranslation('finance');
  const { formatMoney, formatShortDayMonth } = useFormat();
  const { title, source, category, description, amountCents, createdAt } = dispute;
  const isReported = source === 'buyer';

  return (
    <ListRow
      eyebrow={`${formatShortDayMonth(createdAt)} · ${formatMoney(amountCents)}`}
      title={title}
      subtitle={t(`disputes.categories.${isReported ? category : 'chargeback'}`)}
      // A free order has no invoice.
      onPress={amountCents > 0 ? onOpenInvoice : undefined}
    >
      {isReported ? <Text variant="supporting">{t('disputes.quote', { description })}</Text> : null}
    </ListRow>
  );
}

/** The seller's open disputes, and the amount that they freeze. */
export function DisputeNotice({ balance: { frozenCents, disputes = [] } }) {
  const { t } = useTranslation('finance');
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);

  function openInvoice({ orderId }) {
    setIsOpen(false);
    router.push(`/invoice/${orderId}`);
  }

  if (frozenCents <= 0 && disputes.length === 0) return null;
  const action = { label: t('disputes.open'), onPress: () => setIsOpen(true) };
  return (
    <>
      <Banner
        message={
          frozenCents > 0 ? t('balance.frozen', { cents: frozenCents }) : t('disputes.notice')
        }
        action={disputes.length > 0 ? action : undefined}
      />
      <Sheet
        visible={isOpen}
        title={t('disputes.title')}
        message={t('disputes.message')}
        onClose={() => setIsOpen(false)}
      >
        <Section>
          {disputes.map((dispute) => (
            <DisputeRow
              key={dispute.id}
              dispute={dispute}
              onOpenInvoice={() => openInvoice(dispute)}
            />
          ))}
        </Section>
      </Sheet>
    </>
  );
}
