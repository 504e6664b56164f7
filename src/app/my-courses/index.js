export { MyCoursesScreen as default } from '../../features/hosting/index.js';
