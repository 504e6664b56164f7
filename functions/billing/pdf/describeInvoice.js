import { isCreditNote } from '../../../src/domain/invoices.js';
import { getFormatters } from '../../../src/i18n/formatters.js';
import { getI18n } from '../../i18n.js';

const VAT_ID_PATTERN = /^[A-Z]{2}/i;

function listAddressLines(address) {
  return address ? [address.street, `${address.postcode} ${address.city}`] : [];
}

function describeServicePeriod(invoice, format) {
  if (invoice.month) return format.formatMonthYear(invoice.month);
  const { lines, serviceTimeZone, correctedInvoice } = invoice;
  const instants = lines.flatMap(({ start, end }) => (start ? [start, end] : []));
  // A pass has no session; it is delivered on the day of its purchase.
  if (instants.length === 0) instants.push((correctedInvoice ?? invoice).issuedAt);
  const dates = [Math.min(...instants), Math.max(...instants)].map((instant) =>
    format.formatFullDate(instant, serviceTimeZone),
  );
  return [...new Set(dates)].join(' – ');
}

function describeLine(invoice, line, { t, format }) {
  const { type, title, start, end, visits } = line;
  const { month, serviceTimeZone: timeZone } = invoice;
  const times = start && format.formatTimeRange(start, end, timeZone);
  return {
    title: title ?? t(`feeTitles.${type}`),
    detail: t(`lineDetails.${type}`, { start, times, visits, month, timeZone }),
    quantity: String(line.quantity),
    unitPrice: format.formatMoney(line.unitCents),
    amount: format.formatMoney(line.totalCents),
  };
}

function describeDiscount({ discountCode, discountCents }, { t, format }) {
  return {
    title: t('discount'),
    detail: t('discountCode', { code: discountCode }),
    quantity: '',
    unitPrice: '',
    amount: format.formatMoney(-discountCents),
  };
}

function describeVat({ issuer, netCents, vatCents }, { t, format }) {
  if (issuer.vatMode !== 'rate') return [];
  const percent = format.formatNumber(issuer.vatPercent);
  return [
    { label: t('net'), value: format.formatMoney(netCents) },
    { label: t('vat', { percent }), value: format.formatMoney(vatCents) },
  ];
}

function describeSettlement(invoice, t) {
  const { type, correctedInvoice, issuer } = invoice;
  if (type === 'fee-invoice') return t('settlement.fees');
  if (!correctedInvoice) return t('settlement.paid');
  return t('settlement.refunded', { ...correctedInvoice, timeZone: issuer.timeZone });
}

/** Returns every text of the document, in the language that it was issued in. */
export function describeInvoice(invoice) {
  const { issuer, buyer, language, number } = invoice;
  const t = getI18n(language).getFixedT(null, 'documents');
  const format = getFormatters(language);
  const locale = { t, format };
  const taxLabel = t(VAT_ID_PATTERN.test(issuer.taxNumber) ? 'vatId' : 'taxNumber');
  const issuerAddress = listAddressLines(issuer.address).join(', ');

  return {
    title: t(isCreditNote(invoice) ? 'creditNote' : 'invoice'),
    issuerName: issuer.legalName,
    issuerAddress,
    buyerLabel: t('buyer'),
    buyerName: buyer.name,
    buyerAddress: listAddressLines(buyer.address),
    facts: [
      { label: t('number'), value: number },
      { label: t('issueDate'), value: format.formatFullDate(invoice.issuedAt, issuer.timeZone) },
      { label: t('serviceDate'), value: describeServicePeriod(invoice, format) },
      { label: taxLabel, value: issuer.taxNumber },
    ],
    columnLabels: t('columns', { returnObjects: true }),
    lines: [
      ...invoice.lines.map((line) => describeLine(invoice, line, locale)),
      ...(invoice.discountCents > 0 ? [describeDiscount(invoice, locale)] : []),
    ],
    vatRows: describeVat(invoice, locale),
    total: { label: t('total'), value: format.formatMoney(invoice.totalCents) },
    notes: [t(`vatNotes.${issuer.vatMode}`), describeSettlement(invoice, t)],
    footer: `${issuer.legalName} · ${issuerAddress} · ${taxLabel} ${issuer.taxNumber}`,
    describePage: (pageNumber, pageCount) => t('page', { number, pageNumber, pageCount }),
  };
}
