import { createContext } from 'react';

/** True below an open sheet, where no control may take the focus of a hardware keyboard. */
export const IsCoveredContext = createContext(false);
