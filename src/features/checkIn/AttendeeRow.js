import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, ListRow, Text } from '../../components/index.js';
import { describeSeat } from './describeSeat.js';

export const AttendeeRow = memo(function AttendeeRow({ ticket, isEditable, onCheckIn, onUndo }) {
  const { t } = useTranslation('checkIn');
  const { holderName, checkIn, checkedInAt, timeZone } = ticket;
  const isCheckedIn = checkIn !== 'none';
  const action = isCheckedIn ? 'undo' : 'checkIn';

  return (
    <ListRow
      leading={<Avatar name={holderName} />}
      title={holderName}
      subtitle={describeSeat(t, ticket)}
      numberOfLines={2}
      trailing={
        isEditable ? (
          <Button
            compact
            variant={isCheckedIn ? 'ghost' : 'outline'}
            label={t(`${action}.button`)}
            accessibilityLabel={t(`${action}.label`, { holderName })}
            onPress={() => (isCheckedIn ? onUndo(ticket) : onCheckIn(ticket))}
          />
        ) : null
      }
    >
      {isCheckedIn ? (
        <Text variant="supportingMedium" color="success">
          {t(`admitted.${checkIn}`, { checkedInAt, timeZone })}
        </Text>
      ) : null}
    </ListRow>
  );
});
