import { addDaysToDate, toLocalDate } from '../../../src/domain/dates.js';
import { LONG_TITLE, UNBROKEN_TEXT } from '../longText.js';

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

async function advanceEditor({ page, t }, stepCount) {
  await page.getByLabel(t('rooms:editor.title')).fill('Large hall');
  await page.getByLabel(t('rooms:editor.capacity')).fill('24');
  for (let step = 2; step <= stepCount + 1; step += 1) {
    await clickButton(page, t('common:actions.continue'));
    await page
      .getByText(t('common:step', { step, stepCount: 4 }))
      .first()
      .waitFor();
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

function arrangeLongRequest(getPath) {
  return async ({ context, factories }) => {
    const studio = await factories.createStudio(context, { name: UNBROKEN_TEXT });
    const room = await factories.createRoom(context, {
      studio,
      title: LONG_TITLE,
      capacity: 500,
      hourlyPriceCents: 99_999,
      bookingMode: 'request',
    });
    const order = await factories.createRoomOrder(context, { room, schedule: { weekCount: 3 } });
    return { login: room.provider, path: getPath(order) };
  };
}

async function arrangeLateCancellation({ context, factories }) {
  const room = await factories.createRoom(context);
  const order = await factories.createRoomOrder(context, { room, schedule: { startsInDays: 1 } });
  await factories.callOperation(context, order.buyer, 'cancelRoomBookings', {
    orderId: order.id,
    bookingIds: [order.items[0].id],
    expectedRefundCents: 0,
  });
  return { login: room.provider, path: `/room-calendar?date=${order.course.schedule.startDate}` };
}

async function arrangePartialCancellation({ context, factories }) {
  const room = await factories.createRoom(context);
  const order = await factories.createRoomOrder(context, { room, schedule: { weekCount: 3 } });
  const [{ id, paidCents }] = order.items;
  await factories.callOperation(context, room.provider, 'cancelRoomBookings', {
    orderId: order.id,
    bookingIds: [id],
    expectedRefundCents: paidCents,
  });
  return { login: room.provider, path: `/room-booking/${order.id}` };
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
  { name: 'editor-amenities', arrange: arrangeStudio, steps: (tools) => advanceEditor(tools, 1) },
  {
    name: 'editor-hours-overlap',
    arrange: arrangeStudio,
    async steps({ page, t }) {
      await advanceEditor({ page, t }, 2);
      const addHoursLabel = new RegExp(t('rooms:hours.add', { day: 'Mon\\w+' }));
      for (let count = 0; count < 2; count += 1) await clickButton(page, addHoursLabel);
      await clickButton(page, t('common:actions.continue'));
    },
  },
  {
    name: 'editor-price',
    arrange: arrangeStudio,
    async steps({ page, t }) {
      await advanceEditor({ page, t }, 3);
      await page.getByLabel(t('rooms:editor.hourlyPrice')).fill('28');
    },
  },
  { name: 'editor-existing', login: 'provider', path: '/room-editor?roomId=room-1' },
  ...['loading', 'error'].map((state) => ({
    name: `editor-${state}`,
    login: 'provider',
    path: '/room-editor?roomId=room-1',
    state,
  })),
  ...createStateScenarios('calendar', calendar),
  { name: 'calendar-late-cancellation', arrange: arrangeLateCancellation },
  { name: 'calendar-request', ...requestDay, height: 1000 },
  {
    name: 'calendar-week',
    ...requestDay,
    height: 1200,
    steps: ({ page, t }) =>
      page.getByRole('tab', { name: t('roomBookings:calendar.week') }).click(),
  },
  {
    name: 'calendar-block',
    ...calendar,
    steps: ({ page, t }) => clickButton(page, t('roomBookings:block.title')),
  },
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
    steps: ({ page, t }) => clickButton(page, t('roomBookings:detail.cancelAll')),
  },
  { name: 'booking-partly-cancelled', arrange: arrangePartialCancellation, height: 1100 },
  ...createStateScenarios('my-bookings', { login: 'leader', path: '/my-bookings' }),
  {
    name: 'my-bookings-empty',
    path: '/my-bookings',
    arrange: async ({ context, factories }) => ({
      login: await factories.createVerifiedLeader(context),
    }),
  },
  { name: 'my-rooms-long-text', arrange: arrangeLongRequest(() => '/my-rooms') },
  {
    name: 'calendar-long-text',
    arrange: arrangeLongRequest(({ course }) => `/room-calendar?date=${course.schedule.startDate}`),
  },
  { name: 'booking-long-text', arrange: arrangeLongRequest(({ id }) => `/room-booking/${id}`) },
];
