export { RoomCheckoutScreen as default } from '../features/roomSearch/index.js';
