import { getCoursePage } from './getCoursePage.js';

export const httpHandlers = { getCoursePage };
