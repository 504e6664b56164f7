import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../theme/index.js';

/** Returns a RefreshControl that spins until `onRefresh` settles, and not for background fetches. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
