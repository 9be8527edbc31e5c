import { createContext, use } from 'react';

export const OpenTabContext = createContext(true);

/** False only inside a tab that is not the chosen one. */
export const useIsOnOpenTab = (): boolean => use(OpenTabContext);
