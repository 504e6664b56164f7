import { SessionProvider } from './api/index.js';
import { LanguageProvider } from './features/shell/index.js';
import { ServicesProvider } from './services/ServicesProvider.js';

export function AppProviders({ services, children }) {
  return (
    <ServicesProvider services={services}>
      <SessionProvider>
        <LanguageProvider>{children}</LanguageProvider>
      </SessionProvider>
    </ServicesProvider>
  );
}
