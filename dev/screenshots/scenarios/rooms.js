import { addDaysToDate, toLocalDate } from '../../../src/domain/dates.js';

const STATES = ['loading', 'error', 'offline'];

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function arrangeEmptyProvider({ context, factories }) {
  return { login: await factories.createVerifiedProvider(context) };
}

async function arrangeStudio({ context, factories }) {
  const studio = await factories.createStudio(context);
  return { login: studio.provider, path: `/room-editor?studioId=${studio.id}` };
}

async function advanceEditor(page, stepCount) {
  await page.getByLabel('Room name').fill('Large hall');
  await page.getByLabel('Capacity').fill('24');
  for (let step = 2; step <= stepCount + 1; step += 1) {
    await clickButton(page, 'Continue');
    await page.getByText(`Step ${step} of 4`).first().waitFor();
  }
}

function createBookingArrangement({ role, bookingMode, answer }) {
  return async ({ context, factories }) => {
    const room = await factories.createRoom(context, { bookingMode });
    const order = await factories.createRoomOrder(context, { room, schedule: { weekCount: 3 } });
    if (answer)
      await factories.callOperation(context, room.provider, answer, { orderId: order.id });
    const login = role === 'renter' ? order.buyer : room.provider;
    return { login, path: `/room-booking/${order.id}` };
  };
}

function createStateScenarios(name, fields) {
  return [
    { name, ...fields },
    ...STATES.map((state) => ({ name: `${name}-${state}`, state, ...fields })),
  ];
}

const requestDate = addDaysToDate(toLocalDate(new Date(), 'Europe/Berlin'), 3);
const calendar = { login: 'provider', path: '/room-calendar' };
const requestDay = { login: 'provider', path: `/room-calendar?date=${requestDate}` };

export default [
  ...createStateScenarios('my-rooms', { login: 'provider', path: '/my-rooms' }),
  { name: 'my-rooms-empty', path: '/my-rooms', arrange: arrangeEmptyProvider },
  { name: 'studio-editor', path: '/studio-editor', arrange: arrangeEmptyProvider },
  { name: 'editor-basics', arrange: arrangeStudio },
  { name: 'editor-amenities', arrange: arrangeStudio, steps: ({ page }) => advanceEditor(page, 1) },
  {
    name: 'editor-hours-overlap',
    arrange: arrangeStudio,
    async steps({ page }) {
      await advanceEditor(page, 2);
      for (let count = 0; count < 2; count += 1) await clickButton(page, 'Add hours on Monday');
      await clickButton(page, 'Continue');
    },
  },
  {
    name: 'editor-price',
    arrange: arrangeStudio,
    async steps({ page }) {
      await advanceEditor(page, 3);
      await page.getByLabel('Price per hour').fill('28');
    },
  },
  { name: 'editor-existing', login: 'provider', path: '/room-editor?roomId=room-1' },
  ...createStateScenarios('calendar', calendar),
  { name: 'calendar-request', ...requestDay, height: 1000 },
  {
    name: 'calendar-week',
    ...requestDay,
    height: 1200,
    steps: ({ page }) => page.getByRole('tab', { name: 'Week' }).click(),
  },
  { name: 'calendar-block', ...calendar, steps: ({ page }) => clickButton(page, 'Block hours') },
  { name: 'calendar-empty', path: '/room-calendar', arrange: arrangeEmptyProvider },
  {
    name: 'booking-request',
    arrange: createBookingArrangement({ role: 'provider', bookingMode: 'request' }),
  },
  ...createStateScenarios('booking', {
    arrange: createBookingArrangement({ role: 'renter', bookingMode: 'instant' }),
    height: 1100,
  }),
  {
    name: 'booking-declined',
    arrange: createBookingArrangement({
      role: 'renter',
      bookingMode: 'request',
      answer: 'declineRoomRequest',
    }),
  },
  {
    name: 'booking-cancel',
    arrange: createBookingArrangement({ role: 'provider', bookingMode: 'instant' }),
    steps: ({ page }) => clickButton(page, 'Cancel all 3 upcoming dates'),
  },
  ...createStateScenarios('my-bookings', { login: 'leader', path: '/my-bookings' }),
  {
    name: 'my-bookings-empty',
    path: '/my-bookings',
    arrange: async ({ context, factories }) => ({
      login: await factories.createVerifiedLeader(context),
    }),
  },
];
