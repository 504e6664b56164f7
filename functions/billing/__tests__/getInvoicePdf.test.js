import {
  createAdmin,
  createPaidOrder,
  createPublishedCourse,
  createUser,
} from '../../../dev/factories/index.js';
import { createIdToken } from '../../../test/support/createIdToken.js';
import { createResponseRecorder } from '../../../test/support/createResponseRecorder.js';
import { createTestContext } from '../../../test/support/createTestContext.js';
import { getInvoicePdf } from '../getInvoicePdf.js';

async function requestPdf(context, { invoiceId, user, idToken, method = 'GET' }) {
  const token = user ? createIdToken(context, user) : idToken;
  const { response, result } = createResponseRecorder();
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  await getInvoicePdf(context, { method, path: `/${invoiceId}`, headers }, response);
  return result;
}

async function createInvoice() {
  const context = createTestContext();
  const course = await createPublishedCourse(context);
  const { id: invoiceId, buyer } = await createPaidOrder(context, { course });
  return { context, invoiceId, buyer, issuer: course.leader };
}

test.each(['issuer', 'buyer'])('serves the %s before the job has run', async (party) => {
  const { context, invoiceId, [party]: user } = await createInvoice();
  const { body } = await requestPdf(context, { invoiceId, user });
  expect(body.subarray(0, 5).toString()).toBe('%PDF-');
});

test('serves an admin', async () => {
  const { context, invoiceId } = await createInvoice();
  const user = await createAdmin(context);
  expect(await requestPdf(context, { invoiceId, user })).toMatchObject({
    statusCode: 200,
    headers: { 'Content-Type': 'application/pdf', 'Cache-Control': 'private, no-store' },
  });
});

test('serves the stored file instead of rendering again', async () => {
  const { context, invoiceId, buyer } = await createInvoice();
  await context.db.doc(`files/invoice_${invoiceId}`).set({ data: Buffer.from('stored') });
  const { body } = await requestPdf(context, { invoiceId, user: buyer });
  expect(body.toString()).toBe('stored');
});

test('refuses another user', async () => {
  const { context, invoiceId } = await createInvoice();
  const user = await createUser(context);
  expect(await requestPdf(context, { invoiceId, user })).toMatchObject({ statusCode: 403 });
});

test.each([undefined, 'malformed'])('refuses the ID token %s', async (idToken) => {
  const response = await requestPdf(createTestContext(), { invoiceId: 'any', idToken });
  expect(response.statusCode).toBe(401);
});

test.each(['unknown', '..', ''])('answers 404 for invoiceId "%s"', async (invoiceId) => {
  const context = createTestContext();
  const user = await createUser(context);
  expect(await requestPdf(context, { invoiceId, user })).toMatchObject({ statusCode: 404 });
});

test('allows the Authorization header in a CORS preflight', async () => {
  const response = await requestPdf(createTestContext(), { invoiceId: 'any', method: 'OPTIONS' });
  expect(response).toMatchObject({
    statusCode: 204,
    headers: { 'Access-Control-Allow-Headers': 'Authorization' },
  });
});
