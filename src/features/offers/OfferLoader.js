import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOwnOffer } from '../../api/offers.js';
import { ErrorState, QueryContent, Screen, SkeletonFields } from '../../components/index.js';
import { RequireSeller } from '../verification/index.js';

function StoredOfferLoader({ collectionName, offerId, title, children }) {
  const offer = useOwnOffer(collectionName, offerId);

  if (offer.data) return children(offer.data);
  return (
    <Screen title={title} fallbackHref="/offers">
      <QueryContent query={offer} skeleton={<SkeletonFields />}>
        {() => <ErrorState error={{ code: 'not-found' }} />}
      </QueryContent>
    </Screen>
  );
}

/**
 * Renders `children(offer)`, a screen, for a leader. `offer` is the pass or code that the route's
 * `id` names, or null without an `id`. `title` shows while it loads.
 */
export function OfferLoader({ collectionName, title, children }) {
  const { t } = useTranslation('offers');
  const { id } = useLocalSearchParams();
  return (
    <RequireSeller role="leader" title={t('title')}>
      {id ? (
        <StoredOfferLoader collectionName={collectionName} offerId={id} title={title}>
          {children}
        </StoredOfferLoader>
      ) : (
        children(null)
      )}
    </RequireSeller>
  );
}
