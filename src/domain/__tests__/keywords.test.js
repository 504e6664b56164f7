import { createKeywords, selectKeyword } from '../keywords.js';

test('creates the prefixes of each word and the pairs of their stems', () => {
  expect(createKeywords(['Hot yoga', 'A1'])).toEqual(
    'h,ho,hot,y,yo,yog,yoga,a,a1,hot yog'.split(','),
  );
});

test.each([
  ['no word', ' - ', null],
  ['one word', 'Töpfern', 'topfern'],
  ['two words', 'pasta evening', 'eve pas'],
  ['the two longest of three words', 'Yoga für Anfänger', 'anf yog'],
  ['a word without a stem', 'evening pa', 'evening'],
  ['two words with one stem', 'pottery potter', 'pottery'],
])('selects the keyword for %s', (name, text, expectedKeyword) => {
  expect(selectKeyword(text)).toBe(expectedKeyword);
});
