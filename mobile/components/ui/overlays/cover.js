import { createContext } from 'react';
import { Platform } from 'react-native';

/** The screen that covers the whole app while it is locked, or null. */
export const CoverContext = createContext(null);

/** For what lies under it. A browser could otherwise still find, copy or print that. */
export const HIDDEN = Platform.select({
  web: { visibility: 'hidden' },
  default: { opacity: 0, pointerEvents: 'none' },
});
