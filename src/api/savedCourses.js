import {
  collection,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { fetchDocument, fetchDocuments } from './documents.js';
import { fetchPage } from './pagedQuery.js';
import { runRequest } from './runRequest.js';

// An entry costs up to three reads: itself, its next listing and its course.
const PAGE_SIZE = 15;

export function getSavedCourseReference(db, { userId, courseId }) {
  return doc(db, 'savedCourses', `${userId}_${courseId}`);
}

export function addSavedCourse(db, { userId, courseId }) {
  const reference = getSavedCourseReference(db, { userId, courseId });
  return runRequest(() => setDoc(reference, { userId, courseId, createdAt: serverTimestamp() }));
}

export function removeSavedCourse(db, { userId, courseId }) {
  return runRequest(() => deleteDoc(getSavedCourseReference(db, { userId, courseId })));
}

async function fetchNextListing(db, courseId, now) {
  const [listing = null] = await fetchDocuments(
    query(
      collection(db, 'sessionListings'),
      where('courseId', '==', courseId),
      where('start', '>', now),
      orderBy('start'),
      limit(1),
    ),
  );
  return listing;
}

async function fetchPublicCourse(db, courseId) {
  try {
    return await fetchDocument(doc(db, 'courses', courseId));
  } catch (error) {
    if (error.code === 'forbidden') return null;
    throw error;
  }
}

function createUndatedListing(course) {
  const [photoId = null] = course.photos;
  return {
    courseId: course.id,
    title: course.title,
    categoryId: course.categoryId,
    venueName: course.venueName,
    priceCents: course.priceCents,
    photoId,
    photoPlaceholder: photoId && course.photoPlaceholders[photoId],
  };
}

async function fetchEntry(db, { id, courseId }, now) {
  const listing = await fetchNextListing(db, courseId, now);
  if (listing) return { id, courseId, status: 'scheduled', listing };
  const course = await fetchPublicCourse(db, courseId);
  if (!course || course.isRemoved) return { id, courseId, status: 'unavailable', listing: null };
  const status = course.status === 'cancelled' ? 'cancelled' : 'ended';
  return { id, courseId, status, listing: createUndatedListing(course) };
}

/**
 * Returns `{ items, nextCursor }`, newest first. An item is `{ id, courseId, status, listing }`, and
 * its status is 'scheduled', 'ended', 'cancelled' or 'unavailable'.
 */
export async function fetchSavedCoursePage(db, { userId, cursor, now = new Date() }) {
  const { items, nextCursor } = await fetchPage({
    source: query(collection(db, 'savedCourses'), where('userId', '==', userId)),
    order: [['createdAt', 'desc']],
    pageSize: PAGE_SIZE,
    cursor,
  });
  return { items: await Promise.all(items.map((item) => fetchEntry(db, item, now))), nextCursor };
}
