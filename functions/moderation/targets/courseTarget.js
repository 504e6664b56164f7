import { applyCourseCancellation } from '../../courses/cancelSessions.js';
import { getI18n } from '../../i18n.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';

function createSnapshot(context, { status, title, description, photos }) {
  return status === 'draft' ? null : { title, text: description, photos, stars: null };
}

/** A cancelled course stays readable to everyone, so its text and photos are taken off it. */
async function removeContent(context, transaction, course) {
  if (course.status === 'published') {
    await applyCourseCancellation(context, transaction, { courseId: course.id, reason: 'admin' });
  }
  const leader = await transaction.get(`users/${course.leaderId}`);
  transaction.update(`courses/${course.id}`, {
    isRemoved: true,
    title: getI18n(leader?.language).t('moderation:removedCourseTitle'),
    description: '',
    venueName: '',
    venue: course.venue && { ...course.venue, name: '' },
    photos: [],
    photoPlaceholders: {},
  });
  enqueueJob(context, transaction, 'refreshCourseChatHeaders', { courseId: course.id });
  enqueueJob(context, transaction, 'deleteUnusedPhotos', { photoIds: course.photos });
}

export const courseTarget = {
  collectionName: 'courses',
  authorField: 'leaderId',
  createSnapshot,
  getAppPath: (course) => `/my-courses/${course.id}`,
  removeContent,
};
