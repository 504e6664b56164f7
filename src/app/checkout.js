export { CheckoutScreen as default } from '../features/checkout/index.js';
