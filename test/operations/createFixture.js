import * as factories from '../../dev/factories/index.js';
import { readQuery } from '../../functions/firestore/documents.js';
import { createQrToken } from '../../functions/orders/qrTokens.js';

async function createActors(context) {
  const token = { auth_time: context.clock.now().getTime() / 1000 };
  const createSeller = async () => ({
    ...(await factories.createVerifiedLeader(context, { roles: ['leader', 'provider'] })),
    token,
  });
  return {
    guest: null,
    stranger: await createSeller(),
    owner: await createSeller(),
    counterparty: await createSeller(),
    admin: { ...(await factories.createAdmin(context)), token },
  };
}

async function createSales(context, { owner: leader, counterparty: buyer }) {
  const course = await factories.createRunningCourse(context, { leader, capacity: 2 });
  await factories.createAttendee(context, { course, buyer });
  const pass = await factories.createPass(context, { course });
  const imminentCourse = await factories.createImminentCourse(context, { leader });
  const imminentOrder = await factories.createPaidOrder(context, { course: imminentCourse, buyer });
  const [imminentTicket] = imminentOrder.tickets;
  const sessions = [course.sessions[1]];
  return {
    course,
    pass,
    draft: await factories.createDraftCourse(context, { leader }),
    discountCode: await factories.createDiscountCode(context, { leader }),
    order: await factories.createPaidOrder(context, { course, sessions, buyer, quantity: 2 }),
    passPurchase: await factories.createPassPurchase(context, { pass, buyer }),
    imminentTicket,
    qrToken: createQrToken(context, {
      ticketId: imminentTicket.id,
      sessionId: imminentTicket.sessionId,
    }),
  };
}

async function createRentals(context, { owner: provider, counterparty: leader }) {
  const room = await factories.createRoom(context, { provider });
  const requestRoom = await factories.createRoom(context, {
    studio: room.studio,
    bookingMode: 'request',
  });
  const hours = { date: '2027-03-20', start: '10:00', end: '11:00' };
  return {
    room,
    roomOrder: await factories.createRoomOrder(context, { room, leader }),
    roomRequest: await factories.createRoomOrder(context, { room: requestRoom, leader }),
    roomBlock: await factories.createRoomBlock(context, { room, ...hours }),
  };
}

async function createBackOfficeWork(context, { actors, sales }) {
  const failure = { status: 'failed', userId: actors.owner.id, attemptNumber: 1 };
  await context.db.doc('refunds/failed-refund').set(failure);
  await context.db.doc('payouts/failed-payout').set(failure);
  await context.db.doc('jobs/failed-job').set({ ...failure, name: 'sendRefund', payload: {} });
  await context.db
    .doc('ledgerEntries/debit')
    .set({ sellerId: 'debtor', netCents: -55, payoutId: null, availableAt: context.clock.now() });
  const reporter = actors.counterparty;
  return {
    dispute: await factories.createDispute(context, {
      order: { id: sales.passPurchase.orderId, buyer: reporter },
    }),
    report: await factories.createReport(context, {
      reporter,
      targetType: 'course',
      target: sales.course,
    }),
  };
}

/**
 * Creates something for every operation to act on. `owner` leads the courses and provides the rooms,
 * and `counterparty` buys and rents them. `stranger` has the same roles and no part in any of it.
 */
export async function createFixture(context) {
  const actors = await createActors(context);
  const sales = await createSales(context, actors);
  const rentals = await createRentals(context, actors);
  const backOfficeWork = await createBackOfficeWork(context, { actors, sales });
  await factories.runDueJobs(context);
  const [notification] = await readQuery(
    context.db.collection('notifications').where('userId', '==', actors.owner.id),
  );
  return { actors, ...sales, ...rentals, ...backOfficeWork, notification };
}
