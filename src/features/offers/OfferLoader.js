import { useOwnOffer } from '../../api/offers.js';
import { ErrorState, QueryContent, Screen, SkeletonFields } from '../../components/index.js';

/** Renders `children(offer)`, a screen, once the pass or code is loaded. */
export function OfferLoader({ collectionName, offerId, title, children }) {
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
