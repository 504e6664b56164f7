import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../api/index.js';
import { usePassPurchases } from '../../api/passPurchases.js';
import { useUpcomingTickets } from '../../api/tickets.js';
import { formatVenue } from '../../domain/address.js';
import { planReminders } from '../../domain/tickets.js';
import { useServices } from '../../services/ServicesProvider.js';
import { useReminderSettings } from './useReminderSettings.js';

function createReminder(t, { ticket, hoursAhead, date }) {
  const { title, start, timeZone } = ticket;
  return {
    id: `${ticket.sessionId}_${hoursAhead}h`,
    title,
    body: t(`reminders.body.${hoursAhead}h`, { start, timeZone, venue: formatVenue(ticket) }),
    date,
    path: `/ticket/${ticket.id}`,
  };
}

function useScheduledReminders(tickets) {
  const { t } = useTranslation('tickets');
  const { localNotifications, crashReporter } = useServices();
  const { userId } = useSession();
  const { isEnabled, permission } = useReminderSettings();
  const shouldRemind = userId !== null && isEnabled && permission === 'granted';

  useEffect(() => {
    // The reminders of the last run stay scheduled until their replacements are known.
    if (permission === undefined || (shouldRemind && tickets === undefined)) return;
    const reminders = shouldRemind ? planReminders(tickets, new Date()) : [];
    localNotifications
      .replaceReminders(reminders.map((reminder) => createReminder(t, reminder)))
      .catch((error) => crashReporter.captureError(error));
  }, [tickets, shouldRemind, permission, t, localNotifications, crashReporter]);
}

/** Downloads tickets and passes for offline use, and reschedules the reminders when they change. */
export function TicketBackgroundTasks() {
  const { localNotifications } = useServices();
  const router = useRouter();
  const { data: tickets } = useUpcomingTickets();
  usePassPurchases();
  useScheduledReminders(tickets);

  useEffect(
    () => localNotifications.onOpen(({ path }) => router.push(path)),
    [localNotifications, router],
  );

  return null;
}
