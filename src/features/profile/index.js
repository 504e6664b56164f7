export { DataCreditsScreen } from './DataCreditsScreen.js';
export { EditProfileScreen } from './EditProfileScreen.js';
export { ProfileScreen } from './ProfileScreen.js';
