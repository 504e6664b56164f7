import { resolveIncomingUrl } from '../domain/courseLinks.js';

export function redirectSystemPath({ path }) {
  return resolveIncomingUrl(path);
}
