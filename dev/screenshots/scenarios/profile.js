import { LONG_NAME, UNBROKEN_TEXT } from '../longText.js';

const path = '/profile';

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function arrangeLongProfile({ context, factories }) {
  const email = `${crypto.randomUUID()}@keramikwerkstatt-hohenberg-lichtenstein.example`;
  const profile = { displayName: LONG_NAME, city: UNBROKEN_TEXT, email, roles: ['leader'] };
  return { login: await factories.createUser(context, profile) };
}

export default [
  { name: 'participant', path, login: 'participant' },
  { name: 'leader', path, login: 'leader', height: 1300 },
  { name: 'guest', path },
  { name: 'loading', path, login: 'participant', state: 'loading', hasStoredProfile: false },
  { name: 'error', path, login: 'participant', state: 'error', hasStoredProfile: false },
  { name: 'offline', path, login: 'participant', state: 'offline' },
  { name: 'long-text', path, arrange: arrangeLongProfile },
  { name: 'edit', path: '/profile/edit', login: 'leader' },
  { name: 'edit-offline', path: '/profile/edit', login: 'leader', state: 'offline' },
  { name: 'edit-long-text', path: '/profile/edit', arrange: arrangeLongProfile },
  {
    name: 'language',
    path,
    login: 'leader',
    steps: ({ page, t }) => pressButton(page, t('profile:language.title')),
  },
  {
    name: 'sign-out',
    path,
    login: 'leader',
    steps: ({ page, t }) => pressButton(page, t('profile:signOut.action')),
  },
  { name: 'credits', path: '/profile/credits' },
];
