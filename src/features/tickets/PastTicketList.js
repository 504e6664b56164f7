import { usePastTickets } from '../../api/tickets.js';
import {
  ConnectionBanner,
  List,
  QueryContent,
  SkeletonRows,
  useCurrentTime,
} from '../../components/index.js';
import { canRateAfterTicket, groupTickets } from '../../domain/tickets.js';
import { NoTicketsState } from './NoTicketsState.js';
import { TicketRow } from './TicketRow.js';

export function PastTicketList() {
  const query = usePastTickets();
  const now = useCurrentTime();

  function renderRow({ item: { tickets } }) {
    const attendedTicket = tickets.find((ticket) => canRateAfterTicket(ticket, now));
    return (
      <TicketRow
        ticket={attendedTicket ?? tickets[0]}
        seatCount={tickets.length}
        canRate={Boolean(attendedTicket)}
      />
    );
  }

  return (
    <>
      <ConnectionBanner query={query} />
      <QueryContent query={query} skeleton={<SkeletonRows leading="cover" />}>
        {(tickets) => (
          <List
            query={query}
            data={groupTickets(tickets)}
            renderItem={renderRow}
            empty={<NoTicketsState tab="past" />}
          />
        )}
      </QueryContent>
    </>
  );
}
