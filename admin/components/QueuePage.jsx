import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';

import { Filters, Page } from './Page.jsx';
import { EmptyState } from './states.jsx';
import { PagedTable } from './tables.jsx';

/** The key of `lists` that the search parameter `filter` names, or else the first key. */
export function useFilter(lists) {
  const filter = useSearchParams()[0].get('filter');
  return Object.hasOwn(lists, filter) ? filter : Object.keys(lists)[0];
}

/** A page that shows one of `lists`. The filters in `openFilters` show their document count. */
export function QueuePage({ name, lists, openFilters = [], columns, Detail }) {
  const { t } = useTranslation();
  const filter = useFilter(lists);
  const options = Object.entries(lists).map(([value, list]) => ({
    value,
    label: t(`filters.${value}`),
    to: `/${name}?filter=${value}`,
    countedList: openFilters.includes(value) ? list : null,
  }));
  const emptyTitle = openFilters.includes(filter) ? t('nothingOpen') : t('nothingHere');
  return (
    <Page name={name} Detail={Detail}>
      {options.length > 1 && <Filters options={options} value={filter} />}
      <PagedTable
        label={t(`${name}.title`)}
        list={lists[filter]}
        columns={columns}
        empty={<EmptyState title={emptyTitle} message={t(`${name}.empty`)} />}
      />
    </Page>
  );
}
