import { createContext } from 'react';

/** True for the components that the lock currently covers; false on the lock screen itself. */
export const LockCoverContext = createContext(false);
