const path = '/profile';

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export default [
  { name: 'participant', path, login: 'participant' },
  { name: 'leader', path, login: 'leader', height: 1300 },
  { name: 'guest', path },
  { name: 'edit', path: '/profile/edit', login: 'leader' },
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
