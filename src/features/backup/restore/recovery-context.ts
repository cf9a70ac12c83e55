import { createContext } from 'react';

/** Closes the database and replaces the app with the recovery screen. Null on that screen itself. */
export const StartRecoveryContext = createContext<(() => void) | null>(null);
