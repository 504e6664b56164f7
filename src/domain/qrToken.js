const TOKEN_PATTERN = /^([0-9a-f-]{36})\.([0-9a-f-]{36})\.([\w-]{22})$/;

export function formatQrToken({ ticketId, sessionId, signature }) {
  return `${ticketId}.${sessionId}.${signature}`;
}

/** Returns the parts of a well-formed token, or null. Only the server can check the signature. */
export function parseQrToken(text) {
  const match = TOKEN_PATTERN.exec(text.trim());
  return match && { ticketId: match[1], sessionId: match[2], signature: match[3] };
}
