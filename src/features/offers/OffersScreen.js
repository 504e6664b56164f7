import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import Tickets from 'lucide-react-native/icons/tickets';
import { useTranslation } from 'react-i18next';

import { useOwnOffers } from '../../api/offers.js';
import {
  Button,
  ConnectionBanner,
  EmptyState,
  List,
  QueryContent,
  Screen,
  SegmentedControl,
} from '../../components/index.js';
import { RequireSeller } from '../verification/index.js';
import { CodeRow, PassRow } from './offerRows.js';

const TABS = {
  passes: {
    collectionName: 'passes',
    icon: Tickets,
    createHref: '/offers/pass',
    renderItem: ({ item }) => <PassRow pass={item} />,
  },
  codes: {
    collectionName: 'discountCodes',
    icon: Tag,
    createHref: '/offers/code',
    renderItem: ({ item }) => <CodeRow discountCode={item} />,
  },
};

function OfferList({ tabName }) {
  const { t } = useTranslation('offers');
  const { collectionName, icon, renderItem } = TABS[tabName];
  const offers = useOwnOffers(collectionName);

  return (
    <>
      <ConnectionBanner query={offers} />
      <QueryContent query={offers}>
        {(items) =>
          items.length > 0 ? (
            <List query={offers} data={items} renderItem={renderItem} />
          ) : (
            <EmptyState
              icon={icon}
              title={t(`${tabName}.emptyTitle`)}
              message={t(`${tabName}.emptyMessage`)}
            />
          )
        }
      </QueryContent>
    </>
  );
}

function OfferTabs() {
  const { t } = useTranslation('offers');
  const router = useRouter();
  const tabName = useLocalSearchParams().tab === 'codes' ? 'codes' : 'passes';

  return (
    <Screen
      scroll={false}
      title={t('title')}
      fallbackHref="/hosting"
      footer={
        <Button
          icon={Plus}
          label={t(`${tabName}.create`)}
          onPress={() => router.push(TABS[tabName].createHref)}
        />
      }
    >
      <SegmentedControl
        label={t('title')}
        options={Object.keys(TABS).map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={tabName}
        onChange={(tab) => router.setParams({ tab })}
      />
      <OfferList key={tabName} tabName={tabName} />
    </Screen>
  );
}

export function OffersScreen() {
  const { t } = useTranslation('offers');
  return (
    <RequireSeller role="leader" title={t('title')}>
      <OfferTabs />
    </RequireSeller>
  );
}
