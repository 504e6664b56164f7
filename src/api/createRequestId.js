const ID_ALPHABET = 'abcdefghijklmnopqrstuvwxyz0123456789';
const RANDOM_CHARACTER_COUNT = 16;

/** An id that makes a retried write idempotent: unique, not secret. Create one for each user intent. */
export function createRequestId() {
  const randomCharacters = Array.from(
    { length: RANDOM_CHARACTER_COUNT },
    () => ID_ALPHABET[Math.floor(Math.random() * ID_ALPHABET.length)],
  );
  return Date.now().toString(36) + randomCharacters.join('');
}
