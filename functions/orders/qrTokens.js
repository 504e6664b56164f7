import { createHmac, timingSafeEqual } from 'node:crypto';

import { formatQrToken } from '../../src/domain/qrToken.js';

const SIGNATURE_BYTES = 16;

function createSignature({ qrSigningKey }, { ticketId, sessionId }) {
  const hmac = createHmac('sha256', qrSigningKey).update(`${ticketId}.${sessionId}`).digest();
  return hmac.subarray(0, SIGNATURE_BYTES).toString('base64url');
}

export function createQrToken(context, ids) {
  return formatQrToken({ ...ids, signature: createSignature(context, ids) });
}

/** `parsedToken` is a result of `parseQrToken`. */
export function hasValidSignature(context, parsedToken) {
  const expectedSignature = createSignature(context, parsedToken);
  return timingSafeEqual(Buffer.from(expectedSignature), Buffer.from(parsedToken.signature));
}
