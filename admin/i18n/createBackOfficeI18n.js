import { createI18n } from '../../src/i18n/createI18n.js';
import de from './de/index.js';
import en from './en/index.js';

export const NAMESPACE = 'backOffice';

/** The app's i18next instance, for its formats and error texts, with the back office's texts. */
export function createBackOfficeI18n(language) {
  const i18n = createI18n(language);
  i18n.addResourceBundle('en', NAMESPACE, en);
  i18n.addResourceBundle('de', NAMESPACE, de);
  return i18n;
}
