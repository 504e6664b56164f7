export { PurchasesScreen as default } from '../../features/purchases/index.js';
