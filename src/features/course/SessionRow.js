import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckboxRow, ListRow, Text, TextButton } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';

function WaitlistStatus({ entry: { status, position, offerExpiresAt, timeZone } }) {
  const { t } = useTranslation('waitlist');
  const isOffered = status === 'offered';
  return (
    <Text variant="supportingMedium" color={isOffered ? 'success' : 'primary'}>
      {isOffered
        ? t('heldUntil', { expiresAt: offerExpiresAt, timeZone })
        : t('shortPosition', { position })}
    </Text>
  );
}

/**
 * With `onToggle`, a session with available seats is a checkbox and a sold-out one leads to its
 * waitlist. `waitlistEntry` is the user's entry for this session.
 */
export const SessionRow = memo(function SessionRow({
  session,
  timeZone,
  seatCount,
  ownTicketCount = 0,
  isSelected,
  waitlistEntry,
  onToggle,
  onJoinWaitlist,
  onOpenWaitlist,
}) {
  const { t } = useTranslation('course');
  const { formatDate, formatTime } = useFormat();
  const isSoldOut = seatCount === 0;
  const availability = isSoldOut
    ? t('common:soldOut')
    : t('common:spotsLeft', { count: seatCount });
  const rowProps = {
    leading: (
      <Text
        variant="numeral"
        color={isSoldOut ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={1.5}
        style={styles.time}
      >
        {formatTime(session.start, timeZone)}
      </Text>
    ),
    title: formatDate(session.start, timeZone),
    subtitle:
      ownTicketCount > 0
        ? `${availability} · ${t('dates.ownTickets', { count: ownTicketCount })}`
        : availability,
  };

  if (!onToggle) return <ListRow {...rowProps} />;
  const waitlistStatus = waitlistEntry ? <WaitlistStatus entry={waitlistEntry} /> : null;

  if (!isSoldOut) {
    return (
      <CheckboxRow {...rowProps} checked={isSelected} onChange={() => onToggle(session.id)}>
        {waitlistStatus}
      </CheckboxRow>
    );
  }

  if (waitlistEntry) {
    return (
      <ListRow {...rowProps} onPress={() => onOpenWaitlist(session.id)}>
        {waitlistStatus}
      </ListRow>
    );
  }

  return (
    <ListRow
      {...rowProps}
      trailing={
        <TextButton
          label={t('dates.waitlist')}
          accessibilityLabel={t('dates.joinWaitlistFor', { date: rowProps.title })}
          onPress={() => onJoinWaitlist(session.id)}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  time: { minWidth: 58 },
});
