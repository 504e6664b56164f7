import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ErrorBanner, SummaryRow, useIsOffline } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';

/**
 * The pay button for a `payment` of useOrderPayment, with the reason why it is unavailable. `blocker`
 * is an `{ code, details }` error that prevents the order, and `label` replaces the default label.
 */
export function PaymentFooter({ payment, totalCents, onPay, label, blocker, blockerAction }) {
  const { t, i18n } = useTranslation('checkout');
  const { formatMoney } = useFormat();
  const isOffline = useIsOffline();

  if (payment.status === 'pending') {
    return (
      <Banner
        tone="primary"
        icon={Clock}
        title={t('pending.title')}
        message={t(isOffline ? 'pending.offlineMessage' : 'pending.message')}
      />
    );
  }

  // German law prescribes the button's exact words, so the total stands above it instead.
  const hasPrescribedLabel = i18n.language === 'de';
  const total = formatMoney(totalCents);
  const payLabel = hasPrescribedLabel ? t('pay') : `${t('pay')} ${total}`;

  function renderNotice() {
    if (payment.isLocked) return null;
    if (isOffline) return <Banner icon={CloudOff} message={t('offline')} />;
    if (blocker) return <ErrorBanner tone="warning" error={blocker} action={blockerAction} />;
    return <ErrorBanner error={payment.error} />;
  }

  return (
    <>
      {renderNotice()}
      {hasPrescribedLabel && totalCents > 0 ? (
        <SummaryRow label={t('total')} amount={total} />
      ) : null}
      <Button
        label={label ?? (totalCents === 0 ? t('bookFree') : payLabel)}
        loading={payment.isLocked}
        disabled={!payment.isLocked && (isOffline || Boolean(blocker))}
        onPress={onPay}
      />
    </>
  );
}
