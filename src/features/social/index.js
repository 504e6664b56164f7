export { FollowButton } from './FollowButton.js';
export { FollowingScreen } from './FollowingScreen.js';
export { LeaderScreen } from './LeaderScreen.js';
