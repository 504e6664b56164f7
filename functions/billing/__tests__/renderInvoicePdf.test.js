import { addWeeks } from 'date-fns/addWeeks';

import { extractPdfPages } from '../../../dev/extractPdfPages.js';
import { renderInvoicePdf } from '../pdf/renderInvoicePdf.js';

const ISSUER = {
  legalName: 'Mara Keller',
  address: { street: 'Oranienstraße 25', postcode: '10999', city: 'Berlin' },
  taxNumber: '14/123/45678',
  vatMode: 'rate',
  vatPercent: 19,
  timeZone: 'Europe/Berlin',
};
const LINE = {
  type: 'ticket',
  title: 'Wheel throwing',
  start: new Date('2027-03-04T17:30:00Z'),
  end: new Date('2027-03-04T19:00:00Z'),
  quantity: 1,
  unitCents: 3000,
  totalCents: 3000,
};
const INVOICE = {
  type: 'invoice',
  language: 'en',
  number: '2027-0008',
  issuedAt: new Date('2027-02-28T23:30:00Z'),
  issuer: ISSUER,
  buyer: { name: 'Jonas Neumann', address: null },
  serviceTimeZone: 'Europe/Berlin',
  lines: [LINE],
  discountCode: 'CLAY10',
  discountCents: 300,
  totalCents: 2700,
  netCents: 2269,
  vatCents: 431,
  correctedInvoice: null,
};

async function renderPages(overrides) {
  return extractPdfPages(await renderInvoicePdf({ ...INVOICE, ...overrides }));
}

async function renderText(overrides) {
  return (await renderPages(overrides)).join(' ');
}

test.each([
  'Mara Keller Oranienstraße 25, 10999 Berlin',
  'Billed to Jonas Neumann',
  'Number 2027-0008',
  'Date of issue 1 March 2027',
  'Date of service 4 March 2027',
  'Tax number 14/123/45678',
  'Wheel throwing Ticket · 4 March 2027, 18:30–20:00 1 €30.00 €30.00',
  'Discount Code CLAY10 −€3.00',
  'Net amount €22.69 VAT 19% €4.31 Total €27.00',
])('an invoice states "%s"', async (expectedText) => {
  expect(await renderText()).toContain(expectedText);
});

test.each([
  ['small-business', 'Kleinunternehmer nach § 19 UStG'],
  ['exempt', 'nach § 4 UStG'],
])('VAT mode %s gives the exemption instead of a rate', async (vatMode, expectedNote) => {
  const text = await renderText({ language: 'de', issuer: { ...ISSUER, vatMode, vatPercent: 0 } });
  expect(text).toContain(expectedNote);
  expect(text).not.toContain('Nettobetrag');
});

test("prints the buyer's billing address", async () => {
  const address = { street: 'Wrangelstraße 12', postcode: '10997', city: 'Berlin' };
  const text = await renderText({ buyer: { name: 'Jonas Neumann', address } });
  expect(text).toContain('Jonas Neumann Wrangelstraße 12 10997 Berlin');
});

test('dates a pass on the day of its purchase', async () => {
  const text = await renderText({
    lines: [{ ...LINE, type: 'pass', start: null, end: null, visits: 10 }],
  });
  expect(text).toContain('Date of service 1 March 2027');
});

test('a German credit note names its invoice', async () => {
  const text = await renderText({
    language: 'de',
    totalCents: -2700,
    correctedInvoice: { number: '2027-0003', issuedAt: new Date('2027-02-10T10:00:00Z') },
  });
  expect(text).toContain('Rechnungskorrektur');
  expect(text).toContain('Korrektur zur Rechnung 2027-0003 vom 10. Februar 2027');
});

test('a fee invoice names its month', async () => {
  const text = await renderText({
    type: 'fee-invoice',
    month: '2027-02',
    lines: [{ type: 'platform-fee', quantity: 1, unitCents: 2700, totalCents: 2700 }],
  });
  expect(text).toContain('Studiolo fee Arranging bookings in February 2027');
});

test('104 lines continue over numbered pages with a repeated table header', async () => {
  const lines = Array.from({ length: 104 }, (_, index) => ({
    ...LINE,
    type: 'room',
    start: addWeeks(LINE.start, index),
    end: addWeeks(LINE.end, index),
  }));
  const pages = await renderPages({ lines, discountCents: 0 });
  expect(pages.join(' ').match(/Room rent/g)).toHaveLength(104);
  expect(pages.at(-1)).toMatch(/^Description Qty .* Total €27.00 .* Page 8 of 8$/);
});

test.each([
  'Łukasz Şahin',
  'Ольга Иванова',
  'Ελένη',
  'שרה כהן',
  '王小明',
  'さくら',
  '김민준',
  'W'.repeat(100),
])('prints the name %s', async (name) => {
  const text = await renderText({ buyer: { name, address: null } });
  expect(text.replaceAll(' ', '')).toContain(name.replaceAll(' ', ''));
});

test.each(['🧘🏽‍♀️✨', '陶芸教室', 'محمد عبد الله', '\u202E\u0000\uD800', '{{x}} $t(total)', ''])(
  'the name and title %j do not block an invoice',
  async (name) => {
    const text = await renderText({
      issuer: { ...ISSUER, legalName: name },
      buyer: { name, address: null },
      lines: [{ ...LINE, title: name }],
    });
    expect(text).toContain('Total €27.00');
  },
);

test('leaves emoji out of a title', async () => {
  const text = await renderText({ lines: [{ ...LINE, title: 'Yoga 🧘🏽‍♀️ im Park 🇩🇪' }] });
  expect(text).toContain('Yoga im Park Ticket');
});
