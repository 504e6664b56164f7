import { useQuery } from '@tanstack/react-query';

import { idSchema } from '../../src/domain/fields.js';
import { MAX_TICKETS_PER_ORDER } from '../../src/domain/limits.js';
import { useBackend } from './backend.js';
import { fetchDocument, fetchDocuments } from './documents.js';
import { defineList } from './lists.js';

export const MAX_USER_MATCHES = 20;
// An order has at most one ticket, refund and credit note an item, and one invoice.
const MAX_ORDER_RECORDS = MAX_TICKETS_PER_ORDER + 1;
const PENDING_REFUND_REFETCH_INTERVAL_MS = 5000;

function capitalizeWords(text) {
  return text.replace(/(^|[\s-])\p{Ll}/gu, (match) => match.toUpperCase());
}

function findUsersByNamePrefix(db, prefix) {
  const filters = [
    ['displayName', '>=', prefix],
    ['displayName', '<', `${prefix}\uf8ff`],
  ];
  return fetchDocuments(db, { collectionName: 'users', filters }, MAX_USER_MATCHES);
}

async function findUsers(db, text) {
  if (text.includes('@')) {
    return fetchDocuments(db, defineList('users', { email: text.toLowerCase() }), MAX_USER_MATCHES);
  }
  // Firestore compares case-sensitively.
  const prefixes = [...new Set([text, capitalizeWords(text)])];
  const matches = await Promise.all(prefixes.map((prefix) => findUsersByNamePrefix(db, prefix)));
  return matches.flat();
}

async function findMatches(db, text) {
  if (idSchema.safeParse(text).success) {
    const [order, user] = await Promise.all([
      fetchDocument(db, `orders/${text}`),
      fetchDocument(db, `users/${text}`),
    ]);
    if (order) return { order, users: [] };
    if (user) return { order: null, users: [user] };
  }
  return { order: null, users: await findUsers(db, text) };
}

/** `text` is an order id, or a user's id, email or name prefix. `data` is `{ order, users }`. */
export function useOrderSearch(text) {
  const { db } = useBackend();
  return useQuery({ queryKey: ['search', text], queryFn: () => findMatches(db, text) });
}

async function fetchOrderRecords(db, orderId) {
  const fetchRecords = (collectionName) =>
    fetchDocuments(db, defineList(collectionName, { orderId }), MAX_ORDER_RECORDS);
  const [order, tickets, refunds, invoices, disputes] = await Promise.all([
    fetchDocument(db, `orders/${orderId}`),
    ...['tickets', 'refunds', 'invoices', 'disputes'].map(fetchRecords),
  ]);
  return order && { order, tickets, refunds, invoices, disputes };
}

/** `data` is `{ order, tickets, refunds, invoices, disputes }`, or null without such an order. */
export function useOrderRecords(orderId) {
  const { db } = useBackend();
  return useQuery({
    queryKey: ['orderRecords', orderId],
    queryFn: () => fetchOrderRecords(db, orderId),
    refetchInterval: ({ state }) =>
      state.data?.refunds.some(({ status }) => status === 'pending')
        ? PENDING_REFUND_REFETCH_INTERVAL_MS
        : false,
  });
}

async function fetchInvoicePdf({ auth, functionsUrl }, invoiceId) {
  const url = `${functionsUrl}/getInvoicePdf/${invoiceId}`;
  const headers = { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` };
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.blob();
}

/** `data` is the PDF as a Blob. */
export function useInvoicePdf(invoiceId) {
  const backend = useBackend();
  return useQuery({
    queryKey: ['invoicePdf', invoiceId],
    queryFn: () => fetchInvoicePdf(backend, invoiceId),
    staleTime: Infinity,
  });
}
