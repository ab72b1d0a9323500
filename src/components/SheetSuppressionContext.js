import { createContext } from 'react';

/** True inside a covered tree. A native modal would appear above the cover, so sheets hide meanwhile. */
export const SheetSuppressionContext = createContext(false);
