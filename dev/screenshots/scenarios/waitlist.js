import { createLongTextCourseOptions } from '../longText.js';

async function arrangeSoldOutCourse({ context, factories, courseOptions }) {
  const course = await factories.createPublishedCourse(context, { ...courseOptions, capacity: 4 });
  const order = await factories.createPaidOrder(context, { course, quantity: 4 });
  const login = await factories.createUser(context);
  return { course, order, login, path: `/course/${course.id}` };
}

async function arrangeEntry(server) {
  const { course, order, login } = await arrangeSoldOutCourse(server);
  const input = { sessionId: course.sessions[0].id, quantity: 1 };
  await server.factories.callOperation(server.context, login, 'joinWaitlist', input);
  return { order, login, path: `/waitlist/${input.sessionId}` };
}

async function arrangeOffer(server) {
  const { order, login, path } = await arrangeEntry(server);
  const input = { ticketId: order.tickets[0].id };
  await server.factories.callOperation(server.context, order.buyer, 'cancelTicket', input);
  return { login, path };
}

export default [
  { name: 'sold-out', arrange: arrangeSoldOutCourse },
  {
    name: 'join',
    arrange: arrangeSoldOutCourse,
    steps: ({ page }) => page.getByRole('button', { name: /waitlist|Warteliste/ }).click(),
  },
  { name: 'waiting', arrange: arrangeEntry },
  { name: 'offer', arrange: arrangeOffer },
  {
    name: 'decline',
    arrange: arrangeOffer,
    steps: ({ page }) => page.getByRole('button', { name: /Decline|ablehnen/ }).click(),
  },
  {
    name: 'offer-in-tickets',
    async arrange(server) {
      const { login } = await arrangeOffer(server);
      const course = await server.factories.createPublishedCourse(server.context, {
        title: 'Sunrise vinyasa',
        categoryId: 'yoga',
      });
      await server.factories.createPaidOrder(server.context, { course, buyer: login });
      return { login, path: '/tickets' };
    },
  },
  { name: 'gone', login: 'participant', path: '/waitlist/unknown' },
  { name: 'loading', login: 'participant', path: '/waitlist/unknown', state: 'loading' },
  { name: 'error', login: 'participant', path: '/waitlist/unknown', state: 'error' },
  { name: 'offline', arrange: arrangeEntry, state: 'offline' },
  {
    name: 'long-text',
    async arrange(server) {
      const courseOptions = { ...(await createLongTextCourseOptions(server)), priceCents: 2000 };
      return arrangeOffer({ ...server, courseOptions });
    },
  },
];
