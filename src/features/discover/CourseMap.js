import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasFilters } from '../../domain/courseSearch.js';
import { usePriceLabel } from '../../i18n/usePriceLabel.js';
import { useServices } from '../../services/ServicesProvider.js';
import { colors, sizes, spacing } from '../../theme/index.js';
import { createClusterIndex, createRegion, listClusters } from './clustering.js';
import { MapCards } from './MapCards.js';
import { ClusterPin, PricePin } from './MapPins.js';
import { MapStatus } from './MapStatus.js';
import { useMapListings } from './useListings.js';

// Keeps the cards above the floating list button.
const CARDS_BOTTOM_OFFSET = 72;

/** Starts at the search's circle. Give it a new `key` to move it to another one. */
export function CourseMap({ search, onClearFilters }) {
  const { t } = useTranslation('discover');
  const { MapView } = useServices();
  const getPriceLabel = usePriceLabel();
  const { width: mapWidth } = useWindowDimensions();
  const [region, setRegion] = useState(() => createRegion(search.center, search.radiusKm));
  const [selectedId, setSelectedId] = useState(null);

  const mapListings = useMapListings(search, region);
  const listings = mapListings.data?.items;
  const index = useMemo(() => createClusterIndex(listings ?? []), [listings]);
  const clusters = useMemo(
    () => listClusters(index, { region, mapWidth }),
    [index, region, mapWidth],
  );
  const selectedCluster = clusters.find((cluster) => cluster.id === selectedId);

  function selectCluster({ id, expandedRegion }) {
    setSelectedId(expandedRegion ? null : id);
    if (expandedRegion) setRegion(expandedRegion);
  }

  function createMarker(cluster) {
    const { id, lat, lng } = cluster;
    const count = cluster.listings.length;
    const marker = { id, lat, lng, onPress: () => selectCluster(cluster) };
    if (count > 1) {
      const content = <ClusterPin count={count} isSelected={id === selectedId} />;
      return { ...marker, content, accessibilityLabel: t('map.cluster', { count }) };
    }
    const [{ title, priceCents }] = cluster.listings;
    const priceLabel = getPriceLabel(priceCents);
    const content = <PricePin label={priceLabel} isSelected={id === selectedId} />;
    return { ...marker, content, accessibilityLabel: `${title}, ${priceLabel}` };
  }

  return (
    <View style={styles.container}>
      <MapView
        region={region}
        onRegionChange={setRegion}
        markers={clusters.map(createMarker)}
        onPress={() => setSelectedId(null)}
        accessibilityLabel={t('map.label')}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.status}>
        <MapStatus
          query={mapListings}
          onClearFilters={hasFilters(search) ? onClearFilters : null}
        />
      </View>
      {selectedCluster ? (
        <View style={styles.cards}>
          <MapCards key={selectedId} listings={selectedCluster.listings} origin={search.center} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    marginHorizontal: -spacing.screen,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
  },
  status: { gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
  cards: { position: 'absolute', left: 0, right: 0, bottom: CARDS_BOTTOM_OFFSET },
});
