export { FollowingScreen as default } from '../features/social/index.js';
