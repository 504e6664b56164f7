async function arrangeAccountWithoutProfile({ context }) {
  const login = {
    email: `new-${crypto.randomUUID().slice(0, 8)}@example.com`,
    password: 'password',
  };
  await context.auth.createUser(login);
  return { login };
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function submitCredentials(page, { email, password }) {
  await page.locator('input').first().fill(email);
  await page.locator('input').last().fill(password);
  await page.keyboard.press('Enter');
}

export default [
  { name: 'welcome', path: '/welcome' },
  {
    name: 'welcome-offline',
    path: '/welcome',
    state: 'offline',
    steps: ({ page }) => pressButton(page, /Apple/),
  },
  { name: 'sign-in', path: '/sign-in' },
  {
    name: 'sign-in-refused',
    path: '/sign-in',
    steps: ({ page }) => submitCredentials(page, { email: 'lena@example.com', password: 'wrong' }),
  },
  { name: 'create-account', path: '/create-account' },
  {
    name: 'create-account-invalid',
    path: '/create-account',
    steps: ({ page }) => submitCredentials(page, { email: 'lena@example', password: 'short' }),
  },
  { name: 'reset-password', path: '/reset-password?email=lena@example.com' },
  {
    name: 'reset-password-sent',
    path: '/reset-password?email=lena@example.com',
    steps: ({ page }) => pressButton(page, /link/i),
  },
  { name: 'profile-setup', path: '/profile-setup', arrange: arrangeAccountWithoutProfile },
  {
    name: 'profile-setup-offline',
    path: '/profile-setup',
    state: 'offline',
    arrange: arrangeAccountWithoutProfile,
  },
  {
    name: 'profile-setup-suggestions',
    path: '/profile-setup',
    arrange: arrangeAccountWithoutProfile,
    async steps({ page }) {
      await page.getByRole('switch').first().click();
      await page.getByLabel('Name').fill('Lena Hoffmann');
      await page.getByLabel(/^(City|Stadt)$/).fill('Ber');
    },
  },
];
