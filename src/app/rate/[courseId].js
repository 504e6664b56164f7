export { RateCourseScreen as default } from '../../features/reviews/index.js';
