export default [
  { name: 'guest', path: '/' },
  { name: 'participant', login: 'participant', path: '/' },
  { name: 'not-found', path: '/unknown-page' },
  { name: 'leader', login: 'leader', path: '/' },
];
