export { CourseOverview } from './CourseOverview.js';
export { CourseScreen } from './CourseScreen.js';
export { useOpenDirections } from './useOpenDirections.js';
