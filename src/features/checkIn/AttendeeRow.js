import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Avatar, Button, ListRow, Text } from '../../components/index.js';
import { describeSeat } from './describeSeat.js';

// Below this window width, at the default text size, the name needs the avatar's space.
const MIN_WIDTH_FOR_AVATAR = 360;

export const AttendeeRow = memo(function AttendeeRow({ ticket, isEditable, onCheckIn, onUndo }) {
  const { t } = useTranslation('checkIn');
  const { holderName, checkIn, checkedInAt, timeZone } = ticket;
  const { width, fontScale } = useWindowDimensions();
  const showsAvatar = width / fontScale >= MIN_WIDTH_FOR_AVATAR;
  const isCheckedIn = checkIn !== 'none';
  const action = isCheckedIn ? 'undo' : 'checkIn';

  return (
    <ListRow
      leading={showsAvatar ? <Avatar name={holderName} /> : null}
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
