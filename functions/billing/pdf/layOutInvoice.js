import { createRow, createRule, createSpace, createStack } from './blocks.js';
import { colors } from './colors.js';
import { layOutText } from './text.js';

// Positions in points on an A4 page.
const COLUMNS = {
  full: { x: 56, width: 483 },
  buyer: { x: 56, width: 210 },
  factLabel: { x: 296, width: 93 },
  factValue: { x: 389, width: 150, align: 'right' },
  description: { x: 56, width: 275 },
  quantity: { x: 336, width: 43, align: 'right' },
  unitPrice: { x: 384, width: 70, align: 'right' },
  amount: { x: 459, width: 80, align: 'right' },
  totals: { x: 296, width: 243 },
  totalValue: { x: 419, width: 120, align: 'right' },
  footer: { x: 56, width: 353 },
};

function layOutHeader(pdf, content) {
  const buyer = createStack([
    layOutText(pdf, content.buyerLabel, 'muted', COLUMNS.buyer),
    layOutText(pdf, content.buyerName, 'strong', COLUMNS.buyer),
    ...content.buyerAddress.map((line) => layOutText(pdf, line, 'body', COLUMNS.buyer)),
  ]);
  const facts = content.facts.map(({ label, value }) =>
    createRow([
      layOutText(pdf, label, 'muted', COLUMNS.factLabel),
      layOutText(pdf, value, 'body', COLUMNS.factValue),
    ]),
  );
  return createStack([
    layOutText(pdf, content.issuerName, 'heading', COLUMNS.full),
    layOutText(pdf, content.issuerAddress, 'muted', COLUMNS.full),
    createSpace(48),
    createRow([buyer, createStack(facts)]),
    createSpace(40),
    layOutText(pdf, content.title, 'title', COLUMNS.full),
    createSpace(12),
  ]);
}

function layOutTableHeader(pdf, columnLabels) {
  const labels = Object.entries(columnLabels).map(([name, label]) =>
    layOutText(pdf, label, 'muted', COLUMNS[name]),
  );
  return createStack([
    createRow(labels),
    createSpace(4),
    createRule(pdf, COLUMNS.full, colors.text),
  ]);
}

function layOutLine(pdf, line) {
  const description = createStack([
    layOutText(pdf, line.title, 'body', COLUMNS.description),
    layOutText(pdf, line.detail, 'muted', COLUMNS.description),
  ]);
  const figures = ['quantity', 'unitPrice', 'amount'].map((name) =>
    layOutText(pdf, line[name], 'body', COLUMNS[name]),
  );
  return createStack([
    createSpace(7),
    createRow([description, ...figures]),
    createSpace(7),
    createRule(pdf, COLUMNS.full),
  ]);
}

function layOutSummary(pdf, { vatRows, total, notes }) {
  const layOutAmount = ({ label, value }, styleName) =>
    createRow([
      layOutText(pdf, label, styleName, COLUMNS.totals),
      layOutText(pdf, value, styleName, COLUMNS.totalValue),
    ]);
  return createStack([
    createSpace(14),
    ...vatRows.flatMap((row) => [layOutAmount(row, 'body'), createSpace(5)]),
    layOutAmount(total, 'heading'),
    createSpace(32),
    ...notes.map((note) => layOutText(pdf, note, 'body', COLUMNS.full)),
  ]);
}

/** Returns the blocks of `content`, a result of `describeInvoice`. */
export function layOutInvoice(pdf, content) {
  return {
    header: layOutHeader(pdf, content),
    tableHeader: layOutTableHeader(pdf, content.columnLabels),
    lines: content.lines.map((line) => layOutLine(pdf, line)),
    summary: layOutSummary(pdf, content),
    layOutFooter: (pageNumber, pageCount) =>
      createStack([
        createRule(pdf, COLUMNS.full),
        createSpace(8),
        createRow([
          layOutText(pdf, content.footer, 'footer', COLUMNS.footer),
          layOutText(
            pdf,
            content.describePage(pageNumber, pageCount),
            'footer',
            COLUMNS.totalValue,
          ),
        ]),
      ]),
  };
}
