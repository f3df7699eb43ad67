import { createContext } from 'react';

/** Lets a field ask the FormScrollView around it, if there is one, to bring it into view. */
export const FormScrollContext = createContext(null);
