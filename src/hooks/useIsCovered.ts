import { createContext, use } from 'react';

export const CoverContext = createContext(false);

/** Whether a sheet, another screen or the Lock lies over the caller. */
export const useIsCovered = (): boolean => use(CoverContext);
