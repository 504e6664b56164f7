import { readPage, readQuery } from '../../firestore/documents.js';
import { runTransaction } from '../../firestore/transactions.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { getCourseBookingsPath } from '../../rooms/courseBookings.js';
import { selectDocuments } from '../selectDocuments.js';

const PAGE_SIZE = 250;
const NO_PHOTO = { photoId: null, photoPlaceholder: null };

/** A venue can be the user's home. Its city remains, with coordinates rounded to about 10 km. */
function createCityLocation({ city, lat, lng }) {
  const roundDegrees = (degrees) => Math.round(degrees * 10) / 10;
  return { venueName: '', address: city, lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

/** A course can have tens of thousands of copies, so each collection gets a job of its own. */
function enqueueUpdate(context, transaction, collectionName, { filters, changes }) {
  enqueueJob(context, transaction, 'anonymizeCourseCopies', { collectionName, filters, changes });
}

/** Updates the documents that hold the fields of `summarizeCourse`. */
function enqueueSummaryUpdates(context, transaction, courseId, changes) {
  for (const collectionName of ['tickets', 'passPurchases', 'sessionListings', 'waitlistEntries']) {
    enqueueUpdate(context, transaction, collectionName, { filters: { courseId }, changes });
  }
}

function enqueueLeaderUpdates(context, transaction, courseId) {
  enqueueUpdate(context, transaction, 'inboxEntries', {
    filters: { conversationId: courseId },
    changes: NO_PHOTO,
  });
  enqueueUpdate(context, transaction, 'notifications', {
    filters: { path: `/course/${courseId}`, type: 'new-course' },
    changes: { 'params.leaderName': context.placeholderName },
  });
  enqueueUpdate(context, transaction, 'notifications', {
    filters: { path: `/chat/${courseId}`, type: 'broadcast' },
    changes: { 'params.senderName': context.placeholderName },
  });
}

/** Deletes a draft. Any other course keeps its title and dates for its tickets and its chat. */
export function eraseCourse(context, course) {
  return runTransaction(context, (transaction) => {
    const path = `courses/${course.id}`;
    if (course.status === 'draft') {
      transaction.delete(path);
      transaction.delete(getCourseBookingsPath(course.id));
      return;
    }
    const location = course.venueType === 'own' ? createCityLocation(course) : {};
    transaction.update(path, {
      ...location,
      venue: null,
      description: '',
      photos: [],
      photoPlaceholders: {},
    });
    enqueueSummaryUpdates(context, transaction, course.id, { ...location, ...NO_PHOTO });
    enqueueLeaderUpdates(context, transaction, course.id);
  });
}

/** Deletes a room, after removing its address from the courses that took place in it. */
export async function eraseRoom(context, room) {
  const location = createCityLocation(room);
  const courses = await readQuery(
    selectDocuments(context, 'courses', { roomId: room.id }).select(),
  );
  for (const course of courses) {
    await runTransaction(context, (transaction) => {
      transaction.update(`courses/${course.id}`, location);
      enqueueSummaryUpdates(context, transaction, course.id, location);
    });
  }
  await context.db.doc(`rooms/${room.id}`).delete();
}

/** Job: applies `changes` to one page of the documents whose fields equal `filters`. */
export async function anonymizeCourseCopies(context, payload) {
  const { collectionName, filters, changes, cursor = null } = payload;
  const { documents, nextCursor } = await readPage(
    selectDocuments(context, collectionName, filters).select(),
    { cursor, pageSize: PAGE_SIZE },
  );
  const batch = context.db.batch();
  documents.forEach(({ id }) => batch.update(context.db.doc(`${collectionName}/${id}`), changes));
  await batch.commit();
  return nextCursor && { payload: { ...payload, cursor: nextCursor } };
}
