import { createContext } from 'react';

/** `{ dialogIds, setDialogIds }`: the dialogs open in the nearest DialogHost, topmost last. */
export const DialogStackContext = createContext(null);
