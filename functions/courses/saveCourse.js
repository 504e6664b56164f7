import { OperationError } from '../../src/domain/errors.js';
import { assertOwner } from '../access.js';
import { runSellerTransaction } from '../firestore/transactions.js';
import { resolveVenue } from '../geocoding/resolveVenue.js';
import { enqueueRemovedPhotoDeletion } from '../media/enqueueRemovedPhotoDeletion.js';
import { readOwnedPhotos } from '../media/readOwnedPhotos.js';
import { applyRoomRules } from './roomRules.js';
import { planSlots } from './sessions.js';
import { updatePublishedCourse } from './updatePublishedCourse.js';

// A course in a room has no location until its booking is confirmed.
const NO_LOCATION = {
  venue: null,
  venueName: '',
  address: null,
  city: null,
  lat: null,
  lng: null,
  timeZone: null,
  isLocationConfirmed: false,
  roomId: null,
};

function createCourseDefaults({ userId, clock }) {
  return {
    ...NO_LOCATION,
    leaderId: userId,
    currency: 'EUR',
    status: 'draft',
    ratingAvg: 0,
    ratingCount: 0,
    ratingSum: 0,
    createdAt: clock.now(),
    publishedAt: null,
  };
}

async function locateOwnVenue(venue) {
  const { address, city, lat, lng, timeZone, isConfirmed } = await resolveVenue(venue);
  return {
    ...NO_LOCATION,
    venue,
    venueName: venue.name,
    address,
    city,
    lat,
    lng,
    timeZone,
    isLocationConfirmed: isConfirmed,
  };
}

/** Creates a draft, or updates a draft or a published course. */
export async function saveCourse(context, { courseId, photoIds, venue, ...fields }) {
  const photoPlaceholders = await readOwnedPhotos(context, photoIds);
  const ownLocation = fields.venueType === 'own' ? await locateOwnVenue(venue) : null;

  return runSellerTransaction(context, context.userId, async (transaction) => {
    const path = `courses/${courseId}`;
    const previousCourse = await transaction.get(path);
    if (previousCourse) assertOwner(context, previousCourse, 'leaderId');
    if (previousCourse?.status === 'cancelled') {
      throw new OperationError('course-cancelled', `courseId ${courseId} is cancelled`);
    }
    const hasChangedVenueType = previousCourse?.venueType !== fields.venueType;
    const course = {
      ...(previousCourse ?? createCourseDefaults(context)),
      ...fields,
      ...(ownLocation ?? (hasChangedVenueType && NO_LOCATION)),
      id: courseId,
      photos: photoIds,
      photoPlaceholders,
      updatedAt: context.clock.now(),
    };
    planSlots(context, course, course.timeZone ?? 'UTC');
    if (previousCourse) {
      await applyRoomRules(context, transaction, { course, previousCourse });
      enqueueRemovedPhotoDeletion(context, transaction, {
        previousPhotoIds: previousCourse.photos,
        photoIds,
      });
    }

    transaction.set(path, course);
    if (course.status === 'published') {
      await updatePublishedCourse(context, transaction, { course, previousCourse });
    }
    return { courseId, isLocationConfirmed: course.isLocationConfirmed };
  });
}
