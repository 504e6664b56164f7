import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { usePagedList } from '../api/documents.js';
import { Button } from './controls.jsx';
import { ErrorBanner, QueryContent } from './states.jsx';
import { useSelection } from './useSelection.js';

/**
 * A column is `{ name, renderCell(row), isNumeric }`, and `name` is a key of the `fields` texts.
 * The first cell links to the row's detail pane, and the link covers the whole row.
 */
export function Table({ label, columns, rows, getRowPath: getCustomRowPath }) {
  const { t } = useTranslation();
  const { selectedId, getRowPath } = useSelection();
  const [firstColumn, ...otherColumns] = columns;
  const getClassName = ({ isNumeric }) => (isNumeric ? 'numeric' : undefined);
  return (
    <table aria-label={label}>
      <thead>
        <tr>
          {columns.map((column) => (
            <th key={column.name} scope="col" className={getClassName(column)}>
              {t(`fields.${column.name}`)}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr key={row.id}>
            <th scope="row">
              <Link
                to={(getCustomRowPath ?? getRowPath)(row.id)}
                aria-current={row.id === selectedId}
              >
                {firstColumn.renderCell(row)}
              </Link>
            </th>
            {otherColumns.map((column) => (
              <td key={column.name} className={getClassName(column)}>
                {column.renderCell(row)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function PagedTable({ list, empty, ...tableProps }) {
  const { t } = useTranslation();
  const query = usePagedList(list);
  return (
    <QueryContent query={query}>
      {(rows) => (
        <>
          {rows.length > 0 ? <Table rows={rows} {...tableProps} /> : empty}
          {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
          {query.hasNextPage && (
            <div className="actions center">
              <Button
                aria-busy={query.isFetchingNextPage}
                onClick={() => query.fetchNextPage({ cancelRefetch: false })}
              >
                {t('showMore')}
              </Button>
            </div>
          )}
        </>
      )}
    </QueryContent>
  );
}

export function TwoLineCell({ title, subtitle }) {
  return (
    <>
      <span className="cell-title">{title}</span>
      <span className="cell-subtitle">{subtitle}</span>
    </>
  );
}
