import { createContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { createFormatter } from 'utils/formatter';

import { useDatabase } from './DatabaseContext';
import { useServices } from './ServicesContext';
import { useToday } from './TodayContext';
import useRequiredContext from './useRequiredContext';

const FormatterContext = createContext(null);

/** Provides formatting for the phone's locale and the chosen currency. */
export function FormatterProvider({ children }) {
  const services = useServices();
  const { currency } = useDatabase().data.settings;
  const today = useToday();
  const [locale, setLocale] = useState(() => services.locale.getLocale());

  // Android changes its region and clock format without restarting the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setLocale(services.locale.getLocale());
    });
    return () => subscription.remove();
  }, [services]);

  const formatter = useMemo(
    () => ({ ...createFormatter({ locale, currency, today }), locale }),
    [locale, currency, today],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

/** Returns the functions of createFormatter, and `locale`. */
export function useFormatter() {
  return useRequiredContext(FormatterContext, 'FormatterProvider');
}
