export { CourseEditorScreen as default } from '../features/courseEditor/index.js';
