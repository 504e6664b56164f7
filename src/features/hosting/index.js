export { HostedCourseScreen } from './HostedCourseScreen.js';
export { HostingScreen } from './HostingScreen.js';
export { MyCoursesScreen } from './MyCoursesScreen.js';
