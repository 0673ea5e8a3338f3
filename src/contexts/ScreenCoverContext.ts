import { createContext } from 'react';

/** Lets an overlay tell its `Screen` whether it covers the contents. */
export const ScreenCoverContext = createContext<((isCovered: boolean) => void) | null>(null);
