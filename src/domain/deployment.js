export const FUNCTIONS_REGION = 'europe-west3';
export const DEFAULT_APP_IDENTIFIER = 'app.studiolo';

/** A host name has no scheme, port or path. */
export function isHostName(text) {
  return /^[a-z\d-]+(\.[a-z\d-]+)+$/i.test(text);
}
