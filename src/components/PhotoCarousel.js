import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme/index.js';
import { Artwork } from './artwork/Artwork.js';
import { Badge } from './Badge.js';
import { Photo } from './Photo.js';

/** Pages through `photos` (ids), or shows the artwork `name` chosen by `seed` when there are none. */
export function PhotoCarousel({ photos = [], photoPlaceholders = {}, name, seed, style }) {
  const { t } = useTranslation();
  const [pageSize, setPageSize] = useState(null);
  const [pageIndex, setPageIndex] = useState(0);

  function handleLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0) setPageSize({ width, height });
  }

  function handleScroll(event) {
    const index = Math.round(event.nativeEvent.contentOffset.x / pageSize.width);
    setPageIndex(Math.min(Math.max(index, 0), photos.length - 1));
  }

  return (
    <View onLayout={handleLayout} style={[styles.carousel, style]}>
      {photos.length === 0 ? (
        <Artwork name={name} seed={seed} style={StyleSheet.absoluteFill} />
      ) : null}
      {photos.length > 0 && pageSize ? (
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          initialNumToRender={1}
          windowSize={3}
          data={photos}
          keyExtractor={(photoId) => photoId}
          getItemLayout={(data, index) => ({
            index,
            length: pageSize.width,
            offset: pageSize.width * index,
          })}
          onScroll={handleScroll}
          renderItem={({ item: photoId, index }) => (
            <Photo
              photoId={photoId}
              placeholder={photoPlaceholders[photoId]}
              size="large"
              label={t('photoPosition', { position: index + 1, photoCount: photos.length })}
              style={pageSize}
            />
          )}
        />
      ) : null}
      {photos.length > 1 ? (
        <Badge
          tone="overlay"
          label={`${pageIndex + 1} / ${photos.length}`}
          style={styles.counter}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: {
    width: '100%',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
  counter: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
