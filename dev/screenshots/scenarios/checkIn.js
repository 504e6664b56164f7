import { subMinutes } from 'date-fns/subMinutes';

import { LONG_NAME, LONG_TITLE, UNBROKEN_TEXT } from '../longText.js';

const QUANTITIES_BY_NAME = { 'Aylin Becker': 1, 'Jonas Neumann': 2, 'Tomás Ortega': 1 };

/** Returns an `arrange` function for `screen`. The first ticket is scanned `scanCount` times. */
function createSessionArranger(
  screen,
  { scanCount = 1, title = 'Sunrise vinyasa', quantitiesByName = QUANTITIES_BY_NAME } = {},
) {
  return async ({ context, factories }) => {
    const course = await factories.createImminentCourse(context, {
      title,
      categoryId: 'yoga',
    });
    const tickets = [];
    for (const [displayName, quantity] of Object.entries(quantitiesByName)) {
      const buyer = await factories.createUser(context, { displayName });
      const order = await factories.createPaidOrder(context, { course, buyer, quantity });
      tickets.push(...order.tickets);
    }
    for (let index = 0; index < scanCount; index += 1) {
      const admittedAt = subMinutes(new Date(), 4 * index);
      await factories.checkInTicket(context, { ticket: tickets[0], admittedAt });
    }
    return { login: course.leader, path: `/${screen}/${course.sessions[0].id}`, tickets };
  };
}

function createEmptySessionArranger(screen) {
  return async ({ context, factories }) => {
    const course = await factories.createPublishedCourse(context);
    return { login: course.leader, path: `/${screen}/${course.sessions[0].id}` };
  };
}

function createScanScenario(name, selectCode) {
  return {
    name,
    arrange: createSessionArranger('scanner'),
    async steps({ page, tickets }) {
      await page.getByLabel('Ticket code').fill(selectCode(tickets));
      // An accepted result closes on a timer, which would fire before the capture.
      await page.clock.pauseAt(Date.now() + 5000);
      await page.getByLabel('Ticket code').press('Enter');
    },
  };
}

export default [
  { name: 'attendees', arrange: createSessionArranger('attendees') },
  {
    name: 'attendees-offline',
    arrange: createSessionArranger('attendees'),
    state: 'offline',
    steps: ({ page, t }) =>
      page
        .getByRole('button', { name: t('checkIn:checkIn.label', { holderName: 'Tomás Ortega' }) })
        .click(),
  },
  {
    name: 'attendees-conflict',
    arrange: createSessionArranger('attendees', { scanCount: 2 }),
    steps: ({ page }) => page.getByRole('tab').last().click(),
  },
  { name: 'attendees-empty', arrange: createEmptySessionArranger('attendees') },
  { name: 'attendees-loading', login: 'leader', path: '/attendees/unknown', state: 'loading' },
  { name: 'attendees-error', login: 'leader', path: '/attendees/unknown', state: 'error' },
  { name: 'scanner', arrange: createSessionArranger('scanner') },
  { name: 'scanner-offline', arrange: createSessionArranger('scanner'), state: 'offline' },
  { name: 'scanner-early', arrange: createEmptySessionArranger('scanner') },
  { name: 'camera-denied', arrange: createSessionArranger('scanner'), cameraPermission: 'denied' },
  createScanScenario('scan-accepted', (tickets) => tickets[1].qrToken),
  createScanScenario('scan-repeated', (tickets) => tickets[0].qrToken),
  createScanScenario('scan-not-a-ticket', () => 'https://menu.test'),
  {
    name: 'attendees-long-text',
    arrange: createSessionArranger('attendees', {
      title: LONG_TITLE,
      quantitiesByName: { [UNBROKEN_TEXT]: 1, [LONG_NAME]: 2 },
    }),
  },
];
