import { createLongTextCourse } from '../longText.js';

function createSeededOrderArranger(field, value) {
  return async ({ context, users }) => {
    const { docs } = await context.db
      .collection('orders')
      .where('userId', '==', users.participant.id)
      .where(field, '==', value)
      .limit(1)
      .get();
    return { login: 'participant', path: `/purchases/${docs[0].id}` };
  };
}

async function arrangeNewUser({ context, factories }) {
  return { login: await factories.createUser(context) };
}

async function arrangeLongTextOrder(server) {
  const course = await createLongTextCourse(server);
  const options = { course, sessions: course.sessions, quantity: 10 };
  const order = await server.factories.createPaidOrder(server.context, options);
  return { login: order.buyer, path: `/purchases/${order.id}` };
}

const list = { login: 'participant', path: '/purchases' };
const unknownOrder = { login: 'participant', path: '/purchases/unknown' };
const arrangeDiscountedOrder = createSeededOrderArranger('code', 'CLAY10');

export default [
  { name: 'list', ...list },
  { name: 'list-empty', ...list, arrange: arrangeNewUser },
  { name: 'list-loading', ...list, state: 'loading' },
  { name: 'list-error', ...list, state: 'error' },
  { name: 'list-offline', ...list, state: 'offline' },
  {
    name: 'list-long-text',
    arrange: async (server) => ({ ...(await arrangeLongTextOrder(server)), path: '/purchases' }),
  },
  { name: 'detail', arrange: arrangeDiscountedOrder },
  { name: 'detail-refunded', arrange: createSeededOrderArranger('status', 'refunded') },
  { name: 'detail-loading', ...unknownOrder, state: 'loading' },
  { name: 'detail-error', ...unknownOrder, state: 'error' },
  { name: 'detail-offline', arrange: arrangeDiscountedOrder, state: 'offline' },
  { name: 'detail-not-found', ...unknownOrder },
  { name: 'detail-long-text', arrange: arrangeLongTextOrder },
];
