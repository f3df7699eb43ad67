import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { createContext, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from 'utils/calendar';

import useRequiredContext from './useRequiredContext';

const TodayContext = createContext(null);

/** Provides today's date, refreshed at midnight and on return to the foreground. */
export function TodayProvider({ children }) {
  const today = useSyncExternalStore(subscribeToDayChange, () => getLocalDate(new Date()));
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns today as 'YYYY-MM-DD'. */
export function useToday() {
  return useRequiredContext(TodayContext, 'TodayProvider');
}

function subscribeToDayChange(listener) {
  let timeoutId;

  function refreshDay() {
    listener();
    clearTimeout(timeoutId);
    timeoutId = setTimeout(refreshDay, startOfTomorrow().getTime() - Date.now());
  }

  refreshDay();
  const subscription = AppState.addEventListener('change', refreshDay);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}
