import { isDeepStrictEqual } from 'node:util';

import { countSeatsLeft } from '../../src/domain/course.js';
import { createKeywords } from '../../src/domain/keywords.js';
import { getGeoCellId, MAX_LISTED_SEATS } from '../../src/domain/listings.js';
import { LANGUAGES } from '../../src/domain/profile.js';
import { getI18n } from '../i18n.js';
import { enqueueJob } from '../jobs/enqueueJob.js';

// Range filters skip null, so a course's first session stores the epoch.
const NO_PREVIOUS_SESSION = new Date(0);

// A transaction's 10 MiB include index entries, of which a written or removed keyword has about 400 bytes.
const MAX_KEYWORDS_PER_TRANSACTION = 10_000;

export function countListedSeats(course, session) {
  return Math.min(MAX_LISTED_SEATS, countSeatsLeft(course, session));
}

/** The course fields that listings, tickets, passes and waitlist entries copy. */
export function summarizeCourse(course) {
  const [photoId = null] = course.photos;
  return {
    courseId: course.id,
    leaderId: course.leaderId,
    title: course.title,
    categoryId: course.categoryId,
    photoId,
    photoPlaceholder: photoId && course.photoPlaceholders[photoId],
    venueName: course.venueName,
    address: course.address,
    lat: course.lat,
    lng: course.lng,
    timeZone: course.timeZone,
  };
}

export function listCategoryNames(categoryId) {
  return LANGUAGES.map((language) => getI18n(language).t(`categories.${categoryId}`));
}

function createCourseFields(course) {
  return {
    ...summarizeCourse(course),
    keywords: createKeywords([
      course.title,
      course.venueName,
      ...listCategoryNames(course.categoryId),
    ]),
    geoCellId: getGeoCellId(course),
    priceCents: course.priceCents,
    ratingAvg: course.ratingAvg,
    ratingCount: course.ratingCount,
    isSeries: course.schedule.startDate !== course.schedule.endDate,
  };
}

export function readScheduledSessions({ db }, transaction, courseId) {
  return transaction.query(
    db.collection('sessions').where('courseId', '==', courseId).where('status', '==', 'scheduled'),
  );
}

function createListings(course, sessions) {
  const courseFields = createCourseFields(course);
  const scheduledSessions = sessions
    .filter(({ status }) => status === 'scheduled')
    .sort((a, b) => a.start - b.start);
  return scheduledSessions.map((session, index) => ({
    ...courseFields,
    id: session.id,
    start: session.start,
    end: session.end,
    previousSessionStart: scheduledSessions[index - 1]?.start ?? NO_PREVIOUS_SESSION,
    seatsLeft: countListedSeats(course, session),
  }));
}

/** Returns `{ id, stored, expected }` for each listing that differs, deletions first. */
function listChanges(storedListings, expectedListings) {
  const findById = (listings, id) => listings.find((listing) => listing.id === id);
  const deletions = storedListings
    .filter(({ id }) => !findById(expectedListings, id))
    .sort((a, b) => a.start - b.start)
    .map((stored) => ({ id: stored.id, stored, expected: undefined }));
  const writes = expectedListings
    .map((expected) => ({
      id: expected.id,
      stored: findById(storedListings, expected.id),
      expected,
    }))
    .filter(({ stored, expected }) => !isDeepStrictEqual(stored, expected));
  return [...deletions, ...writes];
}

/**
 * Makes the listings of `course` match `sessions`, which must include all of its scheduled ones.
 * What exceeds one transaction, the later dates of a long series, is left to a job.
 */
export async function writeListings(context, transaction, course, sessions) {
  const { id: courseId, leaderId } = course;
  const leader = await transaction.get(`publicProfiles/${leaderId}`);
  const isListed = course.status === 'published' && leader?.isVerified;
  const storedListings = await transaction.query(
    context.db.collection('sessionListings').where('courseId', '==', courseId),
  );
  const changes = listChanges(storedListings, isListed ? createListings(course, sessions) : []);

  let keywordCount = 0;
  for (const [index, { id, stored, expected }] of changes.entries()) {
    keywordCount += (stored?.keywords.length ?? 0) + (expected?.keywords.length ?? 0);
    // The first change is always written; otherwise an oversized one would repeat the job forever.
    if (index > 0 && keywordCount > MAX_KEYWORDS_PER_TRANSACTION) {
      enqueueJob(context, transaction, 'syncCourseListings', { courseId, leaderId });
      return;
    }
    if (expected) transaction.set(`sessionListings/${id}`, expected);
    else transaction.delete(`sessionListings/${id}`);
  }
}
