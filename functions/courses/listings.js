import { countSeatsLeft } from '../../src/domain/course.js';
import { createKeywords, getGeoCellId, MAX_LISTED_SEATS } from '../../src/domain/listings.js';
import { LANGUAGES } from '../../src/domain/profile.js';
import { readPage } from '../firestore/documents.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { getI18n } from '../i18n.js';

// Range filters skip null, so a course's first session stores the epoch.
const NO_PREVIOUS_SESSION = new Date(0);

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

function createCourseFields(course) {
  const categoryNames = LANGUAGES.map((language) =>
    getI18n(language).t(`categories.${course.categoryId}`),
  );
  return {
    ...summarizeCourse(course),
    keywords: createKeywords([course.title, course.venueName, ...categoryNames]),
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

/** Rewrites the listing of each of `sessions`, which must include all scheduled ones of `course`. */
export async function writeListings(transaction, course, sessions) {
  const leader = await transaction.get(`publicProfiles/${course.leaderId}`);
  const isListed = course.status === 'published' && leader?.isVerified;
  const courseFields = createCourseFields(course);
  let previousSessionStart = NO_PREVIOUS_SESSION;

  for (const session of [...sessions].sort((a, b) => a.start - b.start)) {
    const path = `sessionListings/${session.id}`;
    if (!isListed || session.status !== 'scheduled') {
      transaction.delete(path);
      continue;
    }
    transaction.set(path, {
      ...courseFields,
      start: session.start,
      end: session.end,
      previousSessionStart,
      seatsLeft: countListedSeats(course, session),
    });
    previousSessionStart = session.start;
  }
}

export function syncCourseListings(context, { courseId, leaderId }) {
  return runSellerTransaction(context, leaderId, async (transaction) => {
    const course = await transaction.require(`courses/${courseId}`);
    const sessions = await readScheduledSessions(context, transaction, courseId);
    await writeListings(transaction, course, sessions);
  });
}

export async function syncLeaderListings(context, { leaderId, cursor = null }) {
  const { documents: courses, nextCursor } = await readPage(
    context.db
      .collection('courses')
      .where('leaderId', '==', leaderId)
      .where('status', '==', 'published'),
    { cursor, pageSize: 20 },
  );
  for (const course of courses) {
    await syncCourseListings(context, { courseId: course.id, leaderId });
  }
  return nextCursor && { payload: { leaderId, cursor: nextCursor } };
}
