import { useMutation } from '@tanstack/react-query';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner, ListRow, Section, Sheet, showToast } from '../../components/index.js';
import { formatVenue } from '../../domain/address.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useServices } from '../../services/ServicesProvider.js';

/** `seriesTickets` has one ticket for each session of the course that the user has booked. */
export function CalendarSheet({ ticket, seriesTickets, onClose }) {
  const { t } = useTranslation('tickets');
  const { formatDateRange, formatDateTimeRange } = useFormat();
  const { calendar, externalApps } = useServices();
  const isSeries = seriesTickets.length > 1;

  function createEvent({ title, start, end, timeZone, ...venue }) {
    const location = formatVenue(venue);
    return { title, start, end, timeZone, location, notes: t('calendar.notes') };
  }

  const addEvents = useMutation({
    mutationFn: (tickets) => calendar.addEvents(tickets.map(createEvent)),
    onSuccess(result, tickets) {
      if (result !== 'added') return;
      showToast(t('calendar.added', { count: tickets.length }));
      onClose();
    },
  });

  return (
    <Sheet visible title={t('calendar.title')} message={t('calendar.message')} onClose={onClose}>
      {addEvents.data === 'denied' ? (
        <Banner
          message={t('calendar.denied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => externalApps.openSettings(),
          }}
        />
      ) : null}
      {addEvents.data === 'unavailable' ? <Banner message={t('calendar.unavailable')} /> : null}
      <ErrorBanner error={addEvents.error} />
      <Section>
        <ListRow
          icon={Calendar}
          title={t('calendar.session')}
          subtitle={formatDateTimeRange(ticket.start, ticket.end, ticket.timeZone)}
          divider={isSeries}
          disabled={addEvents.isPending}
          onPress={() => addEvents.mutate([ticket])}
        />
        {isSeries ? (
          <ListRow
            icon={CalendarRange}
            title={t('calendar.series', { sessionCount: seriesTickets.length })}
            subtitle={formatDateRange(
              seriesTickets[0].start,
              seriesTickets[seriesTickets.length - 1].start,
              ticket.timeZone,
            )}
            divider={false}
            disabled={addEvents.isPending}
            onPress={() => addEvents.mutate(seriesTickets)}
          />
        ) : null}
      </Section>
    </Sheet>
  );
}
