import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOperation } from '../../api/index.js';
import { ConfirmSheet, showToast, Stepper } from '../../components/index.js';
import { WAITLIST_OFFER_HOURS } from '../../domain/deadlines.js';
import { MAX_QUANTITY } from '../../domain/limits.js';

/** `minQuantity` is above 1 for a session that still has free seats. */
export function JoinWaitlistSheet({ course, session, minQuantity = 1, onClose }) {
  const { t } = useTranslation('waitlist');
  const [quantity, setQuantity] = useState(minQuantity);
  const joinWaitlist = useOperation('joinWaitlist', {
    onSuccess({ position }) {
      showToast(t('position', { position }));
      onClose();
    },
  });

  return (
    <ConfirmSheet
      visible
      title={t('join.title')}
      message={t(minQuantity > 1 ? 'join.tooFewMessage' : 'join.message', {
        start: session.start,
        timeZone: course.timeZone,
        hours: WAITLIST_OFFER_HOURS,
      })}
      confirmLabel={t('join.confirm')}
      loading={joinWaitlist.isPending}
      error={joinWaitlist.error}
      onConfirm={() => joinWaitlist.mutate({ sessionId: session.id, quantity })}
      onClose={onClose}
    >
      <Stepper
        label={t('join.quantity')}
        hint={t('join.waitingCount', { count: session.waitlistCount })}
        value={quantity}
        min={minQuantity}
        max={Math.min(MAX_QUANTITY, course.capacity)}
        disabled={joinWaitlist.isPending}
        onChange={setQuantity}
      />
    </ConfirmSheet>
  );
}
