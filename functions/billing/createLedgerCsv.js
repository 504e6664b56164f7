import Papa from 'papaparse';

import { getI18n } from '../i18n.js';

const NOTATIONS = {
  en: { delimiter: ',', decimalSeparator: '.' },
  de: { delimiter: ';', decimalSeparator: ',' },
};
const COLUMNS = [
  'date',
  'type',
  'number',
  'name',
  'title',
  'grossCents',
  'vatCents',
  'feeCents',
  'processingCents',
  'netCents',
  'rentCents',
  'payoutDates',
];
// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
// A cell that a spreadsheet would evaluate, except a plain negative amount.
const FORMULA_PATTERN = /^(?!-\d+[.,]\d\d$)\s*[=+\-@\t\r]/;
// A spreadsheet that expects the other delimiter splits quoted text too, and so starts a cell in it.
const INNER_FORMULA_PATTERN = /([,;\t\r\n])(?="*[=+\-@])/g;

export function createLedgerCsv(rows, language) {
  const t = getI18n(language).getFixedT(null, 'documents', 'csv');
  const { delimiter, decimalSeparator } = NOTATIONS[language];

  function formatCell(column, value) {
    if (value === undefined) return '';
    if (column.endsWith('Cents')) return (value / 100).toFixed(2).replace('.', decimalSeparator);
    if (column === 'type') return t(`types.${value}`);
    // A spreadsheet can take a bare "2027-0001" for a date.
    if (column === 'number') return t('number', { number: value });
    return value.replace(INNER_FORMULA_PATTERN, "$1'");
  }

  const table = [
    COLUMNS.map((column) => t(`columns.${column}`)),
    ...rows.map((row) => COLUMNS.map((column) => formatCell(column, row[column]))),
  ];
  return BYTE_ORDER_MARK + Papa.unparse(table, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
