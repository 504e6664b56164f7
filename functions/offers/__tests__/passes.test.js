import {
  callOperation,
  createPaidOrder,
  createPass,
  createPassPurchase,
  createPublishedCourse,
  createUser,
  runDueJobs,
} from '../../../dev/factories/index.js';
import {
  createTestContext,
  listDocuments,
  readDocument,
} from '../../../test/support/createTestContext.js';
import { DAY_MS } from '../../../test/support/durations.js';
import { readOrder } from '../../../test/support/orderState.js';

let context;
let course;
let pass;
let passPurchase;

beforeEach(async () => {
  context = createTestContext({ now: '2027-05-01T10:00:00Z' });
  // Tuesdays from 4 May to 1 June; the pass is valid through 31 May.
  course = await createPublishedCourse(context, { schedule: { weekCount: 5 } });
  pass = await createPass(context, { course, visits: 10, priceCents: 15000, validDays: 30 });
  passPurchase = await createPassPurchase(context, { pass });
});

function redeemPass(options) {
  return createPaidOrder(context, { course, passPurchase, buyer: passPurchase.buyer, ...options });
}

function returnPass() {
  return callOperation(context, passPurchase.buyer, 'returnPass', {
    passPurchaseId: passPurchase.id,
  });
}

async function readVisitsLeft() {
  return (await readDocument(context, `passPurchases/${passPurchase.id}`)).visitsLeft;
}

async function readSoldCount() {
  return (await readDocument(context, `passes/${pass.id}`)).soldCount;
}

async function cancelCourse() {
  await callOperation(context, course.leader, 'cancelCourse', { courseId: course.id });
  await runDueJobs(context);
}

test('invoices a pass as its own order', async () => {
  expect(await listDocuments(context, 'invoices')).toMatchObject([{ totalCents: 15000 }]);
});

test('redeems one visit for each ticket', async () => {
  await redeemPass({ sessions: course.sessions.slice(0, 2), quantity: 2 });

  expect(await readVisitsLeft()).toBe(6);
});

test('returns the visit and no money when a pass ticket is cancelled', async () => {
  const { buyer, tickets } = await redeemPass();

  await callOperation(context, buyer, 'cancelTicket', { ticketId: tickets[0].id });

  expect(await readVisitsLeft()).toBe(10);
  expect(await listDocuments(context, 'refunds')).toEqual([]);
});

test('rejects a session that starts after the pass expires', async () => {
  context.clock.setTime('2027-05-30T10:00:00Z');

  await expect(redeemPass({ sessions: [course.sessions[4]] })).rejects.toMatchObject({
    code: 'pass-expired',
  });
  expect(await readVisitsLeft()).toBe(10);
});

test('rejects more tickets than visitsLeft', async () => {
  const order = redeemPass({ sessions: course.sessions.slice(0, 2), quantity: 6 });

  await expect(order).rejects.toMatchObject({ code: 'pass-used-up' });
});

test("rejects another user's pass", async () => {
  await expect(redeemPass({ buyer: await createUser(context) })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('leaves a purchased pass unchanged when the offer is edited', async () => {
  const changes = { visits: 5, priceCents: 9000, validDays: 10, active: false };

  await callOperation(context, course.leader, 'savePass', {
    passId: pass.id,
    courseId: course.id,
    ...changes,
  });

  expect(await readVisitsLeft()).toBe(10);
});

test('refunds an unused pass within 14 days', async () => {
  context.clock.advance(14 * DAY_MS);

  expect(await returnPass()).toEqual({ refundCents: 15000 });
});

test('refuses to return a used pass', async () => {
  await redeemPass();

  await expect(returnPass()).rejects.toMatchObject({ code: 'pass-not-returnable' });
});

test('refunds unused and booked future visits pro rata when the course is cancelled', async () => {
  await redeemPass({ sessions: course.sessions.slice(0, 3) });
  context.clock.setTime('2027-05-05T10:00:00Z');

  await cancelCourse();

  expect((await readOrder(context, { id: passPurchase.orderId })).refundedCents).toBe(13500);
});

describe('soldCount', () => {
  test('excludes a returned pass', async () => {
    await createPassPurchase(context, { pass });

    await returnPass();

    expect(await readSoldCount()).toBe(1);
  });

  test('includes a pass that is refunded in part', async () => {
    await redeemPass();
    context.clock.setTime('2027-05-05T10:00:00Z');

    await cancelCourse();

    expect(await readSoldCount()).toBe(1);
  });

  test('excludes a pass once when several refunds add up to its price', async () => {
    await redeemPass({ sessions: course.sessions.slice(0, 2) });

    await cancelCourse();

    expect(await readSoldCount()).toBe(0);
  });
});
