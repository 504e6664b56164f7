export { SaveCourseButton } from './SaveCourseButton.js';
export { ShareCourseButton } from './ShareCourseButton.js';
