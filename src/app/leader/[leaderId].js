export { LeaderScreen as default } from '../../features/social/index.js';
