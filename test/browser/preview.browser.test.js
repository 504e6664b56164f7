import { launchBrowser, openApp } from '../support/browser.js';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

test('the browser preview opens on Discover', async () => {
  const page = await openApp(browser);

  const selectedTab = page.getByRole('tab', { selected: true }).last();

  expect(await selectedTab.innerText()).toBe('Discover');
});
