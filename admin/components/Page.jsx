import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { RefreshCw } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useDocumentCount } from '../api/documents.js';
import { IconButton } from './controls.jsx';
import { useSelection } from './useSelection.js';

/** `name` is the section's name. `Detail` receives the `id` of the selected row. */
export function Page({ name, Detail, children }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isFetching = useIsFetching() > 0;
  const { selectedId } = useSelection();
  const title = t(`${name}.title`);

  useEffect(() => {
    document.title = `${title} · Studiolo`;
  }, [title]);

  return (
    <main className="page">
      <div className="list-pane stack">
        <div className="heading">
          <div>
            <h1>{title}</h1>
            <p className="muted">{t(`${name}.description`)}</p>
          </div>
          <IconButton
            Icon={RefreshCw}
            label={t('refresh')}
            aria-busy={isFetching}
            onClick={() => queryClient.invalidateQueries()}
          />
        </div>
        {children}
      </div>
      {selectedId && <Detail key={selectedId} id={selectedId} />}
    </main>
  );
}

function FilterLink({ option: { label, to, countedList }, isSelected }) {
  const count = useDocumentCount(countedList ? [countedList] : []);
  return (
    <Link to={to} aria-current={isSelected}>
      {count > 0 ? `${label} · ${count}` : label}
    </Link>
  );
}

/** An option is `{ value, label, to, countedList }`. */
export function Filters({ options, value }) {
  const { t } = useTranslation();
  return (
    <nav className="filters" aria-label={t('filter')}>
      {options.map((option) => (
        <FilterLink key={option.value} option={option} isSelected={option.value === value} />
      ))}
    </nav>
  );
}
