export { CodeScreen } from './CodeScreen.js';
export { OffersScreen } from './OffersScreen.js';
export { PassScreen } from './PassScreen.js';
