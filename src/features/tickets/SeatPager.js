import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/index.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import { TicketCard } from './TicketCard.js';

/** Shows one seat at a time, so that a scanner never sees two codes. */
export function SeatPager({ seats, index, now, onSelectTicket }) {
  const { t } = useTranslation('tickets');
  const listRef = useRef(null);
  const [initialIndex] = useState(index);
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);

  function selectVisibleSeat({ nativeEvent }) {
    const seat = seats[Math.round(nativeEvent.contentOffset.x / pageWidth)];
    if (seat) onSelectTicket(seat.id);
  }

  function showSeat(seatIndex) {
    listRef.current.scrollToIndex({ index: seatIndex, animated: false });
    onSelectTicket(seats[seatIndex].id);
  }

  return (
    <View onLayout={({ nativeEvent }) => setPageWidth(nativeEvent.layout.width || pageWidth)}>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        scrollEnabled={seats.length > 1}
        showsHorizontalScrollIndicator={false}
        data={seats}
        initialScrollIndex={initialIndex}
        initialNumToRender={2}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: pageWidth,
          offset: pageWidth * itemIndex,
        })}
        onScroll={selectVisibleSeat}
        renderItem={({ item, index: itemIndex }) => (
          <View aria-hidden={itemIndex !== index} style={[styles.page, { width: pageWidth }]}>
            <TicketCard ticket={item} now={now} width={pageWidth - 2 * spacing.screen} />
          </View>
        )}
      />
      {seats.length > 1 ? (
        <View style={styles.controls}>
          <IconButton
            icon={ChevronLeft}
            variant="onDark"
            label={t('previousSeat')}
            disabled={index === 0}
            onPress={() => showSeat(index - 1)}
          />
          <View style={styles.dots}>
            {seats.map(({ id }, seatIndex) => (
              <View key={id} style={[styles.dot, seatIndex === index && styles.activeDot]} />
            ))}
          </View>
          <IconButton
            icon={ChevronRight}
            variant="onDark"
            label={t('nextSeat')}
            disabled={index === seats.length - 1}
            onPress={() => showSeat(index + 1)}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: spacing.screen },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.md,
  },
  dots: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.onPrimary,
  },
  activeDot: { backgroundColor: colors.onPrimary },
});
