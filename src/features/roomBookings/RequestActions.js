import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOperation } from '../../api/index.js';
import { Button, ConfirmSheet, showToast } from '../../components/index.js';
import { describeError } from '../../i18n/describeError.js';
import { spacing } from '../../theme/index.js';

/** Decline and Accept. Outcomes are toasts, because an answered request leaves the screen. */
export function RequestActions({ order, compact = false }) {
  const { t, i18n } = useTranslation('roomBookings');
  const [isDeclineVisible, setIsDeclineVisible] = useState(false);
  const name = order.buyerName;
  const accept = useOperation('acceptRoomRequest', {
    onSuccess: ({ status }) =>
      showToast(t(status === 'confirmed' ? 'request.accepted' : 'request.acceptedPending')),
    onError: (error) => showToast(describeError(i18n, error), { tone: 'error' }),
  });
  const decline = useOperation('declineRoomRequest', {
    onSuccess() {
      setIsDeclineVisible(false);
      showToast(t('request.declined'));
    },
  });

  function openDeclineSheet() {
    decline.reset();
    setIsDeclineVisible(true);
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t('request.decline')}
        accessibilityLabel={t('request.declineFor', { name })}
        compact={compact}
        disabled={accept.isPending}
        onPress={openDeclineSheet}
        style={styles.button}
      />
      <Button
        label={t('request.accept')}
        accessibilityLabel={t('request.acceptFor', { name })}
        compact={compact}
        loading={accept.isPending}
        onPress={() => accept.mutate({ orderId: order.id })}
        style={styles.button}
      />
      <ConfirmSheet
        visible={isDeclineVisible}
        title={t('request.declineTitle')}
        message={t('request.declineMessage', { name })}
        confirmLabel={t('request.declineConfirm')}
        cancelLabel={t('request.keep')}
        destructive
        loading={decline.isPending}
        error={decline.error}
        onConfirm={() => decline.mutate({ orderId: order.id })}
        onClose={() => setIsDeclineVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 110 },
});
