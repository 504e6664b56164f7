import {
  callOperation,
  createDraftCourse,
  createPublishedCourse,
} from '../../../dev/factories/index.js';
import { createResponseRecorder } from '../../../test/support/createResponseRecorder.js';
import { createTestContext } from '../../../test/support/createTestContext.js';
import { getCoursePage } from '../getCoursePage.js';

const MARKUP_TITLE = '"><script>alert(1)</script>';
const ESCAPED_TITLE = '&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;';

let context;

beforeEach(() => {
  context = createTestContext();
  context.config.functionsUrl = 'https://functions.example.com';
});

async function requestPage(courseId, { method = 'GET', language = 'en' } = {}) {
  const { response, result } = createResponseRecorder();
  const acceptsLanguages = (...languages) => languages.includes(language) && language;
  await getCoursePage(context, { method, path: `/${courseId}`, acceptsLanguages }, response);
  return result;
}

async function createCancelledCourse(options) {
  const course = await createPublishedCourse(context, options);
  await callOperation(context, course.leader, 'cancelCourse', { courseId: course.id });
  return course;
}

test('shows the title, price and dates in the time zone of the venue', async () => {
  const course = await createPublishedCourse(context);

  const { statusCode, body } = await requestPage(course.id);

  expect(statusCode).toBe(200);
  expect(body).toContain('<h1>Wheel throwing for beginners</h1>');
  expect(body).toContain('€20');
  expect(body).toContain('<span>Thu 4 March</span>');
  expect(body).toContain('18:30–20:00');
});

test('links to the course in the app', async () => {
  await createPublishedCourse(context, { courseId: 'wheel' });
  expect((await requestPage('wheel')).body).toContain('href="studiolo://course/wheel"');
});

test('names the first photo as the Open Graph image', async () => {
  const course = await createPublishedCourse(context);
  await context.db.doc(`courses/${course.id}`).update({ photos: ['first', 'second'] });

  expect((await requestPage(course.id)).body).toContain(
    '<meta property="og:image" content="https://functions.example.com/getPhoto/first/large">',
  );
});

test('lists 6 dates of a longer series', async () => {
  const course = await createPublishedCourse(context, { schedule: { weekCount: 8 } });

  const { body } = await requestPage(course.id);

  expect(body.match(/<li>/g)).toHaveLength(6);
  expect(body).toContain('More dates in the app');
});

test('says when every session has started', async () => {
  const course = await createPublishedCourse(context);
  context.clock.setTime(new Date('2027-03-04T17:31:00Z'));

  expect((await requestPage(course.id)).body).toContain('This course has no upcoming dates.');
});

test.each([
  ['published', (options) => createPublishedCourse(context, options)],
  ['cancelled', createCancelledCourse],
])('escapes markup in the title of a %s course', async (status, createCourse) => {
  const course = await createCourse({ title: MARKUP_TITLE });

  const { body } = await requestPage(course.id);

  expect(body).toContain(ESCAPED_TITLE);
  expect(body).not.toContain('<script');
});

test('says that a course was cancelled', async () => {
  const course = await createCancelledCourse();

  expect(await requestPage(course.id)).toMatchObject({
    statusCode: 410,
    body: expect.stringContaining('<h1>This course was cancelled</h1>'),
  });
});

test.each(['unknown', '', '__name__', '%3Cb%3E'])('responds 404 to the id "%s"', async (id) => {
  expect(await requestPage(id)).toMatchObject({
    statusCode: 404,
    body: expect.stringContaining('<h1>This course isn&#39;t available</h1>'),
  });
});

test('responds to a draft as to an unknown id', async () => {
  const draft = await createDraftCourse(context);
  expect(await requestPage(draft.id)).toEqual(await requestPage('unknown'));
});

test('responds to a removed course as to an unknown id', async () => {
  const course = await createCancelledCourse();
  await context.db.doc(`courses/${course.id}`).update({ isRemoved: true });

  expect(await requestPage(course.id)).toEqual(await requestPage('unknown'));
});

test.each([
  ['de', 'Andere Kurse finden'],
  ['fr', 'Find other courses'],
])('answers the language %s with "%s"', async (language, expectedText) => {
  expect((await requestPage('unknown', { language })).body).toContain(expectedText);
});

test('allows only its own images and stylesheet', async () => {
  expect((await requestPage('unknown')).headers['Content-Security-Policy']).toMatch(
    /^default-src 'none'; img-src https:\/\/functions\.example\.com; style-src 'sha256-[^']+';/,
  );
});

test('rejects POST', async () => {
  expect((await requestPage('unknown', { method: 'POST' })).statusCode).toBe(405);
});

describe('on a link domain', () => {
  beforeEach(() => {
    Object.assign(context.config, {
      linkDomain: 'links.example',
      appIdentifier: 'app.studiolo',
      appleTeamId: 'A1B2C3D4E5',
      androidFingerprints: ['AB:CD'],
    });
  });

  test('names the link as the Open Graph URL', async () => {
    await createPublishedCourse(context, { courseId: 'wheel' });

    expect((await requestPage('getCoursePage/wheel')).body).toContain(
      '<meta property="og:url" content="https://links.example/getCoursePage/wheel">',
    );
  });

  test('associates the course pages with the iOS app', async () => {
    const { body } = await requestPage('.well-known/apple-app-site-association');

    expect(JSON.parse(body).applinks.details).toEqual([
      { appIDs: ['A1B2C3D4E5.app.studiolo'], components: [{ '/': '/getCoursePage/*' }] },
    ]);
  });

  test('associates the domain with the Android app', async () => {
    const { body } = await requestPage('.well-known/assetlinks.json');

    expect(JSON.parse(body)).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.studiolo',
          sha256_cert_fingerprints: ['AB:CD'],
        },
      },
    ]);
  });

  test('serves an association file as JSON', async () => {
    const { headers } = await requestPage('.well-known/apple-app-site-association');

    expect(headers['Content-Type']).toBe('application/json');
  });
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  'has no %s while its platform is not configured',
  async (fileName) => {
    expect((await requestPage(`.well-known/${fileName}`)).statusCode).toBe(404);
  },
);
