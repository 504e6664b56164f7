import { getCoursePageUrl, resolveIncomingUrl } from '../courseLinks.js';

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

test.each([
  ['links.example', 'https://links.example/getCoursePage/c-1'],
  [null, 'https://functions.example/getCoursePage/c-1'],
])('builds the URL for linkDomain %s', (linkDomain, expectedUrl) => {
  const config = { linkDomain, functionsUrl: 'https://functions.example' };

  expect(getCoursePageUrl(config, 'c-1')).toBe(expectedUrl);
});
