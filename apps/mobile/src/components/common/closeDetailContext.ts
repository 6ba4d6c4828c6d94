import { createContext } from 'react';

/** Set inside a `SplitView`'s detail pane, where Back closes the pane instead of the screen. */
export const CloseDetailContext = createContext<(() => void) | null>(null);
