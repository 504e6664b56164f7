import {
  callOperation,
  createPaidOrder,
  createPass,
  createPassPurchase,
  createPublishedCourse,
  createVerifiedLeader,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { sumCents } from '../../../src/domain/money.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';

let context;
let course;

beforeEach(async () => {
  context = createTestContext();
  course = await createPublishedCourse(context, { priceCents: 1500, schedule: { weekCount: 2 } });
});

function previewFirstSession(user = course.leader) {
  return callOperation(context, user, 'previewSessionCancellation', {
    sessionId: course.sessions[0].id,
  });
}

function previewCourse(user = course.leader) {
  return callOperation(context, user, 'previewCourseCancellation', { courseId: course.id });
}

async function bookWithPass() {
  const pass = await createPass(context, { course, visits: 10, priceCents: 12000 });
  const passPurchase = await createPassPurchase(context, { pass });
  await createPaidOrder(context, { course, buyer: passPurchase.buyer, passPurchase });
}

describe('previewSessionCancellation', () => {
  test('counts a holder of two tickets once', async () => {
    await createPaidOrder(context, { course, quantity: 2 });

    expect(await previewFirstSession()).toMatchObject({ recipientCount: 1, refundCents: 3000 });
  });

  test('excludes a cancelled ticket', async () => {
    const { buyer, tickets } = await createPaidOrder(context, { course, quantity: 2 });
    await callOperation(context, buyer, 'cancelTicket', { ticketId: tickets[0].id });

    expect(await previewFirstSession()).toMatchObject({ refundCents: 1500 });
  });

  test('counts a pass ticket as a returned visit without a refund', async () => {
    await bookWithPass();

    expect(await previewFirstSession()).toMatchObject({
      holderCount: 1,
      recipientCount: 0,
      returnedVisitCount: 1,
    });
  });

  test('refuses another leader', async () => {
    const otherLeader = await createVerifiedLeader(context);

    await expect(previewFirstSession(otherLeader)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('previewCourseCancellation', () => {
  test('equals the refunds of cancelCourse for tickets and passes', async () => {
    await createPaidOrder(context, { course, sessions: course.sessions });
    await bookWithPass();

    const { refundCents } = await previewCourse();
    await callOperation(context, course.leader, 'cancelCourse', { courseId: course.id });
    await runDueJobs(context);

    expect(refundCents).toBe(15000);
    expect(sumCents(await listDocuments(context, 'refunds'), 'amountCents')).toBe(15000);
  });

  test('excludes a session that has started', async () => {
    await createPaidOrder(context, { course, sessions: course.sessions });
    context.clock.setTime(course.sessions[0].start);

    expect(await previewCourse()).toMatchObject({ sessionCount: 1, refundCents: 1500 });
  });

  test('refuses another leader', async () => {
    const otherLeader = await createVerifiedLeader(context);

    await expect(previewCourse(otherLeader)).rejects.toMatchObject({ code: 'forbidden' });
  });
});
