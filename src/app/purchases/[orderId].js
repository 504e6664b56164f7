export { PurchaseScreen as default } from '../../features/purchases/index.js';
