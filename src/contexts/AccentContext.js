import { createContext, useContext } from 'react';

import { accents } from '../theme';

export const AccentContext = createContext(accents.participant);

/** Returns the accent of the current screen: green for participants, blue for staff tools. */
export function useAccent() {
  return useContext(AccentContext);
}
