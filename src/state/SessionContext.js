import { createContext } from 'react';

/** Holds the result of `createSession`. */
export const SessionContext = createContext(null);
