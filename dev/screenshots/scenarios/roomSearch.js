import { AMENITY_IDS } from '../../../src/domain/rooms.js';
import { LONG_TITLE, UNBROKEN_TEXT } from '../longText.js';

const ROOM = { login: 'leader', path: '/room/room-1' };

function createDraft({ context, factories }) {
  const schedule = { startsInDays: 1, weekCount: 3 };
  return factories.createDraftCourse(context, { schedule, venueType: 'room' });
}

async function createLongTextRoom({ context, factories }) {
  return factories.createRoom(context, {
    studio: await factories.createStudio(context, { name: UNBROKEN_TEXT }),
    title: LONG_TITLE,
    amenities: AMENITY_IDS,
    capacity: 500,
    hourlyPriceCents: 99_999,
  });
}

async function arrangeCheckout(server, listedRoom) {
  const room = listedRoom ?? (await server.factories.createRoom(server.context));
  const draft = await createDraft(server);
  return { login: draft.leader, path: `/room-checkout?courseId=${draft.id}&roomId=${room.id}` };
}

/** A new capacity repeats the search after the page control `controlName` has been applied. */
function createSearchScenario(name, controlName) {
  return {
    name,
    async arrange(server) {
      const draft = await createDraft(server);
      return { login: draft.leader, path: `/course-editor?courseId=${draft.id}&step=venue` };
    },
    async steps(tools) {
      await tools.waitForIdle();
      await tools[controlName]();
      await tools.page.getByLabel(tools.t('courseEditor:price.capacity')).fill('11');
    },
  };
}

export default [
  { name: 'room', ...ROOM, height: 1400 },
  { name: 'room-loading', ...ROOM, state: 'loading' },
  { name: 'room-error', ...ROOM, state: 'error' },
  { name: 'room-unlisted', login: 'leader', path: '/room/unknown' },
  {
    name: 'room-long-text',
    height: 1400,
    arrange: async (server) => ({
      login: 'leader',
      path: `/room/${(await createLongTextRoom(server)).id}`,
    }),
  },
  createSearchScenario('search-loading', 'stallServer'),
  createSearchScenario('search-error', 'failServer'),
  ...['loading', 'error', 'offline'].map((state) => ({
    name: `checkout-${state}`,
    arrange: arrangeCheckout,
    state,
  })),
  {
    name: 'checkout-declined',
    arrange: arrangeCheckout,
    async steps({ page, t }) {
      await page.getByRole('button', { name: t('checkout:pay') }).click();
      await page.getByRole('radio', { name: 'Declined card' }).click();
      await page.getByRole('button', { name: /^Pay/ }).click();
    },
  },
  {
    name: 'checkout-long-text',
    arrange: async (server) => arrangeCheckout(server, await createLongTextRoom(server)),
  },
];
