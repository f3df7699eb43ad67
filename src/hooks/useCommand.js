import { useCallback } from 'react';

import { useDatabase } from 'context/DatabaseContext';
import { useServices } from 'context/ServicesContext';

/**
 * Returns `runCommand(command, input, onWriteProgress)`, which applies a domain Command to the
 * latest data. It resolves to the stored Change, or rejects and changes nothing.
 */
export default function useCommand() {
  const { database } = useDatabase();
  const { createId } = useServices().crypto;
  return useCallback(
    (command, input, onWriteProgress) =>
      database.applyChange(
        (data) => command(data, input, { now: new Date(), createId }),
        onWriteProgress,
      ),
    [database, createId],
  );
}
