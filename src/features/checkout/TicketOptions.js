import TicketCheck from 'lucide-react-native/icons/ticket-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, ListRow, Stepper, SwitchRow, TextButton } from '../../components/index.js';
import { MAX_QUANTITY } from '../../domain/limits.js';
import { describeError } from '../../i18n/describeError.js';
import { spacing } from '../../theme/index.js';
import { DiscountCodeRow } from './DiscountCodeRow.js';

function PassRow({ passOption: { passPurchase, rejectionCode }, ...switchProps }) {
  const { t, i18n } = useTranslation('checkout');
  const { visitsLeft, expiresAt, timeZone } = passPurchase;

  if (rejectionCode) {
    return (
      <ListRow
        icon={TicketCheck}
        title={t('pass.unusable')}
        subtitle={describeError(i18n, { code: rejectionCode })}
      />
    );
  }
  return (
    <SwitchRow
      icon={TicketCheck}
      title={t('pass.use')}
      subtitle={t('pass.balance', { count: visitsLeft, expiresAt, timeZone })}
      {...switchProps}
    />
  );
}

/** The quantity, the pass to redeem and the discount code. `onChange` gets changed cart fields. */
export function TicketOptions({ cart, quote, onChange, onJoinWaitlist, disabled }) {
  const { t } = useTranslation('checkout');
  const { seatCount, passOption, passPurchase } = quote;
  const isSeatLimitReached = cart.quantity >= seatCount && seatCount < MAX_QUANTITY;

  return (
    <View>
      <Stepper
        label={t(cart.sessionIds.length > 1 ? 'ticketsPerDate' : 'tickets')}
        hint={isSeatLimitReached ? t('common:spotsLeft', { count: seatCount }) : null}
        value={cart.quantity}
        min={1}
        max={quote.maxQuantity}
        disabled={disabled}
        onChange={(quantity) => onChange({ quantity })}
        style={styles.stepper}
      />
      {quote.waitlistSession ? (
        <TextButton
          label={t('waitForMoreSpots')}
          disabled={disabled}
          onPress={onJoinWaitlist}
          style={styles.waitlistButton}
        />
      ) : null}
      <Divider />
      {passOption ? (
        <PassRow
          passOption={passOption}
          value={cart.usesPass}
          disabled={disabled}
          onChange={(usesPass) => onChange({ usesPass })}
        />
      ) : null}
      {passPurchase || quote.priceCents === 0 ? null : (
        <>
          <DiscountCodeRow
            courseId={cart.courseId}
            discount={cart.discount}
            disabled={disabled}
            onChange={(discount) => onChange({ discount })}
          />
          <Divider />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingBottom: spacing.md },
  waitlistButton: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});
