export { RoomDetailScreen as default } from '../../features/roomSearch/index.js';
