import { createContext } from 'react';

/** True south of the equator, where the Moon is seen the other way up. */
export const SouthernSky = createContext(false);
