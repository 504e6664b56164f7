import { requireDocument } from '../firestore/documents.js';

/** Returns the stored PDF, which the first call renders. */
export async function loadInvoicePdf({ db }, invoice) {
  const reference = db.doc(`files/invoice_${invoice.id}`);
  const storedFile = (await reference.get()).data();
  if (storedFile) return storedFile.data;

  // Keeps pdfkit and the fonts out of the cold start.
  const { renderInvoicePdf } = await import('./pdf/renderInvoicePdf.js');
  const data = await renderInvoicePdf(invoice);
  await reference.set({ invoiceId: invoice.id, contentType: 'application/pdf', data });
  return data;
}

export async function storeInvoicePdf(context, { invoiceId }) {
  await loadInvoicePdf(context, await requireDocument(context, `invoices/${invoiceId}`));
}
