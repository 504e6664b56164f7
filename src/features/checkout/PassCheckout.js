import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { usePassesOnSale } from '../../api/booking.js';
import { useScheduledSessions } from '../../api/courses.js';
import { Banner, Divider, Panel, showToast, Text, useCurrentTime } from '../../components/index.js';
import { isSessionOnSale } from '../../domain/course.js';
import { PASS_RETURN_DAYS } from '../../domain/deadlines.js';
import { calculatePassExpiry } from '../../domain/passes.js';
import { CheckoutEmpty, CheckoutLoading } from './CheckoutFallback.js';
import { OrderHeader } from './OrderHeader.js';
import { OrderLayout } from './OrderLayout.js';
import { OrderTotals } from './OrderTotals.js';
import { useOrderPayment } from './useOrderPayment.js';

/** Warns if fewer dates are scheduled until `expiresAt` than the pass has `visits`. */
function FewDatesNotice({ courseId, visits, expiresAt, now }) {
  const { t } = useTranslation('checkout');
  const { data: sessions } = useScheduledSessions(courseId);
  if (!sessions) return null;

  const count = sessions.filter(
    (session) => isSessionOnSale(session, now) && session.start <= expiresAt,
  ).length;
  return count < visits ? <Banner message={t('pass.fewDates', { count })} /> : null;
}

export function PassCheckout({ cart: { passId }, course, onComplete }) {
  const { t } = useTranslation('checkout');
  const now = useCurrentTime();
  const passesQuery = usePassesOnSale(course.id);
  const payment = useOrderPayment({
    attemptKey: `pass/${passId}`,
    onSuccess() {
      showToast(t('pass.purchased'));
      onComplete('/tickets?tab=passes');
    },
  });

  if (!passesQuery.data) return <CheckoutLoading query={passesQuery} />;
  const pass = passesQuery.data.find(({ id }) => id === passId);
  if (!pass) {
    return <CheckoutEmpty title={t('pass.unavailable')} message={t('pass.unavailableMessage')} />;
  }

  const { visits, priceCents, validDays } = pass;
  const { timeZone } = course;
  const expiresAt = calculatePassExpiry(now, validDays, timeZone);
  const passName = t('pass.name', { visits });

  return (
    <OrderLayout
      payment={payment}
      totalCents={priceCents}
      blocker={course.status === 'cancelled' ? { code: 'course-cancelled' } : null}
      onPay={(billingAddress) =>
        payment.submitOrder({
          type: 'pass',
          passId,
          expectedTotalCents: priceCents,
          billingAddress,
        })
      }
    >
      <OrderHeader
        course={course}
        lines={[passName, t('pass.validUntil', { expiresAt, timeZone })]}
      />
      <Text color="textMuted">{t('pass.explanation')}</Text>
      <FewDatesNotice courseId={course.id} visits={visits} expiresAt={expiresAt} now={now} />
      <Divider />
      <OrderTotals
        lines={[{ label: passName, amountCents: priceCents }]}
        totalCents={priceCents}
        sellerId={course.leaderId}
      />
      <Panel
        icon={Undo2}
        title={t('pass.returnTitle', { days: PASS_RETURN_DAYS })}
        message={t('pass.returnMessage')}
      />
    </OrderLayout>
  );
}
