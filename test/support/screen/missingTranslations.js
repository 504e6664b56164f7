const missingKeys = new Set();

/** i18next options that record each key without a translation or a defaultValue. */
export const MISSING_KEY_OPTIONS = {
  saveMissing: true,
  saveMissingPlurals: false,
  missingKeyHandler(languages, namespace, key, fallbackValue, isUpdate, options) {
    if (options?.defaultValue === undefined) missingKeys.add(`${namespace}:${key}`);
  },
};

export function takeMissingTranslationKeys() {
  const keys = [...missingKeys];
  missingKeys.clear();
  return keys;
}
