import { createKeywordPlan, refineKeywordPlan } from '../keywordPlan.js';
import { createKeywords } from '../keywords.js';

/** `countsByTitle` maps each title to its number of listings. */
function createListings(countsByTitle) {
  return Object.entries(countsByTitle).flatMap(([title, count]) =>
    Array(count).fill({ keywords: createKeywords([title]) }),
  );
}

/** Returns the keywords that a search for `text` queries after it has read `batches`. */
function selectKeywordsAfter(text, batches) {
  return batches.reduce(
    (plan, batch) => refineKeywordPlan(plan, { text, listings: createListings(batch) }),
    createKeywordPlan(text),
  ).keywords;
}

test('keeps the keywords while a quarter of a batch has each word', () => {
  const batch = { 'Beginner evening class': 15, 'Beginner evening class: hop': 5 };

  expect(selectKeywordsAfter('beginner evening class hop', [batch])).toEqual([
    'beg cla eve',
    'beg eve *',
  ]);
});

test('keeps the keywords after an empty batch', () => {
  expect(selectKeywordsAfter('evening pasta', [{}])).toEqual(['eve pas', 'eve pas *']);
});

test('replaces the shortest word of the triple with a rare word', () => {
  const batch = { 'Beginner evening class': 16, 'Beginner evening class: hop': 4 };

  expect(selectKeywordsAfter('beginner evening class hop', [batch])).toEqual([
    'beg eve hop',
    'beg hop *',
  ]);
});

test('keeps a rare word when a later batch reveals another', () => {
  const batches = [{ 'Beginner evening class': 20 }, { 'Beginner evening hop': 20 }];

  expect(selectKeywordsAfter('beginner evening class hop', batches)).toEqual([
    'beg cla hop',
    'cla hop *',
  ]);
});

test('queries the prefix of a missing word that shares its stem', () => {
  const batch = { 'Evening handstand': 20 };

  expect(selectKeywordsAfter('evening handlettering', [batch])).toEqual(['handlettering']);
});

test('keeps the pair while it finds a word that shares its stem', () => {
  const batch = { 'Evening handstand': 19, 'Evening handlettering': 1 };

  expect(selectKeywordsAfter('evening handlettering', [batch])).toEqual(['eve han', 'eve han *']);
});

test('keeps the prefix while it finds the other word', () => {
  const batches = [
    { 'Evening handstand': 20 },
    { 'Morning handlettering': 16, 'Evening handlettering': 4 },
  ];

  expect(selectKeywordsAfter('evening handlettering', batches)).toEqual(['handlettering']);
});

test('adds a rare word to the triple although a rarer one has no stem', () => {
  const batch = {
    'Beginner evening class': 18,
    'Beginner evening class: hop': 1,
    'Beginner evening class: hop DJ': 1,
  };

  expect(selectKeywordsAfter('beginner evening class hop dj', [batch])).toEqual([
    'beg eve hop',
    'beg hop *',
  ]);
});
