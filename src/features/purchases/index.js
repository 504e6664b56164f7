export { PurchaseScreen } from './PurchaseScreen.js';
export { PurchasesScreen } from './PurchasesScreen.js';
