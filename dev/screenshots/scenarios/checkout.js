import { QUERY_CACHE_NAME } from '../../../src/api/storage/queryPersistence.js';
import { createLongTextCourse } from '../longText.js';

const WHEEL_PATH = '/course/ceramics-1';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

function openCheckout(page) {
  return pressButton(page, /^(Book|Buchen)$/);
}

async function applyCode(page, code) {
  await pressButton(page, /discount code|Rabattcode/);
  await page.getByRole('textbox').fill(code);
  await page.keyboard.press('Enter');
}

async function arrangeBuyer({ context, factories }) {
  return { login: await factories.createUser(context) };
}

/** The first seeded date is tomorrow, so its free cancellation can have ended. The last has not. */
async function arrangeCancellableDate({ context, factories }) {
  const sessions = await factories.listSessions(context, { id: 'ceramics-1' });
  return { path: `${WHEEL_PATH}?sessionId=${sessions.at(-1).id}` };
}

async function arrangeDateWithin24Hours(server) {
  const schedule = { startsInDays: 1, startTime: '00:00' };
  const course = await server.factories.createPublishedCourse(server.context, { schedule });
  return { ...(await arrangeBuyer(server)), path: `/course/${course.id}` };
}

// Runs in the page. The essential queries include the profile, without which no screen opens.
function keepEssentialQueries(cacheName) {
  for (const key of Object.keys(localStorage).filter((name) => name.endsWith(cacheName))) {
    const cache = JSON.parse(localStorage.getItem(key));
    const { clientState } = cache;
    clientState.queries = clientState.queries.filter(({ meta }) => meta.persistence.isEssential);
    localStorage.setItem(key, JSON.stringify(cache));
  }
}

/** Returns steps that call `controlName`, then restart on Checkout with a cart but not its course. */
function createColdStartSteps(controlName) {
  return async (controls) => {
    const { page, waitForIdle } = controls;
    await openCheckout(page);
    await waitForIdle();
    await controls[controlName]();
    await page.addInitScript(keepEssentialQueries, QUERY_CACHE_NAME);
    await page.reload();
  };
}

export default [
  {
    name: 'tickets',
    login: 'participant',
    arrange: arrangeCancellableDate,
    async steps({ page }) {
      await openCheckout(page);
      await pressButton(page, /Increase|erhöhen/);
      await applyCode(page, 'clay10');
    },
  },
  {
    name: 'unknown-code',
    login: 'participant',
    path: WHEEL_PATH,
    async steps({ page }) {
      await openCheckout(page);
      await applyCode(page, 'clay');
    },
  },
  {
    name: 'series-with-billing-address',
    login: 'participant',
    path: '/course/cooking-1',
    height: 1400,
    async steps({ page }) {
      await pressButton(page, /Select all|wählen$/);
      await openCheckout(page);
      await pressButton(page, /Book and pay|Zahlungspflichtig/);
    },
  },
  {
    name: 'pass-redemption',
    login: 'participant',
    path: '/course/yoga-1',
    steps: ({ page }) => openCheckout(page),
  },
  {
    name: 'pass-purchase',
    login: 'participant',
    path: WHEEL_PATH,
    steps: ({ page }) => pressButton(page, /^Buy|kaufen$/),
  },
  {
    name: 'declined',
    path: '/course/dance-1',
    arrange: arrangeBuyer,
    async steps({ page }) {
      await openCheckout(page);
      await pressButton(page, /Book and pay|Zahlungspflichtig/);
      await page.getByRole('radio', { name: 'Declined card' }).click();
      await pressButton(page, /^Pay/);
    },
  },
  {
    name: 'confirming',
    path: '/course/dance-1',
    arrange: arrangeBuyer,
    async steps({ page }) {
      await page.route(/executeOperation/, (route) =>
        route.request().postData()?.includes('confirmOrder') ? route.abort() : route.fallback(),
      );
      await openCheckout(page);
      await pressButton(page, /Book and pay|Zahlungspflichtig/);
      await pressButton(page, /^Pay/);
    },
  },
  {
    name: 'last-spot',
    async arrange({ context, factories }) {
      const course = await factories.createPublishedCourse(context, { capacity: 2 });
      await factories.createPaidOrder(context, { course });
      return { login: await factories.createUser(context), path: `/course/${course.id}` };
    },
    steps: ({ page }) => openCheckout(page),
  },
  {
    name: 'already-booked',
    login: 'participant',
    path: WHEEL_PATH,
    async steps({ page }) {
      await pressButton(page, /Select all|wählen$/);
      await openCheckout(page);
    },
  },
  {
    name: 'offline',
    login: 'participant',
    path: WHEEL_PATH,
    async steps({ page, goOffline }) {
      await openCheckout(page);
      await goOffline();
    },
  },
  {
    name: 'not-cancellable',
    arrange: arrangeDateWithin24Hours,
    steps: ({ page }) => openCheckout(page),
  },
  {
    name: 'loading',
    login: 'participant',
    path: WHEEL_PATH,
    steps: createColdStartSteps('stallServer'),
  },
  {
    name: 'error',
    login: 'participant',
    path: WHEEL_PATH,
    steps: createColdStartSteps('failServer'),
  },
  { name: 'empty', login: 'participant', path: '/checkout' },
  {
    name: 'long-text',
    height: 1400,
    async arrange(server) {
      const course = await createLongTextCourse(server);
      return { ...(await arrangeBuyer(server)), path: `/course/${course.id}` };
    },
    async steps({ page }) {
      await openCheckout(page);
      await pressButton(page, /Increase|erhöhen/);
    },
  },
];
