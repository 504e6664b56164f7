import { v5 as createNameBasedUuid } from 'uuid';

// Stored document ids derive from this namespace; it must never change.
const ID_NAMESPACE = '5c0f6a52-6f0b-4c55-9d0e-3a7f1b9e2d41';

/** Returns the same UUID for the same parts, so that a repeated request finds its document. */
export function deriveId(...parts) {
  return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}
