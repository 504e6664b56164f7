import { requireDocument } from '../../firestore/documents.js';
import { updateRatings } from '../../reviews/updateRatings.js';

async function createSnapshot(context, review) {
  const { title } = await requireDocument(context, `courses/${review.courseId}`);
  return { title, text: review.text ?? '', photos: [], stars: review.stars };
}

/** The emptied document stays, so that its author cannot post the review again. */
async function removeContent(context, transaction, { id, courseId, leaderId, stars }) {
  transaction.update(`reviews/${id}`, { isRemoved: true, userName: null, stars: null, text: null });
  await updateRatings(context, transaction, {
    courseId,
    leaderId,
    previousStars: stars,
    stars: null,
  });
}

export const reviewTarget = {
  collectionName: 'reviews',
  authorField: 'userId',
  createSnapshot,
  getAppPath: (review) => `/course/${review.courseId}`,
  removeContent,
};
