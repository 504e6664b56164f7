export { PassScreen as default } from '../../features/offers/index.js';
