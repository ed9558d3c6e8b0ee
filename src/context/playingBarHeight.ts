import { createContext } from 'react';

/** What the playing bar takes of the window, for a layout that must fit in one screenful. */
export const PlayingBarHeightContext = createContext(0);
