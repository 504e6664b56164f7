export { PayoutScreen as default } from '../../../features/finance/index.js';
