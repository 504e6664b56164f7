import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnHolds } from '../../api/booking.js';
import { useScheduledSessions } from '../../api/courses.js';
import { useOperation } from '../../api/index.js';
import { usePassPurchases } from '../../api/passPurchases.js';
import { useUpcomingTickets } from '../../api/tickets.js';
import { showToast, useCurrentTime } from '../../components/index.js';
import { MAX_QUANTITY } from '../../domain/limits.js';
import { useFormat } from '../../i18n/useFormat.js';
import { BookedDatesNotice } from './BookedDatesNotice.js';
import { CancellationNotice } from './CancellationNotice.js';
import { CheckoutLoading } from './CheckoutFallback.js';
import { OrderHeader } from './OrderHeader.js';
import { OrderLayout } from './OrderLayout.js';
import { OrderTotals } from './OrderTotals.js';
import { quoteTicketCart } from './quoteTicketCart.js';
import { SessionSummary } from './SessionSummary.js';
import { TicketOptions } from './TicketOptions.js';
import { useCartStore } from './useCartStore.js';
import { useOrderPayment } from './useOrderPayment.js';

function listTotalLines(
  t,
  { ticketCount, priceCents, subtotalCents, discountCents, passPurchase },
) {
  const lines = [
    { label: t('ticketLine', { ticketCount, priceCents }), amountCents: subtotalCents },
  ];
  if (passPurchase) {
    lines.push({ label: t('pass.line', { count: ticketCount }), amountCents: -subtotalCents });
  }
  if (discountCents > 0) lines.push({ label: t('discount'), amountCents: -discountCents });
  return lines;
}

function describeVenue({ venueName, address }) {
  const [street] = address.split(',');
  return venueName ? `${venueName}, ${street}` : address;
}

function getRefundType({ passPurchase, totalCents }) {
  if (passPurchase) return 'visit';
  return totalCents > 0 ? 'money' : 'none';
}

export function TicketCheckout({ cart, course, onComplete, WaitlistSheet }) {
  const { t } = useTranslation('checkout');
  const { formatDateTimeRange } = useFormat();
  const router = useRouter();
  const now = useCurrentTime();
  const updateCart = useCartStore((state) => state.updateCart);
  const sessionsQuery = useScheduledSessions(course.id);
  const passPurchasesQuery = usePassPurchases();
  const { data: tickets = [] } = useUpcomingTickets();
  const holds = useOwnHolds(course.id);
  // The order itself takes seats and visits, which must not change the screen while it is paid.
  const [submittedQuote, setSubmittedQuote] = useState(null);
  const [isWaitlistSheetOpen, setIsWaitlistSheetOpen] = useState(false);

  const refreshDiscount = useOperation('checkDiscountCode', {
    onSuccess: (discount) => updateCart({ discount }),
  });
  const payment = useOrderPayment({
    attemptKey: `ticket/${course.id}`,
    onSuccess({ itemIds, orderInput }) {
      if (orderInput.sessionIds.some((id) => cart.sessionIds.includes(id))) {
        onComplete(`/ticket/${itemIds[0]}`);
        return;
      }
      // The order is an earlier one for other dates, so this cart is still to be paid.
      showToast(t('earlierOrderConfirmed'));
      payment.resetPayment();
    },
    onError({ code }) {
      // The course's price follows the server by itself; the code's terms do not.
      if (code === 'price-changed' && cart.discount) {
        refreshDiscount.mutate({ courseId: course.id, code: cart.discount.code });
      }
    },
  });

  if (!sessionsQuery.data || passPurchasesQuery.isLoading || holds.isLoading) {
    return <CheckoutLoading query={sessionsQuery} />;
  }

  const currentQuote = quoteTicketCart({
    cart,
    course,
    sessions: sessionsQuery.data,
    passPurchases: passPurchasesQuery.data ?? [],
    tickets,
    holds,
    now,
  });
  const quote = (payment.isLocked && submittedQuote) || currentQuote;
  const { sessions, bookableSessionIds, totalCents } = quote;
  const { timeZone } = course;

  function changeCart(changes) {
    if (payment.status === 'failed') payment.resetPayment();
    updateCart(changes);
  }

  function payForTickets(billingAddress) {
    setSubmittedQuote(quote);
    payment.submitOrder({ ...quote.orderInput, billingAddress });
  }

  function getBlockerAction() {
    if (quote.blocker?.code !== 'dates-unavailable') return undefined;
    return bookableSessionIds.length > 0
      ? {
          label: t('keepBookableDates'),
          onPress: () => changeCart({ sessionIds: bookableSessionIds }),
        }
      : { label: t('chooseAnotherDate'), onPress: () => router.dismissTo(`/course/${course.id}`) };
  }

  function describeSessions() {
    if (sessions.length === 0) return null;
    if (sessions.length > 1) return t('dateCount', { dateCount: sessions.length });
    return formatDateTimeRange(sessions[0].start, sessions[0].end, timeZone);
  }

  return (
    <OrderLayout
      payment={payment}
      totalCents={totalCents}
      label={quote.passPurchase ? t('bookWithPass') : undefined}
      blocker={quote.blocker}
      blockerAction={getBlockerAction()}
      onPay={payForTickets}
    >
      <OrderHeader course={course} lines={[describeSessions(), describeVenue(course)]} />
      {sessions.length > 1 ? <SessionSummary sessions={sessions} timeZone={timeZone} /> : null}
      <BookedDatesNotice
        sessionIds={cart.sessionIds}
        bookedSessionIds={quote.bookedSessionIds}
        disabled={payment.isLocked}
        onChange={(sessionIds) => changeCart({ sessionIds })}
      />
      <TicketOptions
        cart={cart}
        quote={quote}
        disabled={payment.isLocked}
        onChange={changeCart}
        onJoinWaitlist={() => setIsWaitlistSheetOpen(true)}
      />
      <OrderTotals
        lines={listTotalLines(t, quote)}
        totalCents={totalCents}
        sellerId={course.leaderId}
      />
      <CancellationNotice
        sessions={sessions}
        refundType={getRefundType(quote)}
        timeZone={timeZone}
        now={now}
      />
      {isWaitlistSheetOpen && sessions.length === 1 ? (
        <WaitlistSheet
          course={course}
          session={sessions[0]}
          minQuantity={Math.min(quote.seatCount + 1, course.capacity, MAX_QUANTITY)}
          onClose={() => setIsWaitlistSheetOpen(false)}
        />
      ) : null}
    </OrderLayout>
  );
}
