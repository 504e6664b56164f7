import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return <ServicesContext.Provider value={services}>{children}</ServicesContext.Provider>;
}

/** Returns the services that the entry point passed in; see docs/device-services.md. */
export function useServices() {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesProvider');
  return services;
}
