import { createContext } from 'react';

/** False from a launch by link until the user first sees the tabs, which anchor the root stack. */
export const HasOpenedTabsContext = createContext(true);
