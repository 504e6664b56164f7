import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { SummaryCover, Touchable, useIsLargeText } from '../../components/index.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import { ListingSummary } from './ListingSummary.js';
import { useCourseLink } from './useCourseLink.js';

const MIN_WIDTH_FOR_COVER = 330;

function MapCard({ listing, origin, width }) {
  const linkProps = useCourseLink(listing);
  const hasCover = !useIsLargeText() && width >= MIN_WIDTH_FOR_COVER;
  return (
    <Touchable style={[styles.card, { width }]} {...linkProps}>
      {hasCover ? <SummaryCover summary={listing} size="small" style={styles.cover} /> : null}
      <ListingSummary listing={listing} origin={origin} />
    </Touchable>
  );
}

/** The courses of the selected pin. Of several, the next one shows at the edge. */
export function MapCards({ listings, origin }) {
  const window = useWindowDimensions();
  const width = window.width - 2 * spacing.md - (listings.length > 1 ? spacing.xl : 0);

  return (
    <FlatList
      horizontal
      data={listings}
      renderItem={({ item }) => <MapCard listing={item} origin={origin} width={width} />}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, paddingHorizontal: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  cover: { width: 76, height: 76, borderRadius: radii.control },
});
