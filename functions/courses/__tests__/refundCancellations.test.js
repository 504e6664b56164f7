import {
  callOperation,
  createPaidOrder,
  createPublishedCourse,
  runDueJobs,
} from '../../../dev/factories/index.js';
import { createTestContext, listDocuments } from '../../../test/support/createTestContext.js';

test('refunds the other holders when the refund of the first one fails', async () => {
  const context = createTestContext();
  const course = await createPublishedCourse(context);
  await createPaidOrder(context, { course });
  await createPaidOrder(context, { course });
  const [firstTicket, secondTicket] = await listDocuments(context, 'tickets');
  await context.db.doc(`orders/${firstTicket.orderId}`).delete();

  await callOperation(context, course.leader, 'cancelSession', {
    sessionId: course.sessions[0].id,
  });
  await runDueJobs(context);

  expect(await listDocuments(context, 'orders')).toMatchObject([
    { id: secondTicket.orderId, status: 'refunded' },
  ]);
});
