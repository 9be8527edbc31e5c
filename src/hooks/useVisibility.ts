import { createContext, use } from 'react';

export const CoverContext = createContext(false);

/** Whether a sheet, another screen or the Lock lies over the caller. */
export const useIsCovered = (): boolean => use(CoverContext);

export const OpenTabContext = createContext(true);

/** False only inside a tab that is not the chosen one. */
export const useIsOnOpenTab = (): boolean => use(OpenTabContext);
