import { useRouter } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  List,
  Screen,
  ScreenTitle,
  SearchField,
  SegmentedControl,
  Text,
  TextButton,
  useCurrentTime,
} from '../../components/index.js';
import { findWindowRejection } from '../../domain/checkIn.js';
import { useFormat } from '../../i18n/useFormat.js';
import { useServices } from '../../services/ServicesProvider.js';
import { spacing } from '../../theme/index.js';
import { AttendanceSummary } from './AttendanceSummary.js';
import { AttendeeNotices } from './AttendeeNotices.js';
import { AttendeeRow } from './AttendeeRow.js';
import { selectAttendees } from './selectAttendees.js';
import { SessionLoader } from './SessionLoader.js';
import { useAttendees } from './useAttendees.js';

function Attendees({ session, title, timeZone, ticketsQuery }) {
  const { t } = useTranslation('checkIn');
  const { formatRelativeDay, formatTime } = useFormat();
  const { haptics } = useServices();
  const router = useRouter();
  const now = useCurrentTime();
  const [tab, setTab] = useState('expected');
  const [searchText, setSearchText] = useState('');
  const attendees = useAttendees(session.id, ticketsQuery.data);
  const { validTickets, checkedInCount, checkInTicket, undoCheckIn } = attendees;
  const ticketCount = validTickets.length;
  const isSearching = searchText.trim() !== '';
  const isCancelled = session.status === 'cancelled';
  const windowRejection = findWindowRejection(session, 'manual', now);
  const canScan = !isCancelled && findWindowRejection(session, 'scanned', now) === null;

  const checkInManually = useCallback(
    (ticket) => {
      haptics.notifySuccess();
      checkInTicket(ticket, 'manual');
    },
    [haptics, checkInTicket],
  );

  const header = (
    <View style={styles.header}>
      <ScreenTitle
        eyebrow={`${formatRelativeDay(session.start, timeZone, now)} · ${formatTime(session.start, timeZone)}`}
        title={title}
      />
      {ticketCount > 0 ? (
        <AttendanceSummary
          checkedInCount={checkedInCount}
          ticketCount={ticketCount}
          session={session}
        />
      ) : null}
      <AttendeeNotices
        attendees={attendees}
        ticketsQuery={ticketsQuery}
        session={session}
        timeZone={timeZone}
        windowRejection={windowRejection}
      />
      {ticketCount > 0 ? (
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      ) : null}
      {ticketCount > 0 && !isSearching ? (
        <SegmentedControl
          options={[
            {
              value: 'expected',
              label: t('tabs.expected', { total: ticketCount - checkedInCount }),
            },
            { value: 'checkedIn', label: t('tabs.checkedIn', { total: checkedInCount }) },
          ]}
          value={tab}
          onChange={setTab}
        />
      ) : null}
    </View>
  );

  function renderEmptyList() {
    if (ticketCount > 0) {
      return (
        <Text color="textMuted" align="center" style={styles.emptyText}>
          {t(`empty.${isSearching ? 'search' : tab}`)}
        </Text>
      );
    }
    if (isCancelled) return null;
    return <EmptyState icon={Users} title={t('empty.title')} message={t('empty.message')} />;
  }

  return (
    <Screen
      scroll={false}
      fallbackHref="/hosting"
      actions={
        <TextButton
          icon={Megaphone}
          label={t('broadcast')}
          onPress={() => router.push(`/broadcast?courseId=${session.courseId}`)}
        />
      }
      footer={
        canScan ? (
          <Button
            icon={ScanLine}
            label={t('scanner.title')}
            onPress={() => router.push(`/scanner/${session.id}`)}
          />
        ) : null
      }
    >
      <List
        query={ticketsQuery}
        header={header}
        data={selectAttendees(validTickets, { tab, searchText })}
        renderItem={({ item }) => (
          <AttendeeRow
            ticket={item}
            isEditable={windowRejection === null}
            onCheckIn={checkInManually}
            onUndo={undoCheckIn}
          />
        )}
        empty={renderEmptyList()}
      />
    </Screen>
  );
}

export function AttendeesScreen() {
  const { t } = useTranslation('checkIn');
  return <SessionLoader title={t('title')} content={Attendees} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
  emptyText: { paddingVertical: spacing.xxxl },
});
