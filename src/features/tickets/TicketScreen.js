import { useLocalSearchParams, useRouter } from 'expo-router';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTicket, useUpcomingTickets } from '../../api/tickets.js';
import {
  Button,
  EmptyState,
  QueryContent,
  Screen,
  useCurrentTime,
  useIsOffline,
} from '../../components/index.js';
import { canRateAfterTicket, listSeats } from '../../domain/tickets.js';
import { useFullBrightness } from '../../services/useFullBrightness.js';
import { spacing } from '../../theme/index.js';
import { RequireAccount } from '../auth/index.js';
import { ReminderPrompt } from './ReminderPrompt.js';
import { SeatPager } from './SeatPager.js';
import { TicketActions } from './TicketActions.js';
import { TicketSkeleton } from './TicketSkeleton.js';
import { useRateAction } from './useRateAction.js';

function RateButton({ ticket }) {
  const action = useRateAction(ticket);
  return action ? <Button variant="onDark" {...action} /> : null;
}

function LoadedTicket({ ticket, onSelectTicket }) {
  const { t } = useTranslation('tickets');
  const now = useCurrentTime();
  const upcomingTickets = useUpcomingTickets().data ?? [];
  const seats = listSeats(upcomingTickets, ticket);
  const position = seats.indexOf(ticket) + 1;
  const isValid = ticket.status === 'valid';
  useFullBrightness(isValid && ticket.end > now);

  function selectRemainingSeat() {
    const remainingSeat = seats.find(({ id }) => id !== ticket.id);
    if (remainingSeat) onSelectTicket(remainingSeat.id);
  }

  return (
    <Screen
      tone="plum"
      padded={false}
      fallbackHref="/tickets"
      barTitle={
        seats.length > 1 ? t('seatPosition', { position, seatCount: seats.length }) : t('ticket')
      }
      footer={canRateAfterTicket(ticket, now) ? <RateButton ticket={ticket} /> : null}
    >
      <SeatPager
        key={seats.map(({ id }) => id).join()}
        seats={seats}
        index={position - 1}
        now={now}
        onSelectTicket={onSelectTicket}
      />
      <TicketActions
        ticket={ticket}
        upcomingTickets={upcomingTickets}
        now={now}
        onCancelled={selectRemainingSeat}
      />
      {isValid && ticket.start > now ? <ReminderPrompt style={styles.prompt} /> : null}
    </Screen>
  );
}

function UnknownTicket() {
  const { t } = useTranslation('tickets');
  const router = useRouter();

  return (
    <EmptyState
      icon={TicketX}
      title={t('unknown.title')}
      message={t('unknown.message')}
      action={{ label: t('unknown.action'), onPress: () => router.dismissTo('/tickets') }}
    />
  );
}

function TicketLoader({ initialTicketId }) {
  const { t } = useTranslation('tickets');
  const [ticketId, setTicketId] = useState(initialTicketId);
  const query = useTicket(ticketId);
  const isOffline = useIsOffline();

  if (query.data) return <LoadedTicket ticket={query.data} onSelectTicket={setTicketId} />;
  // The rules refuse another user's ticket.
  const isForbidden = query.error?.code === 'forbidden';
  const isLoading = !isForbidden && query.data === undefined && query.isFetching && !isOffline;
  return (
    <Screen tone={isLoading ? 'plum' : 'light'} barTitle={t('ticket')} fallbackHref="/tickets">
      {isForbidden ? (
        <UnknownTicket />
      ) : (
        <QueryContent query={query} skeleton={<TicketSkeleton />}>
          {() => <UnknownTicket />}
        </QueryContent>
      )}
    </Screen>
  );
}

export function TicketScreen() {
  const { t } = useTranslation('tickets');
  const { ticketId } = useLocalSearchParams();

  return (
    <RequireAccount title={t('ticket')} message={t('guestMessage')}>
      <TicketLoader key={ticketId} initialTicketId={ticketId} />
    </RequireAccount>
  );
}

const styles = StyleSheet.create({ prompt: { marginHorizontal: spacing.screen } });
