export { FinanceScreen } from './FinanceScreen.js';
export { PayoutScreen } from './PayoutScreen.js';
