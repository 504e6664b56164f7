export { CodeScreen as default } from '../../features/offers/index.js';
