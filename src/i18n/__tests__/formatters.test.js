import { getFormatters } from '../formatters.js';

const BERLIN = 'Europe/Berlin';
const START = new Date('2027-01-11T17:30:00Z');
const english = getFormatters('en');
const german = getFormatters('de');

test.each([
  ['formatMoney', 4500, '€45.00', '45,00\u00a0€'],
  ['formatMoney', -900, '−€9.00', '−9,00\u00a0€'],
  ['formatMoney', -0, '€0.00', '0,00\u00a0€'],
  ['formatPrice', 4500, '€45', '45\u00a0€'],
  ['formatPrice', 4550, '€45.50', '45,50\u00a0€'],
  ['formatMoneyInput', 123450, '1234.50', '1234,50'],
  ['formatRating', 4, '4.0', '4,0'],
  ['formatDistance', 0.01, '0.1 km', '0,1 km'],
  ['formatDistance', 12.4, '12 km', '12 km'],
  ['formatDuration', 45, '45 min', '45 Min.'],
  ['formatDuration', 120, '2 h', '2 Std.'],
  ['formatDuration', 150, '2 h 30 min', '2 Std. 30 Min.'],
  ['formatDate', '2027-01-11', 'Mon 11 January', 'Mo, 11.\u00a0Januar'],
  ['formatShortDayMonth', '2027-03-12', '12 Mar', '12.\u00a0März'],
  ['formatFullDate', '2027-03-12', '12 March 2027', '12.\u00a0März 2027'],
  ['formatMonthYear', '2027-01', 'January 2027', 'Januar 2027'],
  ['formatIsoWeekday', 7, 'Sunday', 'Sonntag'],
])('%s(%p) is %p in English and %p in German', (name, value, expectedEnglish, expectedGerman) => {
  expect([english[name](value), german[name](value)]).toEqual([expectedEnglish, expectedGerman]);
});

test('formats an instant in the given time zone', () => {
  expect(english.formatTime(START, 'Europe/Helsinki')).toBe('19:30');
});

test('formats midnight as 00:00', () => {
  expect(english.formatTime('2027-01-11T23:00:00Z', BERLIN)).toBe('00:00');
});

test('keeps a calendar date in a time zone west of UTC', () => {
  expect(english.formatFullDate('2027-01-11', 'America/Martinique')).toBe('11 January 2027');
});

test.each([
  ['2027-01-10T22:59:00Z', 'Tomorrow'],
  ['2027-01-10T23:00:00Z', 'Today'],
  ['2027-01-12T08:00:00Z', 'Yesterday'],
  ['2027-01-09T08:00:00Z', 'Mon 11 Jan'],
])('at %s, the relative day of 11 January in Berlin is %p', (now, expectedText) => {
  expect(english.formatRelativeDay(START, BERLIN, new Date(now))).toBe(expectedText);
});

test.each([
  ['2027-01-11T08:00:00Z', 'today, 18:30'],
  ['2027-01-05T08:00:00Z', 'Monday, 18:30'],
  ['2027-01-04T08:00:00Z', 'Mon 11 Jan, 18:30'],
])('at %s, a deadline on 11 January reads %p', (now, expectedText) => {
  expect(english.formatDeadline(START, BERLIN, new Date(now))).toBe(expectedText);
});
