import { createContext } from 'react';

import useRequiredContext from './useRequiredContext';

const ServicesContext = createContext(null);

/** Provides the services that the entry point passed to App. */
export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices() {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
