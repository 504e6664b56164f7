import { createHash } from 'node:crypto';

import { idSchema } from '../../src/domain/fields.js';
import { LANGUAGES } from '../../src/domain/profile.js';
import { readDocument, readQuery } from '../firestore/documents.js';
import { findAssociationFile } from './associationFiles.js';
import { STYLESHEET } from './pageAssets.js';
import { MAX_LISTED_DATES, renderCoursePage, renderUnavailablePage } from './renderCoursePage.js';

const STYLESHEET_HASH = createHash('sha256').update(STYLESHEET).digest('base64');

function createContentSecurityPolicy(functionsUrl) {
  return [
    "default-src 'none'",
    `img-src ${new URL(functionsUrl).origin}`,
    `style-src 'sha256-${STYLESHEET_HASH}'`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

function readUpcomingSessions({ db, clock }, courseId) {
  return readQuery(
    db
      .collection('sessions')
      .where('courseId', '==', courseId)
      .where('status', '==', 'scheduled')
      .where('start', '>', clock.now())
      .orderBy('start')
      .limit(MAX_LISTED_DATES + 1),
  );
}

async function createPage(context, { courseId, language }) {
  const isValidId = idSchema.safeParse(courseId).success;
  const course = isValidId ? await readDocument(context, `courses/${courseId}`) : null;
  if (course?.status === 'cancelled' && !course.isRemoved) {
    const body = renderUnavailablePage({
      language,
      reason: 'cancelled',
      courseTitle: course.title,
    });
    return { statusCode: 410, body };
  }
  // A draft or a removed course gets the page of an unknown id, which reveals nothing about it.
  if (course?.status !== 'published') {
    return { statusCode: 404, body: renderUnavailablePage({ language, reason: 'unknown' }) };
  }
  const sessions = await readUpcomingSessions(context, courseId);
  const { config } = context;
  return { statusCode: 200, body: renderCoursePage({ language, config, course, sessions }) };
}

/** Serves `GET …/{courseId}`, the public page behind a shared link, and its domain's association files. */
export async function getCoursePage(context, request, response) {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').status(405).end();
    return;
  }
  const associationFile = findAssociationFile(context.config, request.path);
  if (associationFile) {
    response.set('Content-Type', 'application/json').send(JSON.stringify(associationFile));
    return;
  }
  const courseId = request.path.split('/').findLast(Boolean);
  const language = request.acceptsLanguages(...LANGUAGES) || 'en';
  const { statusCode, body } = await createPage(context, { courseId, language });

  response
    .status(statusCode)
    .set('Content-Type', 'text/html; charset=utf-8')
    .set('Content-Security-Policy', createContentSecurityPolicy(context.config.functionsUrl))
    .set('X-Content-Type-Options', 'nosniff')
    .set('Referrer-Policy', 'no-referrer')
    .set('Cache-Control', 'public, max-age=60')
    .set('Vary', 'Accept-Language')
    .send(body);
}
