import { filterFormSchema, getTimeRange, listDatePresets } from '../courseSearch.js';

const NOW = new Date('2027-03-01T11:00:00Z');
const FORM = { radiusKm: 10, startDate: null, endDate: null, minPriceCents: '', maxPriceCents: '' };

test('a date range covers whole local days across a daylight saving change', () => {
  const search = { startDate: '2027-03-28', endDate: '2027-03-28', timeZone: 'Europe/Berlin' };
  expect(getTimeRange(search, NOW)).toEqual({
    start: new Date('2027-03-27T23:00:00Z'),
    end: new Date('2027-03-28T22:00:00Z'),
  });
});

test('a range that includes today starts now', () => {
  const search = { startDate: '2027-03-01', endDate: null, timeZone: 'Europe/Berlin' };
  expect(getTimeRange(search, NOW).start).toEqual(NOW);
});

test.each([
  ['2027-03-01', '2027-03-06'],
  ['2027-03-07', '2027-03-07'],
])('on %s the weekend preset starts on %s', (today, startDate) => {
  expect(listDatePresets(today)).toContainEqual({
    id: 'weekend',
    startDate,
    endDate: '2027-03-07',
  });
});

test('the filter form parses a decimal comma, and an empty price as no limit', () => {
  expect(filterFormSchema.parse({ ...FORM, maxPriceCents: '19,50' })).toMatchObject({
    minPriceCents: null,
    maxPriceCents: 1950,
  });
});

test.each([
  [{ maxPriceCents: 'cheap' }, 'invalid-amount'],
  [{ minPriceCents: '30', maxPriceCents: '20' }, 'price-range-reversed'],
  [{ startDate: '2027-03-02', endDate: '2027-03-01' }, 'date-range-reversed'],
])('the filter form rejects %j with %s', (values, expectedCode) => {
  const { error } = filterFormSchema.safeParse({ ...FORM, ...values });
  expect(error.issues.map((issue) => issue.message)).toEqual([expectedCode]);
});
