const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).first().click();

async function openMap({ page, waitForIdle }) {
  await pressButton(page, 'Map');
  await waitForIdle();
}

async function selectMapPin({ page, waitForIdle }) {
  await page.getByRole('searchbox').fill('sunrise');
  await openMap({ page, waitForIdle });
  await page.getByRole('button', { name: /, €/ }).first().click();
}

export default [
  { name: 'list', login: 'participant', path: '/' },
  { name: 'loading', path: '/', state: 'loading' },
  { name: 'error', path: '/', state: 'error' },
  { name: 'offline', path: '/', state: 'offline' },
  { name: 'filters', path: '/', steps: ({ page }) => pressButton(page, 'Filters') },
  {
    name: 'no-match',
    path: '/',
    async steps({ page }) {
      await pressButton(page, 'Filters');
      await page.getByRole('radio', { name: 'Tomorrow' }).click();
      await page.getByLabel('Min price').fill('900');
      await pressButton(page, 'Show courses');
    },
  },
  {
    name: 'place',
    path: '/',
    async steps({ page }) {
      await page.getByRole('button', { name: /Change place/ }).click();
      await page.getByLabel('City or postcode').fill('Ham');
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
];
