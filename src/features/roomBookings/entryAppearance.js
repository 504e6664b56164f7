import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../theme/index.js';

/** Returns the `title` and `details` of a calendar entry. */
export function describeEntry({ status, source, roomTitle }, { t, format, showsRoom }) {
  const isConfirmed = status === 'confirmed';
  const details = [
    format.formatTimeRange(source.start, source.end, source.timeZone),
    showsRoom && roomTitle,
    source.renterName,
    isConfirmed && source.priceCents > 0 && format.formatPrice(source.priceCents),
  ];
  return {
    title: isConfirmed ? source.courseTitle : t(`roomBookings:statuses.${status}`),
    details: details.filter(Boolean).join(' · '),
  };
}

const unconfirmedStyle = {
  borderWidth: sizes.hairline,
  borderStyle: 'dashed',
  borderColor: colors.warning,
  backgroundColor: colors.warningTint,
};

export const entryStyles = StyleSheet.create({
  confirmed: {
    borderLeftWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  requested: unconfirmedStyle,
  held: unconfirmedStyle,
  blocked: { backgroundColor: colors.surface },
});
