export { CourseOverview } from './CourseOverview.js';
export { CourseScreen } from './CourseScreen.js';
