import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../api/courses.js';
import { queryKeys } from '../../api/index.js';
import { useRoomQuote } from '../../api/roomSearch.js';
import {
  ErrorState,
  FormError,
  QueryContent,
  Screen,
  useLeaveScreen,
} from '../../components/index.js';
import { requiresBillingAddress } from '../../domain/pricing.js';
import { RequireAccount } from '../auth/index.js';
import {
  BillingAddressFields,
  PaymentFooter,
  useBillingAddressForm,
  useOrderPayment,
} from '../checkout/index.js';
import { needsProviderAnswer, RoomOrderSkeleton, RoomOrderSummary } from './RoomOrderSummary.js';

function findBlocker({ conflicts, freeSlotCount }) {
  if (conflicts.length > 0) {
    return { code: 'slot-unavailable', details: { count: conflicts.length } };
  }
  return freeSlotCount === 0 ? { code: 'nothing-to-book' } : null;
}

function RoomCheckout({ courseId, roomId }) {
  const { t } = useTranslation('courseEditor');
  const queryClient = useQueryClient();
  const scrollRef = useRef(null);
  const courseQuery = useCourse(courseId);
  const course = courseQuery.data;
  const quoteQuery = useRoomQuote({ roomId, courseId, schedule: course?.schedule });
  const quote = quoteQuery.data;
  const editorHref = `/course-editor?courseId=${courseId}`;
  const returnToEditor = useLeaveScreen(editorHref);

  const payment = useOrderPayment({
    attemptKey: `room/${courseId}`,
    onSuccess: returnToEditor,
    // A refusal can mean a new price or a date that was just taken.
    onError: () => queryClient.invalidateQueries({ queryKey: queryKeys.rooms('quote') }),
  });

  function payRent(billingAddress) {
    const expectedTotalCents = quote.totalCents;
    payment.submitOrder({ type: 'room', roomId, courseId, expectedTotalCents, billingAddress });
  }

  const billingForm = useBillingAddressForm({ onSubmit: payRent });

  if (!course || !quote) {
    return (
      <Screen title={t('roomSearch.checkout.title')} fallbackHref={editorHref}>
        {course === null ? (
          <ErrorState error={{ code: 'not-found' }} />
        ) : (
          <QueryContent query={course ? quoteQuery : courseQuery} skeleton={<RoomOrderSkeleton />}>
            {() => null}
          </QueryContent>
        )}
      </Screen>
    );
  }

  const needsAddress = requiresBillingAddress(quote.totalCents);

  function submitOrder() {
    if (!needsAddress) {
      payRent(null);
      return;
    }
    scrollRef.current?.scrollToEnd();
    billingForm.submit();
  }

  return (
    <Screen
      title={t(`roomSearch.checkout.${needsProviderAnswer(quote) ? 'requestTitle' : 'title'}`)}
      fallbackHref={editorHref}
      scrollRef={scrollRef}
      footer={
        <>
          {needsAddress ? <FormError form={billingForm} /> : null}
          <PaymentFooter
            payment={payment}
            totalCents={quote.totalCents}
            blocker={findBlocker(quote)}
            blockerAction={{
              label: t('roomSearch.checkout.backToCourse'),
              onPress: returnToEditor,
            }}
            onPay={submitOrder}
          />
        </>
      }
    >
      <RoomOrderSummary quote={quote} schedule={course.schedule} />
      {needsAddress ? (
        <BillingAddressFields form={billingForm} editable={!payment.isLocked} />
      ) : null}
    </Screen>
  );
}

/** Rents `roomId` for the unbooked dates of the saved course `courseId`. */
export function RoomCheckoutScreen() {
  const { t } = useTranslation('courseEditor');
  const { courseId, roomId } = useLocalSearchParams();
  return (
    <RequireAccount title={t('roomSearch.checkout.title')} artwork="room">
      <RoomCheckout courseId={courseId} roomId={roomId} />
    </RequireAccount>
  );
}
