export { CourseReviews } from './CourseReviews.js';
export { RateCourseScreen } from './RateCourseScreen.js';
export { ReviewsScreen } from './ReviewsScreen.js';
