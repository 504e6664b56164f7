export { SavedCoursesScreen as default } from '../features/sharing/index.js';
