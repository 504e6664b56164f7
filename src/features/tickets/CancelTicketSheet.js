import { useTranslation } from 'react-i18next';

import { useOperation } from '../../api/index.js';
import { ConfirmSheet, showToast } from '../../components/index.js';

function describeConsequence(t, { passPurchaseId, paidCents }) {
  if (passPurchaseId) return t('cancel.passMessage');
  return paidCents > 0 ? t('cancel.refundMessage', { cents: paidCents }) : t('cancel.freeMessage');
}

export function CancelTicketSheet({ ticket, onCancelled, onClose }) {
  const { t } = useTranslation('tickets');
  const cancelTicket = useOperation('cancelTicket');

  function confirmCancellation() {
    // Callbacks given to mutate keep this render's props, from before the ticket's status changes.
    cancelTicket.mutate(
      { ticketId: ticket.id },
      {
        onSuccess({ refundCents }) {
          const detail = refundCents > 0 ? t('refundPending', { cents: refundCents }) : undefined;
          showToast(t('cancel.done'), { detail });
          onClose();
          onCancelled();
        },
      },
    );
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('cancel.title')}
      message={describeConsequence(t, ticket)}
      confirmLabel={t('cancel.action')}
      cancelLabel={t('cancel.keep')}
      loading={cancelTicket.isPending}
      error={cancelTicket.error}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
}
