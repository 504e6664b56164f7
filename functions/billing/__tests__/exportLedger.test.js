import Papa from 'papaparse';

import {
  callOperation,
  createPaidOrder,
  createPublishedCourse,
  createRoom,
  createRoomOrder,
  createUser,
  runDueJobs,
  runWeeklyPayout,
} from '../../../dev/factories/index.js';
import { createTestContext } from '../../../test/support/createTestContext.js';
import { createLedgerCsv } from '../createLedgerCsv.js';

async function createSale({ now, quantity = 1 } = {}) {
  const context = createTestContext({ now });
  const course = await createPublishedCourse(context, { title: 'Töpfern' });
  const order = await createPaidOrder(context, { course, quantity });
  return { context, order, leader: course.leader };
}

/** Returns the lines below the header. */
async function exportLines(context, user, { period = '2027-03', language = 'en' } = {}) {
  const { content } = await callOperation(context, user, 'exportLedger', { period, language });
  return content.split('\r\n').slice(1);
}

test('lists a sale, its refund and the payout, one row each', async () => {
  const { context, order, leader } = await createSale({ quantity: 2 });
  context.clock.setTime('2027-03-02T10:00:00Z');
  await callOperation(context, order.buyer, 'cancelTicket', { ticketId: order.items[0].id });
  await runDueJobs(context);
  context.clock.setTime('2027-03-08T06:00:00Z');
  await runWeeklyPayout(context, leader);
  expect(await exportLines(context, leader)).toEqual([
    '2027-03-01,Sale,No. 2027-0001,Jonas Neumann,Töpfern,40.00,6.39,-4.00,-0.85,35.15,,2027-03-08',
    '2027-03-02,Refund,No. 2027-0002,Jonas Neumann,Töpfern,-20.00,-3.19,2.00,0.43,-17.57,,2027-03-08',
    '2027-03-08,Payout,,,,,,,,-17.58,,2027-03-08',
  ]);
});

test('uses semicolons and decimal commas in German', async () => {
  const { context, leader } = await createSale();
  expect(await exportLines(context, leader, { language: 'de' })).toEqual([
    '2027-03-01;Verkauf;Nr. 2027-0001;Jonas Neumann;Töpfern;20,00;3,19;-2,00;-0,55;17,45;;',
  ]);
});

test.each([
  ['2027-12', 0],
  ['2027', 0],
  ['2028-01', 1],
  ['2028', 1],
])('period %s has %i rows for a sale at New Year in Berlin', async (period, rowCount) => {
  const { context, leader } = await createSale({ now: '2027-12-31T23:00:00Z' });
  expect(await exportLines(context, leader, { period })).toHaveLength(rowCount);
});

test("leaves out other users' sales and the caller's own tickets", async () => {
  const { context, order } = await createSale();
  expect(await exportLines(context, order.buyer)).toEqual([]);
});

test('lists rent that the caller paid outside the balance column', async () => {
  const context = createTestContext();
  const room = await createRoom(context, { title: 'Large hall', hourlyPriceCents: 2800 });
  const order = await createRoomOrder(context, { room });
  expect(await exportLines(context, order.buyer)).toEqual([
    '2027-03-01,Room rent,No. 2027-0001,Paul Lindner,Large hall,,,,,,-42.00,',
  ]);
});

test('rejects a period that is no month or year', async () => {
  const context = createTestContext();
  await expect(
    exportLines(context, await createUser(context), { period: '2027-13' }),
  ).rejects.toMatchObject({ code: 'invalid-date' });
});

test('starts with a byte order mark', () => {
  expect(createLedgerCsv([], 'de')).toMatch(/^\uFEFFDatum;Art;/);
});

test.each(['=1+1', '+49 30', '-2+3', '@SUM(A1)', ' =1+1', '=1\n2'])(
  'keeps the title %j from becoming a formula',
  (title) => {
    const { data } = Papa.parse(createLedgerCsv([{ title }], 'en'), { header: true });
    expect(data[0]['Course or room']).toBe(`'${title}`);
  },
);

test.each([
  ['en', 'Yoga;=1+1', "Yoga;'=1+1"],
  ['de', 'Yoga,=1+1', "Yoga,'=1+1"],
  ['de', 'Yoga\n+1', "Yoga\n'+1"],
])('escapes a formula that another delimiter would split off (%s, %j)', (language, title, text) => {
  expect(createLedgerCsv([{ title }], language)).toContain(text);
});
