export { AttendeesScreen as default } from '../../features/checkIn/index.js';
