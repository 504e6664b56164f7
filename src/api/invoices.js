import { useQuery } from '@tanstack/react-query';
import { collection, doc, query, where } from 'firebase/firestore';

import { OperationError } from '../domain/errors.js';
import { PLATFORM_ISSUER_ID } from '../domain/invoices.js';
import { useServices } from '../services/ServicesProvider.js';
import { fetchDocument } from './documents.js';
import { usePagedQuery } from './pagedQuery.js';
import { queryKeys } from './queryKeys.js';
import { runRequest } from './runRequest.js';
import { useSession } from './session/SessionProvider.js';
import { createPersistenceOptions } from './storage/queryPersistence.js';
import { useFirebase } from './useFirebase.js';

const PAGE_SIZE = 20;

function createFilters(kind, userId) {
  if (kind === 'issued') return [where('issuerId', '==', userId)];
  return [where('issuerId', '==', PLATFORM_ISSUER_ID), where('buyerId', '==', userId)];
}

/** `kind` is 'issued' (to the seller's customers) or 'fees' (from the platform). */
export function useInvoices(kind, { enabled }) {
  const { db } = useFirebase();
  const { userId } = useSession();
  return usePagedQuery({
    queryKey: queryKeys.invoices(kind, userId),
    createSource: () => query(collection(db, 'invoices'), ...createFilters(kind, userId)),
    order: [
      ['year', 'desc'],
      ['sequenceNumber', 'desc'],
    ],
    pageSize: PAGE_SIZE,
    enabled,
    refetchOnMount: 'always',
    ...createPersistenceOptions({ group: 'invoices' }),
  });
}

/** Returns `{ url, headers }` with a current ID token. */
export function fetchPdfSource({ firebase: { auth }, config }, invoiceId) {
  return runRequest(async () => {
    await auth.authStateReady();
    if (!auth.currentUser) throw new OperationError('unauthenticated', 'auth has no currentUser');
    return {
      url: `${config.functionsUrl}/getInvoicePdf/${invoiceId}`,
      headers: { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` },
    };
  });
}

/** `{ invoice, source }`. The source holds an ID token, so the result is never kept or persisted. */
export function useInvoicePdf(invoiceId) {
  const services = useServices();
  const { userId } = useSession();
  return useQuery({
    queryKey: queryKeys.invoices('pdf', userId, invoiceId),
    async queryFn() {
      const invoice = await fetchDocument(doc(services.firebase.db, 'invoices', invoiceId));
      if (!invoice) throw new OperationError('not-found', `invoiceId ${invoiceId} does not exist`);
      return { invoice, source: await fetchPdfSource(services, invoiceId) };
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}
