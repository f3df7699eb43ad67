import { createContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { createDatabase } from 'services/storage/database';

import { useServices } from './ServicesContext';
import useRequiredContext from './useRequiredContext';

const DatabaseContext = createContext(null);

/** Opens the database and loads it once. */
export function DatabaseProvider({ children }) {
  const { store } = useServices();
  const [database] = useState(() => createDatabase(store));
  const snapshot = useSyncExternalStore(database.subscribe, database.getSnapshot);
  const value = useMemo(() => ({ ...snapshot, database }), [snapshot, database]);

  useEffect(() => {
    database.loadData();
  }, [database]);

  return <DatabaseContext value={value}>{children}</DatabaseContext>;
}

/** Returns the fields of the current Snapshot, and `database`. */
export function useDatabase() {
  return useRequiredContext(DatabaseContext, 'DatabaseProvider');
}
