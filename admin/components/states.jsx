import { CloudOff, Inbox } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../i18n/useErrorText.js';
import { Button } from './controls.jsx';

export function Skeleton({ rowCount = 6 }) {
  const { t } = useTranslation();
  return (
    <div className="skeleton" role="progressbar" aria-label={t('common:loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} />
      ))}
    </div>
  );
}

export function EmptyState({ Icon = Inbox, title, message, children, role = 'status' }) {
  return (
    <div className="empty-state" role={role}>
      <span className="arch">
        <Icon aria-hidden />
      </span>
      <h2>{title}</h2>
      <p>{message}</p>
      {children}
    </div>
  );
}

export function ErrorState({ query }) {
  const { t } = useTranslation();
  const message = useErrorText(query.error);
  return (
    <EmptyState
      role="alert"
      Icon={CloudOff}
      title={t('common:states.errorTitle')}
      message={message}
    >
      <Button onClick={() => query.refetch()}>{t('common:actions.retry')}</Button>
    </EmptyState>
  );
}

export function Banner({ tone = 'warning', ...props }) {
  return <div className={`banner ${tone}`} {...props} />;
}

export function ErrorBanner({ error }) {
  const message = useErrorText(error);
  if (!message) return null;
  return (
    <Banner tone="error" role="alert">
      {message}
    </Banner>
  );
}

/** Renders the skeleton, the error or `children(data)`. Data stays visible if a refetch fails. */
export function QueryContent({ query, children }) {
  const { t } = useTranslation();
  if (query.data === undefined) return query.isError ? <ErrorState query={query} /> : <Skeleton />;
  return (
    <>
      {query.isRefetchError && (
        <Banner role="status">
          {t('common:connection.failed')}
          <Button variant="ghost" onClick={() => query.refetch()}>
            {t('common:actions.retry')}
          </Button>
        </Banner>
      )}
      {children(query.data)}
    </>
  );
}
