import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { AppState } from 'react-native';

import { DialogStackContext } from 'component/dialog/DialogStackContext';
import { useDatabase } from 'context/DatabaseContext';
import { useServices } from 'context/ServicesContext';

/** Reloads the app after a change of time zone, once Home is showing and no input can be lost. */
export default function TimeZoneReloader() {
  const { timeZone } = useServices();
  const { database } = useDatabase();
  const hasOpenDialog = use(DialogStackContext).dialogIds.length > 0;

  useFocusEffect(
    useCallback(() => {
      if (hasOpenDialog) return undefined;

      async function reloadIfStale() {
        if (AppState.currentState !== 'active' || !timeZone.isStale()) return;
        await database.waitUntilIdle();
        await timeZone.reloadApp();
      }

      reloadIfStale();
      const subscription = AppState.addEventListener('change', reloadIfStale);
      return () => subscription.remove();
    }, [hasOpenDialog, timeZone, database]),
  );
  return null;
}
