import { useEffect, useId } from 'react';

import useRequiredContext from 'context/useRequiredContext';

import { DialogStackContext } from './DialogStackContext';

/** Registers the calling dialog while it is mounted, and returns `{ isTopmost }`. */
export default function useDialogStack() {
  const id = useId();
  const { dialogIds, setDialogIds } = useRequiredContext(DialogStackContext, 'DialogHost');

  useEffect(() => {
    setDialogIds((ids) => [...ids, id]);
    return () => setDialogIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setDialogIds]);

  return { isTopmost: dialogIds.at(-1) === id };
}
