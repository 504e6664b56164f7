import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet.js';

/**
 * Asks before the screen is removed while `hasUnsavedInput` is true. Render `discardSheet`, and
 * call `allowLeaving()` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  function discardInput() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardSheet = (
    <ConfirmSheet
      visible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      destructive
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, allowLeaving };
}
