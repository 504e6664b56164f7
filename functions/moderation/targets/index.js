import { courseTarget } from './courseTarget.js';
import { messageTarget } from './messageTarget.js';
import { reviewTarget } from './reviewTarget.js';
import { roomTarget } from './roomTarget.js';

/**
 * What can be reported, by targetType. Each target has:
 *
 * - `collectionName` and `authorField`
 * - `createSnapshot(context, document)`: `{ title, text, photos, stars }`, or null if the caller
 *   cannot see the document
 * - `getAppPath(document)`: the route that the author's notification opens
 * - `removeContent(context, transaction, document)`, which must set `isRemoved`
 */
export const REPORT_TARGETS = {
  course: courseTarget,
  message: messageTarget,
  review: reviewTarget,
  room: roomTarget,
};
