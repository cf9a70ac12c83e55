import { createContext } from 'react';

/** True while no data may be visible. Sheets have their own native window, so they read this flag. */
export const ContentHiddenContext = createContext(false);
