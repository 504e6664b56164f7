import { SearchX, X } from 'lucide-react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocument } from '../api/documents.js';
import { IconButton, StatusBadge } from './controls.jsx';
import { EmptyState, QueryContent } from './states.jsx';
import { useSelection } from './useSelection.js';

/** Shows `children(data)` of a `query` whose data is null when the document does not exist. */
export function DetailPane({ query, children }) {
  const { t } = useTranslation();
  const { clearSelection } = useSelection();

  function closePane() {
    document.querySelector('tbody a[aria-current="true"]')?.focus();
    clearSelection();
  }

  function handleKeyDown({ key, target }) {
    if (key === 'Escape' && !target.closest('dialog')) closePane();
  }

  return (
    <section className="detail-pane" aria-label={t('details')} onKeyDown={handleKeyDown}>
      <IconButton Icon={X} label={t('common:actions.close')} onClick={closePane} />
      <QueryContent query={query}>
        {(data) =>
          data ? (
            children(data)
          ) : (
            <EmptyState
              Icon={SearchX}
              title={t('common:states.notFoundTitle')}
              message={t('common:errors.not-found')}
            />
          )
        }
      </QueryContent>
    </section>
  );
}

export function DocumentPane({ path, children }) {
  return <DetailPane query={useDocument(path)}>{children}</DetailPane>;
}

/** Takes the focus when the pane opens, and when a decision removes the button that had it. */
export function DetailHeading({ eyebrow, title, status, figure }) {
  const titleRef = useRef(null);
  useEffect(() => titleRef.current.focus(), [status]);
  return (
    <div className="detail-heading">
      <p className="eyebrow">{eyebrow}</p>
      <h2 ref={titleRef} tabIndex={-1}>
        {title}
      </h2>
      <div className="actions">
        {figure && <p className="figure">{figure}</p>}
        {status && <StatusBadge status={status} />}
      </div>
    </div>
  );
}

export function DetailSection({ title, children }) {
  return (
    <section className="detail-section">
      <h3>{title}</h3>
      {children}
    </section>
  );
}

export function DetailActions({ children }) {
  return <div className="actions detail-actions">{children}</div>;
}

/** `values` maps keys of the `fields` texts to content. Empty content is left out. */
export function Facts({ values }) {
  const { t } = useTranslation();
  return (
    <dl>
      {Object.entries(values)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <div key={name}>
            <dt>{t(`fields.${name}`)}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

export function Quote({ title, text }) {
  if (!text) return null;
  return (
    <DetailSection title={title}>
      <blockquote>{text}</blockquote>
    </DetailSection>
  );
}
