import de from '../i18n/de/index.js';
import en from '../i18n/en/index.js';

/** Returns `[key, placeholders]` for each text. */
function listPlaceholders(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, (value.match(/{{.+?}}/g) ?? []).sort()]]
      : listPlaceholders(value, `${prefix}${name}.`),
  );
}

test('German has the keys and placeholders of English', () => {
  expect(Object.fromEntries(listPlaceholders(de))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});
