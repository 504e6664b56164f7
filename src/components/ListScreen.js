import { StyleSheet } from 'react-native';

import { ConnectionBanner } from './ConnectionBanner.js';
import { List } from './List.js';
import { QueryContent } from './QueryContent.js';
import { Screen } from './Screen.js';

/**
 * A screen that lists the result of `query`, with all its states, refresh and paging. `items`
 * replaces `query.data` for a filtered list. The other props are those of Screen.
 */
export function ListScreen({
  query,
  items = query.data,
  renderItem,
  separator,
  header,
  skeleton,
  empty,
  ...screenProps
}) {
  // The states are inside the list, so that they scroll at large text sizes and can be refreshed.
  const placeholder = (
    <QueryContent query={query} skeleton={skeleton}>
      {() => (query.hasNextPage ? null : empty)}
    </QueryContent>
  );

  return (
    <Screen scroll={false} banner={<ConnectionBanner query={query} />} {...screenProps}>
      <List
        query={query}
        data={items ?? []}
        renderItem={renderItem}
        separator={separator}
        header={header}
        empty={placeholder}
        contentContainerStyle={items?.length ? null : styles.placeholderContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ placeholderContent: { flexGrow: 1 } });
