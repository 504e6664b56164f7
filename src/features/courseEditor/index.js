export { CourseEditorScreen } from './CourseEditorScreen.js';
