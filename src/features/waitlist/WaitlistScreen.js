import { useLocalSearchParams, useRouter } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWaitlistEntry } from '../../api/booking.js';
import { useOperation } from '../../api/index.js';
import {
  Button,
  ConfirmSheet,
  ConnectionBanner,
  EmptyState,
  QueryContent,
  Screen,
  showToast,
  useCurrentTime,
} from '../../components/index.js';
import { isOfferOpen, isWaitingForOffer } from '../../domain/booking.js';
import { RequireAccount } from '../auth/index.js';
import { useOpenCheckout } from '../checkout/index.js';
import { WaitlistEntry, WaitlistEntrySkeleton } from './WaitlistEntry.js';

function LeaveWaitlistSheet({ sessionId, isOffered, onClose }) {
  const { t } = useTranslation('waitlist');
  const router = useRouter();
  const textKey = isOffered ? 'decline' : 'leave';
  const leaveWaitlist = useOperation('leaveWaitlist', {
    onSuccess() {
      showToast(t('left'));
      onClose();
      if (router.canGoBack()) router.back();
    },
  });

  return (
    <ConfirmSheet
      visible
      destructive
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.confirm`)}
      cancelLabel={t(`${textKey}.cancel`)}
      loading={leaveWaitlist.isPending}
      error={leaveWaitlist.error}
      onConfirm={() => leaveWaitlist.mutate({ sessionId })}
      onClose={onClose}
    />
  );
}

function WaitlistDetail({ sessionId }) {
  const { t } = useTranslation('waitlist');
  const router = useRouter();
  const now = useCurrentTime();
  const openCheckout = useOpenCheckout();
  const entryQuery = useWaitlistEntry(sessionId);
  const [isLeaving, setIsLeaving] = useState(false);
  const entry = entryQuery.data;
  const isOffered = isOfferOpen(entry, now);
  const isActive = isOffered || isWaitingForOffer(entry, now);

  function bookOffer() {
    openCheckout({ courseId: entry.courseId, sessionIds: [sessionId], quantity: entry.quantity });
  }

  const footer = (
    <>
      {isOffered ? (
        <Button label={t('offer.book', { count: entry.quantity })} onPress={bookOffer} />
      ) : null}
      <Button
        variant={isOffered ? 'ghost' : 'secondary'}
        label={t(isOffered ? 'decline.action' : 'leave.action')}
        onPress={() => setIsLeaving(true)}
      />
    </>
  );
  const goneState = (
    <EmptyState
      icon={Hourglass}
      title={t('gone.title')}
      message={t('gone.message')}
      action={{ label: t('gone.tickets'), onPress: () => router.dismissTo('/tickets') }}
      secondaryAction={{ label: t('gone.discover'), onPress: () => router.dismissTo('/') }}
    />
  );

  return (
    <Screen
      title={isOffered ? t('offer.title', { count: entry.quantity }) : t('title')}
      fallbackHref="/tickets"
      banner={<ConnectionBanner query={entryQuery} />}
      footer={isActive ? footer : null}
      onRefresh={entryQuery.refetch}
    >
      <QueryContent query={entryQuery} skeleton={<WaitlistEntrySkeleton />}>
        {() => (isActive ? <WaitlistEntry entry={entry} /> : goneState)}
      </QueryContent>
      {isLeaving ? (
        <LeaveWaitlistSheet
          sessionId={sessionId}
          isOffered={isOffered}
          onClose={() => setIsLeaving(false)}
        />
      ) : null}
    </Screen>
  );
}

export function WaitlistScreen() {
  const { t } = useTranslation('waitlist');
  const { sessionId } = useLocalSearchParams();
  return (
    <RequireAccount title={t('title')}>
      <WaitlistDetail sessionId={sessionId} />
    </RequireAccount>
  );
}
