import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, ListRow, Section, Text, TextButton } from '../../components/index.js';
import { getRentRefundDeadline } from '../../domain/roomBookings.js';
import { useFormat } from '../../i18n/useFormat.js';
import { spacing } from '../../theme/index.js';

const COLLAPSED_DATE_COUNT = 6;

function DateRow({ order, item, role, now, onCancel }) {
  const { t } = useTranslation('roomBookings');
  const { formatDate, formatTimeRange, formatDeadline } = useFormat();
  const { timeZone } = order;
  const date = formatDate(item.start, timeZone);
  const cancelledBy = order.cancellations[item.id];
  const refundDeadline = getRentRefundDeadline(item.start);

  function describeTerms() {
    if (!onCancel || role !== 'renter' || item.paidCents === 0) return null;
    if (now > refundDeadline) return t('detail.notRefundable');
    return t('detail.refundableUntil', { deadline: formatDeadline(refundDeadline, timeZone) });
  }

  function renderTrailing() {
    if (!onCancel) return null;
    return (
      <TextButton
        color="error"
        label={t('detail.cancel')}
        accessibilityLabel={t('detail.cancelDate', { date })}
        onPress={onCancel}
      />
    );
  }

  const terms = describeTerms();
  return (
    <ListRow
      title={date}
      subtitle={formatTimeRange(item.start, item.end, timeZone)}
      trailing={renderTrailing()}
    >
      {cancelledBy ? (
        <Badge
          label={t(`detail.cancelledBy.${cancelledBy === role ? 'you' : cancelledBy}`)}
          style={styles.badge}
        />
      ) : null}
      {terms ? (
        <Text variant="supporting" color="textMuted">
          {terms}
        </Text>
      ) : null}
    </ListRow>
  );
}

/** Starts with the next dates of a long series. */
export function BookingDates({ order, role, now, cancellableItems, onCancel }) {
  const { t } = useTranslation('roomBookings');
  const [isExpanded, setIsExpanded] = useState(false);
  const { items } = order;
  const pastCount = items.filter(({ end }) => end <= now).length;
  const firstIndex = Math.max(0, Math.min(pastCount, items.length - COLLAPSED_DATE_COUNT));
  const visibleItems = isExpanded
    ? items
    : items.slice(firstIndex, firstIndex + COLLAPSED_DATE_COUNT);

  return (
    <Section title={t('detail.dates', { count: items.length })}>
      {visibleItems.map((item) => (
        <DateRow
          key={item.id}
          order={order}
          item={item}
          role={role}
          now={now}
          onCancel={cancellableItems.includes(item) ? () => onCancel([item]) : undefined}
        />
      ))}
      {visibleItems.length < items.length ? (
        <Button
          variant="ghost"
          label={t('detail.showAllDates', { dateCount: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});
