export { DataCreditsScreen as default } from '../../features/profile/index.js';
