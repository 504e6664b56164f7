import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useWeekLedgerEntries } from '../../api/roomBookings.js';
import { ListRow } from '../../components/index.js';
import { useFormat } from '../../i18n/useFormat.js';
import { calculateEarnings } from './calculateEarnings.js';

function describeEarnings(t, { bookingCount, lateCancellationCount }) {
  const sources = [
    bookingCount > 0 && t('calendar.bookingCount', { count: bookingCount }),
    lateCancellationCount > 0 &&
      t('calendar.lateCancellationCount', { count: lateCancellationCount }),
  ].filter(Boolean);
  if (sources.length === 0) return t('calendar.noRent');
  return t('calendar.earningsDetail', { sources: sources.join(', ') });
}

/** Without ledger entries, as when offline, the row is only a link to Finance. */
export function WeekEarnings({ bookings, rooms, dates }) {
  const { t } = useTranslation('roomBookings');
  const router = useRouter();
  const { formatMoney } = useFormat();
  const { data: ledgerEntries } = useWeekLedgerEntries(dates[0]);
  const earnings = ledgerEntries && calculateEarnings({ ledgerEntries, bookings, rooms, dates });

  return (
    <ListRow
      title={t('calendar.earnings')}
      subtitle={earnings && describeEarnings(t, earnings)}
      amount={earnings && formatMoney(earnings.netCents)}
      chevron
      divider={false}
      onPress={() => router.push('/finance')}
    />
  );
}
