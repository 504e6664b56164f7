import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, Route, Routes } from 'react-router';

import { useDocument } from './api/documents.js';
import { useAccount } from './api/session.js';
import { ErrorBoundary } from './components/ErrorBoundary.jsx';
import { Sidebar } from './components/Sidebar.jsx';
import { ErrorState, Skeleton } from './components/states.jsx';
import { ToastHost } from './components/toast.jsx';
import { EntryLayout, NoAccessPage, SignInPage } from './pages/SignInPage.jsx';
import { SECTIONS } from './sections.js';

function Workspace({ admin }) {
  return (
    <div className="workspace">
      <Sidebar sections={SECTIONS} admin={admin} />
      <Routes>
        {SECTIONS.map(({ name, Component }) => (
          <Route
            key={name}
            path={`/${name}/:id?`}
            element={
              <ErrorBoundary key={name}>
                <Component />
              </ErrorBoundary>
            }
          />
        ))}
        <Route path="*" element={<Navigate to={`/${SECTIONS[0].name}`} replace />} />
      </Routes>
      <ToastHost />
    </div>
  );
}

/** The role check only selects the page: the security rules and the operations enforce access. */
function SignedInApp({ account }) {
  const { i18n } = useTranslation();
  const profileQuery = useDocument(`users/${account.uid}`);
  const profile = profileQuery.data;
  const language = profile?.language;

  useEffect(() => {
    if (language && language !== i18n.language) i18n.changeLanguage(language);
  }, [i18n, language]);

  if (profile === undefined) {
    return (
      <EntryLayout>
        {profileQuery.isError ? <ErrorState query={profileQuery} /> : <Skeleton rowCount={3} />}
      </EntryLayout>
    );
  }
  if (!profile?.roles.includes('admin')) return <NoAccessPage email={account.email} />;
  return <Workspace admin={profile} />;
}

export function App() {
  const { i18n } = useTranslation();
  const account = useAccount();
  const language = i18n.resolvedLanguage;

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  if (account === undefined) return null;
  return account ? <SignedInApp account={account} /> : <SignInPage />;
}
