import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme/index.js';
import { Divider } from './Divider.js';
import { InsideListContext } from './InsideListContext.js';
import { Text } from './Text.js';
import { TextButton } from './TextButton.js';
import { useRefreshControl } from './useRefreshControl.js';

const SEPARATORS = { hairline: Divider, space: Spacer, none: undefined };

function getItemId(item) {
  return item.id;
}

function Spacer() {
  return <View style={styles.spacer} />;
}

function PagingFooter({ query }) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        color={colors.primary}
        aria-label={t('loading')}
        style={styles.pagingFooter}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <View style={styles.pagingFooter}>
      <Text variant="supporting" color="textMuted">
        {t('states.nextPageFailed')}
      </Text>
      <TextButton label={t('actions.retry')} onPress={() => query.fetchNextPage()} />
    </View>
  );
}

/** A FlashList for `<Screen scroll={false}>`. An infinite `query` adds paging. */
export function List({
  query,
  onRefresh = query?.refetch,
  separator = 'hairline',
  header,
  footer,
  empty,
  contentContainerStyle,
  ...flashListProps
}) {
  const refreshControl = useRefreshControl(onRefresh);

  function loadNextPage() {
    if (query?.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <InsideListContext value={separator === 'hairline'}>
      <View style={styles.container}>
        <FlashList
          keyExtractor={getItemId}
          ItemSeparatorComponent={SEPARATORS[separator]}
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          ListFooterComponent={
            <>
              {query ? <PagingFooter query={query} /> : null}
              {footer}
            </>
          }
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
          {...flashListProps}
        />
      </View>
    </InsideListContext>
  );
}

const styles = StyleSheet.create({
  // Cancels the screen margin, so that the scroll indicator sits at the screen's edge.
  container: { flex: 1, marginHorizontal: -spacing.screen },
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xxl },
  spacer: { height: spacing.xxl },
  pagingFooter: { alignItems: 'center', paddingVertical: spacing.xxl },
});
