import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { Button, ConfirmSheet, useIsOffline } from '../../components/index.js';

function selectPrimaryAction({ form, room, isPublished }) {
  const saveAction = isPublished ? 'saveChanges' : 'saveDraft';
  const finalAction = isPublished ? 'saveChanges' : 'publish';
  if (form.values.venueType === 'own') return finalAction;
  if (room.orderStatus === 'requested') return saveAction;
  if (!room.roomId) return 'chooseRoom';
  const unbookedCount = room.quote ? room.quote.freeSlotCount + room.quote.conflicts.length : 0;
  return room.isFixed && unbookedCount === 0 ? finalAction : 'bookRoom';
}

export function ReviewActions({ editor, isUploading }) {
  const { t } = useTranslation('courseEditor');
  const { profile } = useSession();
  const isOffline = useIsOffline();
  const [affectedTicketCount, setAffectedTicketCount] = useState(0);
  const { room, steps, runningAction, runAction } = editor;
  const primaryAction = selectPrimaryAction(editor);
  const saveAction = editor.isPublished ? 'saveChanges' : 'saveDraft';
  const isVerified = profile.verificationStatus === 'verified';
  const isBookable = room.quote?.conflicts.length === 0 && room.quote.freeSlotCount > 0;
  const isAllowed = { publish: isVerified, bookRoom: isVerified && isBookable };
  const isWaiting = isUploading || room.isLoading || editor.isLoadingSessions;

  function startAction(action) {
    const ticketCount = editor.getAffectedTicketCount();
    if (action === 'chooseRoom') steps.openStep('venue');
    else if (ticketCount > 0) setAffectedTicketCount(ticketCount);
    else runAction(action);
  }

  function confirmChanges() {
    setAffectedTicketCount(0);
    runAction('saveChanges');
  }

  function renderButton(action, variant) {
    const isBusy = runningAction !== null && runningAction !== action;
    return (
      <Button
        variant={variant}
        label={t(`actions.${action}`)}
        loading={runningAction === action}
        disabled={isOffline || isWaiting || isBusy || isAllowed[action] === false}
        onPress={() => startAction(action)}
      />
    );
  }

  return (
    <>
      {renderButton(primaryAction, 'primary')}
      {primaryAction === saveAction ? null : renderButton(saveAction, 'ghost')}
      <ConfirmSheet
        visible={affectedTicketCount > 0}
        title={t('consequence.title')}
        message={t('consequence.message', { count: affectedTicketCount })}
        confirmLabel={t('consequence.confirm')}
        cancelLabel={t('common:discard.cancel')}
        onConfirm={confirmChanges}
        onClose={() => setAffectedTicketCount(0)}
      />
    </>
  );
}
