export { BillingAddressFields, useBillingAddressForm } from './BillingAddressFields.js';
export { CheckoutScreen } from './CheckoutScreen.js';
export { OrderTotals } from './OrderTotals.js';
export { PaymentFooter } from './PaymentFooter.js';
export { useOpenCheckout } from './useOpenCheckout.js';
export { useOrderPayment } from './useOrderPayment.js';
