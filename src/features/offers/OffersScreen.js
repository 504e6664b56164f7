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
  ListScreen,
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

function OfferTabs() {
  const { t } = useTranslation('offers');
  const router = useRouter();
  const tabName = useLocalSearchParams().tab === 'codes' ? 'codes' : 'passes';
  const { collectionName, icon, createHref, renderItem } = TABS[tabName];
  const offers = useOwnOffers(collectionName);

  return (
    <ListScreen
      title={t('title')}
      fallbackHref="/hosting"
      query={offers}
      renderItem={renderItem}
      banner={
        <>
          <SegmentedControl
            label={t('title')}
            options={Object.keys(TABS).map((value) => ({ value, label: t(`${value}.tab`) }))}
            value={tabName}
            onChange={(tab) => router.setParams({ tab })}
          />
          <ConnectionBanner query={offers} />
        </>
      }
      empty={
        <EmptyState
          icon={icon}
          title={t(`${tabName}.emptyTitle`)}
          message={t(`${tabName}.emptyMessage`)}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t(`${tabName}.create`)}
          onPress={() => router.push(createHref)}
        />
      }
    />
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
