export { CourseScreen as default } from '../../features/course/index.js';
