import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen, SegmentedControl } from '../../components/index.js';
import { RequireAccount } from '../auth/index.js';
import { PassList } from './PassList.js';
import { PastTicketList } from './PastTicketList.js';
import { UpcomingTicketList } from './UpcomingTicketList.js';

const LISTS = { upcoming: UpcomingTicketList, passes: PassList, past: PastTicketList };
const TABS = Object.keys(LISTS);

/** The search parameter `tab` selects the list, so that other screens can link to it. */
export function MyTicketsScreen() {
  const { t } = useTranslation('tickets');
  const router = useRouter();
  const params = useLocalSearchParams();
  const activeTab = TABS.includes(params.tab) ? params.tab : 'upcoming';
  const ActiveList = LISTS[activeTab];

  return (
    <RequireAccount title={t('title')} message={t('guestMessage')} artwork="dance">
      <Screen tab scroll={false} title={t('title')}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={activeTab}
          onChange={(tab) => router.setParams({ tab })}
        />
        <ActiveList />
      </Screen>
    </RequireAccount>
  );
}
