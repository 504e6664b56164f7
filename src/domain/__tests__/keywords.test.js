import fc from 'fast-check';

import { createKeywords, selectKeywords, toRequiredWords } from '../keywords.js';

test('creates the prefixes of each word, and the pairs and the triple of their stems', () => {
  expect(createKeywords(['Hot yoga', 'A1'])).toEqual([
    ...['h', 'ho', 'hot', 'y', 'yo', 'yog', 'yoga', 'a', 'a1'],
    ...['hot yog', 'a1 hot', 'a1 yog', 'a1 hot yog'],
  ]);
});

test('creates marked pairs and no triples for more than 12 stems', () => {
  const title = [...'bcdfghjklmnpq'].map((letter) => letter.repeat(3)).join(' ');

  const combinations = createKeywords([title]).filter((keyword) => keyword.includes(' '));

  expect(combinations).toHaveLength(78);
  expect(combinations[0]).toBe('bbb ccc *');
});

test.each([
  ['no word', ' - ', []],
  ['one word', 'Töpfern', ['topfern']],
  ['two words', 'pasta evening', ['eve pas', 'eve pas *']],
  ['three words', 'Yin Yoga für Anfänger', ['anf yin yog', 'anf yog *']],
  ['only stop words', 'for the', ['for']],
  ['the three longest of four words', 'hot evening yoga class', ['cla eve yog', 'cla eve *']],
  ['a short word with a digit', 'Deutsch A1', ['a1 deu', 'a1 deu *']],
  ['a word without a stem', 'evening pa', ['evening']],
  ['two words with one stem', 'pottery potter', ['pottery']],
])('selects the keywords for %s', (name, text, expectedKeywords) => {
  expect(selectKeywords(text)).toEqual(expectedKeywords);
});

test.each([
  ['Yoga in Mitte', ['mitte', 'yoga']],
  ['yoga wit', ['yoga']],
  ['yoga p', ['yoga']],
  ['DJ workshop', ['workshop', 'dj']],
  ['mit', ['mit']],
  ['Salsa 2', ['salsa', '2']],
])('%s requires the words %j', (text, expectedWords) => {
  expect(toRequiredWords(text)).toEqual(expectedWords);
});

test('a listing that matches a search has exactly one of the selected keywords', () => {
  const typedWord = fc.record({
    word: fc.oneof(
      fc.stringMatching(/^[bcdf12]{1,6}$/),
      fc.constantFrom('with', 'within', 'for', 'forest'),
    ),
    typedLength: fc.integer({ min: 1, max: 6 }),
  });
  const title = fc.array(typedWord, { minLength: 1, maxLength: 16, size: 'max' });
  const wordCount = fc.integer({ min: 1, max: 5 });

  fc.assert(
    fc.property(title, wordCount, fc.nat(4), (words, searchedWordCount, rareWordIndex) => {
      const keywords = createKeywords(words.map(({ word }) => word));
      const text = words
        .slice(0, searchedWordCount)
        .map(({ word, typedLength }) => word.slice(0, typedLength))
        .join(' ');
      const rareWords = toRequiredWords(text).slice(rareWordIndex).reverse();

      const selectedKeywords = selectKeywords(text, rareWords);

      expect(selectedKeywords.filter((keyword) => keywords.includes(keyword))).toHaveLength(1);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
