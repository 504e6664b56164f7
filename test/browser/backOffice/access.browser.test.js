import { createAdmin, createUser } from '../../../dev/factories/index.js';
import { setUpBackOffice } from './setUpBackOffice.js';

const { context, getAdmin, openPage } = setUpBackOffice();

test('a non-admin is told so and gets no data', async () => {
  const user = await createUser(context);

  const page = await openPage('/orders', user);
  await page.getByRole('heading', { name: 'No access' }).waitFor();

  expect(await page.locator('nav, table').count()).toBe(0);
});

test('an open page gets no more data once the role is revoked', async () => {
  const user = await createAdmin(context);
  const page = await openPage('/audit', user);
  await page.getByText('Nothing here').waitFor();
  await context.db.doc(`users/${user.id}`).update({ roles: [] });

  await page.getByRole('link', { name: 'Orders' }).click();

  expect(await page.getByRole('alert').innerText()).toContain(
    "Your account doesn't have access to this.",
  );
});

test('a wrong password is refused', async () => {
  const page = await openPage('/', { ...getAdmin(), password: 'wrong-password' });

  expect(await page.getByRole('alert').innerText()).toContain("don't match");
});
