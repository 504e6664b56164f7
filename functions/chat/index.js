import { syncCourseMembership } from './syncCourseMembership.js';

export const jobs = { syncCourseMembership };
