import { createContext } from 'react';

/** A modal floats above everything, so it has to be told when the lock covers the app. */
export const CoveredContext = createContext(false);
