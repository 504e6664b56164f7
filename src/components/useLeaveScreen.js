import { useNavigation, useRouter } from 'expo-router';
import { useContext } from 'react';

import { HasOpenedTabsContext } from './HasOpenedTabsContext.js';

/** Returns `leaveScreen()`, which goes back, or to `fallbackHref` when there is no history. */
export function useLeaveScreen(fallbackHref = '/') {
  const router = useRouter();
  const navigation = useNavigation();
  const hasOpenedTabs = useContext(HasOpenedTabsContext);

  function hasHistory() {
    const { routes, index } = navigation.getState();
    return routes[index - 1]?.name === '(tabs)' ? hasOpenedTabs : router.canGoBack();
  }

  return function leaveScreen() {
    if (hasHistory()) router.back();
    else router.dismissTo(fallbackHref);
  };
}
