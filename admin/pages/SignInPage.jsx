import { useTranslation } from 'react-i18next';

import ceramicsUrl from '../../assets/artwork/ceramics-1.webp';
import danceUrl from '../../assets/artwork/dance-1.webp';
import yogaUrl from '../../assets/artwork/yoga-1.webp';
import { useSignIn, useSignOut } from '../api/session.js';
import { Brand } from '../components/Brand.jsx';
import { Button, Field } from '../components/controls.jsx';
import { ErrorBanner } from '../components/states.jsx';

export function EntryLayout({ children }) {
  return (
    <div className="entry">
      <main className="stack">
        <Brand />
        {children}
      </main>
      <div className="entry-artwork">
        {[yogaUrl, ceramicsUrl, danceUrl].map((url) => (
          <img key={url} src={url} alt="" />
        ))}
      </div>
    </div>
  );
}

export function SignInPage() {
  const { t } = useTranslation();
  const signIn = useSignIn();

  function submitForm(event) {
    event.preventDefault();
    if (!signIn.isPending) signIn.mutate(Object.fromEntries(new FormData(event.currentTarget)));
  }

  return (
    <EntryLayout>
      <h1>{t('signIn.title')}</h1>
      <p className="muted">{t('signIn.description')}</p>
      <form className="stack" onSubmit={submitForm}>
        <Field
          label={t('fields.email')}
          name="email"
          type="email"
          autoComplete="username"
          required
          autoFocus
        />
        <Field
          label={t('fields.password')}
          name="password"
          type="password"
          autoComplete="current-password"
          required
        />
        <ErrorBanner error={signIn.error} />
        <Button type="submit" variant="primary" aria-busy={signIn.isPending}>
          {t('signIn.title')}
        </Button>
      </form>
    </EntryLayout>
  );
}

export function NoAccessPage({ email }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <EntryLayout>
      <h1>{t('signIn.noAccessTitle')}</h1>
      <p role="alert">{t('signIn.noAccessMessage', { email })}</p>
      <Button variant="primary" onClick={signOut}>
        {t('signIn.signOut')}
      </Button>
    </EntryLayout>
  );
}
