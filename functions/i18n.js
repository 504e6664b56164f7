import { createI18n } from '../src/i18n/createI18n.js';

const instances = new Map();

export function getI18n(language) {
  if (!instances.has(language)) instances.set(language, createI18n(language));
  return instances.get(language);
}
