import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner, List, QueryContent, SkeletonCards } from '../../components/index.js';
import { spacing } from '../../theme/index.js';
import { CourseCard } from './CourseCard.js';
import { useListings } from './useListings.js';
import { ViewToggle } from './ViewToggle.js';

// Keeps the last card clear of the floating map button.
const BOTTOM_PADDING = 88;

export function CourseList({ search, header, noResults, onShowMap }) {
  const listings = useListings(search);
  const origin = search?.center;
  const renderItem = useCallback(
    ({ item }) => <CourseCard listing={item} origin={origin} />,
    [origin],
  );

  return (
    <>
      <List
        query={search ? listings : undefined}
        data={listings.data ?? []}
        renderItem={renderItem}
        separator="space"
        contentContainerStyle={styles.content}
        header={
          <View style={styles.header}>
            {header}
            <ConnectionBanner query={listings} />
          </View>
        }
        empty={
          search ? (
            <QueryContent query={listings} skeleton={<SkeletonCards />}>
              {() => noResults}
            </QueryContent>
          ) : (
            <SkeletonCards />
          )
        }
      />
      {listings.data?.length > 0 ? <ViewToggle onPress={onShowMap} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_PADDING },
  header: { gap: spacing.sm, paddingBottom: spacing.md },
});
