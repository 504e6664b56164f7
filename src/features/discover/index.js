export { CourseCard } from './CourseCard.js';
export { DiscoverScreen } from './DiscoverScreen.js';
