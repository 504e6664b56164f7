import { CATEGORY_IDS } from '../../domain/categories.js';
import de from '../de/index.js';
import en from '../en/index.js';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listKeys(texts) {
  return flattenTexts(texts)
    .map(([key]) => key)
    .sort();
}

// A singular may spell out its count ("one ticket") in one language only.
function listPlaceholders(texts) {
  const placeholders = flattenTexts(texts).flatMap(([key, text]) =>
    [...text.matchAll(/{{\s*([\w.]+)/g)].map(([, name]) => `${key}: ${name}`),
  );
  return [...new Set(placeholders)].filter((entry) => !entry.endsWith('_one: count')).sort();
}

test('English and German have the same namespaces', () => {
  expect(Object.keys(de)).toEqual(Object.keys(en));
});

describe.each(Object.keys(en))('the %s namespace', (namespace) => {
  test('has the same keys in English and German', () => {
    expect(listKeys(de[namespace])).toEqual(listKeys(en[namespace]));
  });

  test('has the same placeholders in English and German', () => {
    expect(listPlaceholders(de[namespace])).toEqual(listPlaceholders(en[namespace]));
  });
});

test('every category has a name', () => {
  expect(Object.keys(en.common.categories)).toEqual(CATEGORY_IDS);
});
