import { createContext } from 'react';

/** True inside a List, which draws the separators that a ListRow otherwise draws itself. */
export const InsideListContext = createContext(false);
