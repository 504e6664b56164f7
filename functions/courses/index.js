import { z } from 'zod';

import { courseSchema } from '../../src/domain/course.js';
import { idSchema } from '../../src/domain/fields.js';
import { cancelCourse, cancelSession, cancelSessionWaitlist } from './cancelSessions.js';
import { completeEndedSessions } from './completeEndedSessions.js';
import { deleteDraft } from './deleteDraft.js';
import { publishCourse } from './publishCourse.js';
import { refreshTickets } from './refreshTickets.js';
import { refundCoursePasses, refundSessionTickets } from './refundCancellations.js';
import { saveCourse } from './saveCourse.js';
import { syncAllListings, syncCourseListings, syncLeaderListings } from './syncListings.js';

const courseIdSchema = z.object({ courseId: idSchema });

export const operations = {
  saveCourse: { inputSchema: courseSchema, access: 'leader', handler: saveCourse },
  publishCourse: { inputSchema: courseIdSchema, access: 'leader', handler: publishCourse },
  deleteDraft: { inputSchema: courseIdSchema, access: 'leader', handler: deleteDraft },
  cancelCourse: { inputSchema: courseIdSchema, access: 'leader', handler: cancelCourse },
  cancelSession: {
    inputSchema: z.object({ sessionId: idSchema }),
    access: 'leader',
    handler: cancelSession,
  },
};

export const jobs = {
  syncCourseListings,
  syncLeaderListings,
  syncAllListings,
  refreshTickets,
  cancelSessionWaitlist,
  refundSessionTickets,
  refundCoursePasses,
};

export const scheduledTasks = { completeEndedSessions };
