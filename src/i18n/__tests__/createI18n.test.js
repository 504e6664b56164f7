import { createI18n } from '../createI18n.js';

function interpolateText(defaultValue, values) {
  return createI18n('en').t('example', { defaultValue, ...values });
}

test('falls back to English for an unsupported language', () => {
  expect(createI18n('fr').t('soldOut')).toBe('Sold out');
});

test('does not escape HTML characters in values', () => {
  expect(interpolateText('{{name}}', { name: "Clay & Co's" })).toBe("Clay & Co's");
});

test('formats cents with the money format', () => {
  expect(interpolateText('{{amountCents, money}}', { amountCents: 4500 })).toBe('€45.00');
});

test('formats an ISO instant in the timeZone of the values', () => {
  const values = { start: '2027-01-11T17:30:00Z', timeZone: 'Europe/Berlin' };

  expect(interpolateText('{{start, dateTime}}', values)).toBe('Mon 11 January, 18:30');
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const descriptor = Object.getOwnPropertyDescriptor(Intl, 'PluralRules');
  beforeEach(() => Reflect.deleteProperty(Intl, 'PluralRules'));
  afterEach(() => Object.defineProperty(Intl, 'PluralRules', descriptor));

  test.each([
    ['en', 1, '1 spot left'],
    ['en', 0, '0 spots left'],
    ['de', 1, 'Noch 1 Platz'],
    ['de', 3, 'Noch 3 Plätze'],
  ])('selects the %s plural form for a count of %i', (language, count, expectedText) => {
    expect(createI18n(language).t('spotsLeft', { count })).toBe(expectedText);
  });
});
