import { resolveIncomingUrl } from '../courseLinks.js';

test.each([
  'https://europe-west3-studiolo.cloudfunctions.net/getCoursePage/c-1',
  'https://studiolo.example/getCoursePage/c-1/?source=chat',
  '/getCoursePage/c-1',
])('resolves %s to the course route', (url) => {
  expect(resolveIncomingUrl(url)).toBe('/course/c-1');
});

test.each(['studiolo://course/c-1', '/tickets', '/getCoursePage/../finance'])(
  'leaves %s unchanged',
  (url) => {
    expect(resolveIncomingUrl(url)).toBe(url);
  },
);
