import { subDays } from 'date-fns/subDays';

import {
  callOperation,
  createPaidOrder,
  createPassPurchase,
  runDueJobs,
} from '../factories/index.js';
import { withTime } from './withTime.js';

/** Sells seats in some past sessions of each course. Returns the orders, oldest first. */
async function seedPastOrders(context, { courses, participants, users }) {
  const now = context.clock.now();
  const sales = Object.values(courses).flatMap((course) =>
    course.sessions
      .filter(({ end }) => end < now)
      .filter((_, index, sessions) => index % 2 === 0 || index === sessions.length - 1)
      .map((session) => ({ course, session })),
  );
  sales.sort((a, b) => a.session.start - b.session.start);

  const orders = [];
  for (const [index, { course, session }] of sales.entries()) {
    const saleContext = withTime(context, subDays(session.start, 1));
    const buyers = [participants[index % participants.length]];
    if (index >= sales.length - 3) buyers.push(users.participant);
    for (const buyer of buyers) {
      const quantity = buyer === users.participant ? 1 : (index % 3) + 2;
      orders.push(
        await createPaidOrder(saleContext, { course, sessions: [session], buyer, quantity }),
      );
    }
    await runDueJobs(saleContext);
  }
  return orders;
}

async function seedUpcomingOrders(context, { courses, passes, participants, users }) {
  const now = context.clock.now();
  function bookSession(course, sessionIndex, buyer, options) {
    const session = course.sessions.filter(({ start }) => start > now)[sessionIndex];
    return createPaidOrder(context, { course, sessions: [session], buyer, ...options });
  }
  const { participant } = users;
  const discountCode = { code: 'CLAY10', percentOff: 10 };

  const orders = [
    await bookSession(courses.wheel, 0, participant, { quantity: 2, discountCode }),
    await bookSession(courses.wheel, 0, participants[0]),
    await bookSession(courses.wheel, 0, participants[1]),
    await bookSession(courses.wheel, 0, participants[2]),
    await bookSession(courses.wheel, 1, participants[3], { quantity: 4 }),
    await bookSession(courses.wheel, 1, participants[4], { quantity: 4 }),
    await bookSession(courses.handbuild, 0, participants[5], { quantity: 2 }),
    await bookSession(courses.spoon, 0, participants[6], { quantity: 4 }),
    await bookSession(courses.pasta, 1, participant),
  ];
  const passPurchase = await createPassPurchase(context, {
    pass: passes.vinyasa,
    buyer: participant,
  });
  await bookSession(courses.vinyasa, 1, participant, { passPurchase });

  const cancelledOrder = await bookSession(courses.handbuild, 1, participant);
  await callOperation(context, participant, 'cancelTicket', {
    ticketId: cancelledOrder.items[0].id,
  });
  const soldOutSessionId = orders[4].sessionIds[0];
  for (const user of [participants[7], participant]) {
    await callOperation(context, user, 'joinWaitlist', {
      sessionId: soldOutSessionId,
      quantity: 1,
    });
  }
  return orders;
}

export async function seedOrders(context, seed) {
  return {
    pastOrders: await seedPastOrders(context, seed),
    upcomingOrders: await seedUpcomingOrders(context, seed),
  };
}
