export { InvoiceScreen as default } from '../../features/invoices/index.js';
