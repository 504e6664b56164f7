export { SaveCourseButton } from './SaveCourseButton.js';
export { SavedCoursesScreen } from './SavedCoursesScreen.js';
export { ShareCourseButton } from './ShareCourseButton.js';
