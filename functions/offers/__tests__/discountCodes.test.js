import {
  callOperation,
  createDiscountCode,
  createPaidOrder,
  createPendingOrder,
  createPublishedCourse,
  createUser,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';
import { MINUTE_MS } from '../../../test/support/durations.js';
import { readSeatsTaken } from '../../../test/support/orderState.js';

let context;

beforeEach(() => {
  context = createTestContext();
});

async function createCourseWithCode(priceCents, codeOptions) {
  const course = await createPublishedCourse(context, { priceCents });
  const discountCode = await createDiscountCode(context, { leader: course.leader, ...codeOptions });
  return { course, discountCode };
}

async function checkCode(course, code, buyer) {
  const input = { courseId: course.id, code };
  return callOperation(context, buyer ?? (await createUser(context)), 'checkDiscountCode', input);
}

test('ignores case and surrounding spaces', async () => {
  const { course } = await createCourseWithCode(3000);

  expect(await checkCode(course, ' clay10 ')).toMatchObject({ code: 'CLAY10', percentOff: 10 });
});

test('issues a ticket for a 100% code without gateway, fees or invoice', async () => {
  const order = await createPaidOrder(
    context,
    await createCourseWithCode(3000, { percentOff: 100 }),
  );

  expect(order).toMatchObject({ status: 'paid', totalCents: 0, feeCents: 0, processingCents: 0 });
  expect(order.tickets).toMatchObject([{ status: 'valid' }]);
  expect(await context.paymentGateway.listPayments()).toEqual([]);
  expect(await listDocuments(context, 'invoices')).toEqual([]);
});

test('caps an amount code at the price', async () => {
  const options = await createCourseWithCode(1000, { amountOffCents: 2000 });

  expect(await createPaidOrder(context, options)).toMatchObject({
    discountCents: 1000,
    totalCents: 0,
  });
});

test('refuses a total of 20 cents before any hold', async () => {
  const options = await createCourseWithCode(2000, { percentOff: 99 });

  await expect(createPendingOrder(context, options)).rejects.toMatchObject({
    code: 'total-below-minimum',
  });
  expect(await readSeatsTaken(context, options.course.sessions[0])).toBe(0);
});

test("counts another buyer's unpaid order as a use", async () => {
  const options = await createCourseWithCode(2000, { maxUses: 1 });
  await createPendingOrder(context, options);

  await expect(checkCode(options.course, 'CLAY10')).rejects.toMatchObject({ code: 'code-used-up' });
  await expect(createPendingOrder(context, options)).rejects.toMatchObject({
    code: 'code-used-up',
  });
});

test("accepts the code that the buyer's own unpaid order reserves", async () => {
  const options = await createCourseWithCode(2000, { maxUses: 1 });
  const { buyer } = await createPendingOrder(context, options);

  expect(await checkCode(options.course, 'CLAY10', buyer)).toMatchObject({ percentOff: 10 });
});

test('returns the use when the hold expires', async () => {
  const options = await createCourseWithCode(2000, { maxUses: 1 });
  await createPendingOrder(context, options);
  context.clock.advance(15 * MINUTE_MS);

  await createPaidOrder(context, options);

  expect(await listDocuments(context, 'discountCodes')).toMatchObject([{ uses: 1 }]);
});

test("accepts a code through the end of validUntil in the course's time zone", async () => {
  const { course } = await createCourseWithCode(2000, { validUntil: '2027-03-01' });
  context.clock.setTime('2027-03-01T22:59:59Z');

  expect(await checkCode(course, 'CLAY10')).toMatchObject({ percentOff: 10 });
});

test('rejects a code after validUntil', async () => {
  const { course } = await createCourseWithCode(2000, { validUntil: '2027-03-01' });
  context.clock.setTime('2027-03-01T23:00:00Z');

  await expect(checkCode(course, 'CLAY10')).rejects.toMatchObject({ code: 'code-expired' });
});

test('rejects a deactivated code', async () => {
  const { course, discountCode } = await createCourseWithCode(2000);
  await callOperation(context, course.leader, 'updateDiscountCode', {
    ...discountCode,
    active: false,
  });

  await expect(checkCode(course, 'CLAY10')).rejects.toMatchObject({ code: 'code-expired' });
});

test("rejects another leader's code", async () => {
  await createCourseWithCode(2000);
  const otherCourse = await createPublishedCourse(context);

  await expect(checkCode(otherCourse, 'CLAY10')).rejects.toMatchObject({ code: 'code-not-found' });
});

test('refuses a second code with the same text', async () => {
  const { course } = await createCourseWithCode(2000);

  await expect(
    createDiscountCode(context, { leader: course.leader, code: 'clay10' }),
  ).rejects.toMatchObject({ code: 'code-exists' });
});

test('refuses even a valid code after 20 wrong ones in an hour', async () => {
  const { course } = await createCourseWithCode(2000);
  const buyer = await createUser(context);
  for (let index = 0; index < 20; index += 1) {
    await expect(checkCode(course, `WRONG${index}`, buyer)).rejects.toMatchObject({
      code: 'code-not-found',
    });
  }

  await expect(checkCode(course, 'CLAY10', buyer)).rejects.toMatchObject({ code: 'rate-limited' });
});
