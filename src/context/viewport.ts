import { createContext } from 'react';

/** Calls its listener whenever other content may have come into view. It returns the unsubscribe. */
type WatchViewport = (listener: () => void) => () => void;

export const ViewportContext = createContext<WatchViewport | null>(null);
