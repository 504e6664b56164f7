import './styles/base.css';
import './styles/controls.css';
import './styles/layout.css';
import './styles/content.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { HashRouter } from 'react-router';

import { BackendContext } from './api/backend.js';
import { App } from './App.jsx';
import { createBackOfficeI18n, NAMESPACE } from './i18n/createBackOfficeI18n.js';
import { applyTheme } from './styles/applyTheme.js';

// Offline, a paused refund would be sent later without the admin, so requests fail at once.
const QUERY_DEFAULTS = {
  queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 10_000 },
  mutations: { networkMode: 'always' },
};

export function mountBackOffice(container, backend) {
  applyTheme(document.documentElement);
  const i18n = createBackOfficeI18n(navigator.language.split('-')[0]);
  createRoot(container).render(
    <StrictMode>
      <BackendContext value={backend}>
        <QueryClientProvider client={new QueryClient({ defaultOptions: QUERY_DEFAULTS })}>
          <I18nextProvider i18n={i18n} defaultNS={NAMESPACE}>
            {/* A transition would close a detail pane only after the refetch that empties it. */}
            <HashRouter useTransitions={false}>
              <App />
            </HashRouter>
          </I18nextProvider>
        </QueryClientProvider>
      </BackendContext>
    </StrictMode>,
  );
}
