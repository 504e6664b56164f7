import { subDays } from 'date-fns/subDays';

import { withTime } from '../../seed/withTime.js';
import { createLongTextCourse } from '../longText.js';

async function arrangeNewUser({ context, factories }) {
  return { login: await factories.createUser(context) };
}

/** Returns an `arrange` function that opens a new buyer's ticket, after `changeTicket` if given. */
function createTicketArranger({ daysAgo = 0, quantity = 1, changeTicket } = {}) {
  return async ({ context, factories }) => {
    const saleContext = withTime(context, subDays(new Date(), daysAgo));
    const course = await factories.createPublishedCourse(saleContext, {
      schedule: { weekCount: 4 },
    });
    const sessions = course.sessions.slice(0, 2);
    const order = await factories.createPaidOrder(saleContext, { course, sessions, quantity });
    const [ticket] = order.tickets;
    await changeTicket?.({ context, factories, ticket });
    return { login: order.buyer, path: `/ticket/${ticket.id}` };
  };
}

async function arrangeUnusedPass({ context, factories }) {
  const course = await factories.createPublishedCourse(context);
  const pass = await factories.createPass(context, { course });
  return { login: (await factories.createPassPurchase(context, { pass })).buyer };
}

async function arrangeLongTextTicket(server) {
  const { context, factories } = server;
  const course = await createLongTextCourse(server, { priceCents: 2000 });
  const order = await factories.createPaidOrder(context, { course, quantity: 10 });
  return { login: order.buyer, path: `/ticket/${order.tickets[0].id}` };
}

function createButtonSteps(...labelKeys) {
  return async ({ page, t }) => {
    for (const labelKey of labelKeys) {
      await page.getByRole('button', { name: t(labelKey), exact: true }).click();
    }
  };
}

const list = { login: 'participant', path: '/tickets' };
const arrangeTicket = createTicketArranger();
const checkIn = ({ context, factories, ticket }) => factories.checkInTicket(context, { ticket });
const refundTicket = ({ context, factories, ticket }) =>
  factories.refundTicketAsAdmin(context, { ticket });

export default [
  { name: 'upcoming', ...list },
  { name: 'upcoming-offline', ...list, state: 'offline' },
  { name: 'upcoming-loading', ...list, arrange: arrangeNewUser, state: 'loading' },
  { name: 'upcoming-error', ...list, state: 'error' },
  { name: 'upcoming-empty', ...list, arrange: arrangeNewUser },
  { name: 'past', ...list, path: '/tickets?tab=past' },
  { name: 'past-empty', path: '/tickets?tab=past', arrange: arrangeNewUser },
  { name: 'past-loading', ...list, path: '/tickets?tab=past', state: 'loading' },
  { name: 'past-error', ...list, path: '/tickets?tab=past', state: 'error' },
  { name: 'passes', ...list, path: '/tickets?tab=passes' },
  { name: 'passes-empty', path: '/tickets?tab=passes', arrange: arrangeNewUser },
  {
    name: 'return-pass',
    path: '/tickets?tab=passes',
    arrange: arrangeUnusedPass,
    steps: createButtonSteps('tickets:passes.return'),
  },
  { name: 'guest', path: '/tickets' },
  { name: 'ticket', arrange: createTicketArranger({ quantity: 2 }) },
  {
    name: 'ticket-next',
    ...list,
    steps: ({ page, t }) => page.getByText(t('tickets:showTickets', { count: 2 })).click(),
  },
  { name: 'ticket-checked-in', arrange: createTicketArranger({ changeTicket: checkIn }) },
  { name: 'ticket-cancelled', arrange: createTicketArranger({ changeTicket: refundTicket }) },
  { name: 'ticket-attended', arrange: createTicketArranger({ daysAgo: 5, changeTicket: checkIn }) },
  { name: 'ticket-loading', ...list, path: '/ticket/unknown', state: 'loading' },
  { name: 'ticket-error', ...list, path: '/ticket/unknown', state: 'error' },
  { name: 'ticket-offline', arrange: arrangeTicket, state: 'offline' },
  { name: 'ticket-not-found', ...list, path: '/ticket/unknown' },
  {
    name: 'calendar',
    arrange: arrangeTicket,
    steps: createButtonSteps('tickets:actions.calendar'),
  },
  { name: 'more', arrange: arrangeTicket, steps: createButtonSteps('tickets:actions.more') },
  {
    name: 'change-date',
    arrange: createTicketArranger({ quantity: 2 }),
    steps: createButtonSteps('tickets:actions.more', 'tickets:changeDate.title'),
  },
  {
    name: 'cancel',
    arrange: arrangeTicket,
    steps: createButtonSteps('tickets:actions.more', 'tickets:cancel.action'),
  },
  { name: 'ticket-long-text', arrange: arrangeLongTextTicket },
  {
    name: 'upcoming-long-text',
    arrange: async (server) => ({ ...(await arrangeLongTextTicket(server)), path: '/tickets' }),
  },
];
