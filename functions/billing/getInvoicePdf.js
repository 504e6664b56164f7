import { readDocument } from '../firestore/documents.js';
import { loadInvoicePdf } from './invoiceFiles.js';

const INVOICE_PATH_PATTERN = /\/([a-z0-9][\w-]{0,199})$/i;

// Any origin may ask, because the credential is a bearer token and not a cookie.
const RESPONSE_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization',
  'Cache-Control': 'private, no-store',
  'X-Content-Type-Options': 'nosniff',
};

/** Returns null without a valid ID token. */
async function readCallerId({ auth }, request) {
  const [, idToken] = /^Bearer (.+)$/.exec(request.headers.authorization ?? '') ?? [];
  if (!idToken) return null;
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    if (String(error.code).startsWith('auth/')) return null;
    throw error;
  }
}

async function canReadInvoice(context, userId, invoice) {
  if (userId === invoice.issuerId || userId === invoice.buyerId) return true;
  const user = await readDocument(context, `users/${userId}`);
  return Boolean(user?.roles.includes('admin'));
}

/** Serves `GET …/{invoiceId}` to the issuer, the buyer and admins. */
export async function getInvoicePdf(context, request, response) {
  response.set(RESPONSE_HEADERS);
  if (request.method === 'OPTIONS') return response.sendStatus(204);
  if (request.method !== 'GET') return response.set({ Allow: 'GET' }).sendStatus(405);

  const userId = await readCallerId(context, request);
  if (!userId) return response.sendStatus(401);
  const [, invoiceId] = INVOICE_PATH_PATTERN.exec(request.path) ?? [];
  const invoice = invoiceId && (await readDocument(context, `invoices/${invoiceId}`));
  if (!invoice) return response.sendStatus(404);
  if (!(await canReadInvoice(context, userId, invoice))) return response.sendStatus(403);

  const pdf = await loadInvoicePdf(context, invoice);
  return response
    .set({
      'Content-Type': 'application/pdf',
      'Content-Disposition': `inline; filename="${invoice.number}.pdf"`,
    })
    .send(pdf);
}
