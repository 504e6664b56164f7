export { EditProfileScreen as default } from '../../features/profile/index.js';
