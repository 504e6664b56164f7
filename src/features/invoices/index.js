export { InvoiceScreen } from './InvoiceScreen.js';
