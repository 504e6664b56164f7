import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpcomingTickets } from '../../api/tickets.js';
import {
  ConnectionBanner,
  List,
  QueryContent,
  SkeletonRows,
  useCurrentTime,
} from '../../components/index.js';
import { groupUpcomingTickets } from '../../domain/tickets.js';
import { spacing } from '../../theme/index.js';
import { OfferSection, WaitlistSection } from '../waitlist/index.js';
import { NextTicketCard } from './NextTicketCard.js';
import { NoTicketsState } from './NoTicketsState.js';
import { TicketRow } from './TicketRow.js';

export function UpcomingTicketList() {
  const { t } = useTranslation('tickets');
  const query = useUpcomingTickets();
  const now = useCurrentTime();

  function renderList(tickets) {
    const groups = groupUpcomingTickets(tickets, now);
    const nextGroup = groups.find((group) => group.tickets[0].status === 'valid');
    return (
      <List
        query={query}
        data={groups.filter((group) => group !== nextGroup)}
        renderItem={({ item }) => (
          <TicketRow ticket={item.tickets[0]} seatCount={item.tickets.length} />
        )}
        header={
          <View style={styles.header}>
            <OfferSection />
            {nextGroup ? (
              <NextTicketCard tickets={nextGroup.tickets} now={now} />
            ) : (
              <WaitlistSection />
            )}
          </View>
        }
        footer={nextGroup ? <WaitlistSection /> : null}
        empty={nextGroup ? null : <NoTicketsState tab="upcoming" />}
      />
    );
  }

  return (
    <>
      <ConnectionBanner query={query} offlineMessage={t('offline')} />
      <QueryContent query={query} skeleton={<SkeletonRows leading="cover" />}>
        {renderList}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
