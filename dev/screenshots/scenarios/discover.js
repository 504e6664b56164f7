import { createLongTextCourse } from '../longText.js';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).first().click();

async function openMap({ page, t, waitForIdle }) {
  await pressButton(page, t('discover:showMap'));
  await waitForIdle();
}

async function selectMapPin({ page, t, waitForIdle }) {
  // Only one course may match, also among those that other scenarios create.
  await page.getByRole('searchbox').fill('lindy');
  await openMap({ page, t, waitForIdle });
  await page
    .getByRole('button', { name: /^Lindy.*€/ })
    .first()
    .click();
}

export default [
  { name: 'list', login: 'participant', path: '/' },
  { name: 'loading', path: '/', state: 'loading' },
  { name: 'error', path: '/', state: 'error' },
  { name: 'offline', path: '/', state: 'offline' },
  {
    name: 'filters',
    path: '/',
    steps: ({ page, t }) => pressButton(page, t('discover:filters.title')),
  },
  {
    name: 'no-match',
    path: '/',
    async steps({ page, t }) {
      await pressButton(page, t('discover:filters.title'));
      await page.getByRole('radio', { name: t('discover:filters.presets.tomorrow') }).click();
      await page.getByLabel(t('discover:filters.minPrice')).fill('900');
      await pressButton(page, t('discover:filters.apply'));
    },
  },
  {
    name: 'place',
    path: '/',
    async steps({ page, t }) {
      await page.getByRole('button', { name: t('discover:place.change', { label: '' }) }).click();
      await page.getByLabel(t('discover:place.cityLabel')).fill('Ham');
    },
  },
  {
    name: 'no-courses',
    path: '/',
    async steps({ page, t }) {
      await page.getByRole('button', { name: t('discover:place.change', { label: '' }) }).click();
      await page.getByLabel(t('discover:place.cityLabel')).fill('Bordeaux');
      await page
        .getByRole('button', { name: /^Bordeaux/ })
        .first()
        .click();
    },
  },
  { name: 'location-denied', login: 'participant', path: '/', locationPermission: 'denied' },
  { name: 'map', path: '/', steps: openMap },
  { name: 'map-selected', path: '/', steps: selectMapPin },
  {
    name: 'map-offline',
    path: '/',
    async steps(controls) {
      await openMap(controls);
      await controls.goOffline();
    },
  },
  {
    name: 'long-text',
    path: '/',
    arrange: async (server) => ({ course: await createLongTextCourse(server) }),
    steps: ({ page }) => page.getByRole('searchbox').fill('trimming'),
  },
];
