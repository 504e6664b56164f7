import { createI18n } from '../createI18n.js';
import { describeError } from '../describeError.js';

test('interpolates the details', () => {
  const error = { code: 'price-too-high', details: { limit: 500_000 } };

  expect(describeError(createI18n('en'), error)).toBe('The most you can charge is €5,000.');
});

test('finds a code in a feature namespace', () => {
  const i18n = createI18n('en');
  i18n.addResource('en', 'rooms', 'errors.example', 'Closed at {{start, time}}');
  const details = { start: '2027-01-11T17:30:00Z', timeZone: 'Europe/Berlin' };

  expect(describeError(i18n, { code: 'example', details })).toBe('Closed at 18:30');
});

test('selects the plural form by details.count', () => {
  const i18n = createI18n('en');
  i18n.addResource('en', 'rooms', 'errors.example_other', '{{count}} dates');

  expect(describeError(i18n, { code: 'example', details: { count: 2 } })).toBe('2 dates');
});

test.each([{ code: 'undefined-code' }, new TypeError('value is undefined'), undefined])(
  'returns the generic text for %p',
  (error) => {
    expect(describeError(createI18n('en'), error)).toBe('Something went wrong. Try again.');
  },
);
