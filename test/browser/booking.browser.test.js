import { createEmulatorContext } from '../../dev/createEmulatorContext.js';
import { createPublishedCourse, createUser } from '../../dev/factories/index.js';
import { createFakeClock } from '../../dev/fakes/createFakeClock.js';
import { readDocument } from '../../functions/firestore/documents.js';
import { clearEmulators, launchBrowser, openApp, PROJECT_ID } from '../support/browser.js';

let browser;
let context;

beforeAll(async () => {
  await clearEmulators(PROJECT_ID);
  context = createEmulatorContext({ projectId: PROJECT_ID, clock: createFakeClock() });
  browser = await launchBrowser();
});

afterAll(() => Promise.all([browser.close(), context.db.terminate()]));

test('books a ticket from a Discover card in four taps', async () => {
  await createPublishedCourse(context, { title: 'Wheel throwing', priceCents: 2000 });
  const user = await createUser(context);
  const page = await openApp(browser, { user });

  await page.getByText('Wheel throwing').click();
  await page.getByRole('button', { name: 'Book', exact: true }).click();
  await page.getByRole('button', { name: 'Book and pay €20.00' }).click();
  await page.getByRole('button', { name: 'Pay €20.00 now' }).click();

  await page.waitForURL(/\/ticket\//);
  const ticketId = new URL(page.url()).pathname.split('/').pop();
  expect(await readDocument(context, `tickets/${ticketId}`)).toMatchObject({
    holderId: user.id,
    paidCents: 2000,
  });
});
