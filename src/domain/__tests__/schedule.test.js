import { expandSchedule, scheduleSchema } from '../schedule.js';

const TUESDAYS = {
  startDate: '2027-03-23',
  endDate: '2027-11-02',
  weekdays: [2],
  startTime: '18:00',
  durationMinutes: 90,
  timeZone: 'Europe/Berlin',
};

function listStarts(schedule) {
  return expandSchedule(schedule).map(({ start }) => start.toISOString());
}

test('keeps the local start time across both clock changes', () => {
  const starts = listStarts(TUESDAYS);

  expect([...starts.slice(0, 2), ...starts.slice(-2)]).toEqual([
    '2027-03-23T17:00:00.000Z',
    '2027-03-30T16:00:00.000Z',
    '2027-10-26T16:00:00.000Z',
    '2027-11-02T17:00:00.000Z',
  ]);
});

test('expands several weekdays in date order', () => {
  expect(listStarts({ ...TUESDAYS, endDate: '2027-03-29', weekdays: [7, 1, 2] })).toEqual([
    '2027-03-23T17:00:00.000Z',
    '2027-03-28T16:00:00.000Z',
    '2027-03-29T16:00:00.000Z',
  ]);
});

test('omits skipped dates', () => {
  const schedule = { ...TUESDAYS, endDate: '2027-03-30', skippedDates: ['2027-03-23'] };

  expect(listStarts(schedule)).toEqual(['2027-03-30T16:00:00.000Z']);
});

test('rejects an endDate before the startDate at endDate', () => {
  const { error } = scheduleSchema.safeParse({ ...TUESDAYS, endDate: '2027-03-22' });

  expect(error.issues).toMatchObject([{ path: ['endDate'], message: 'end-before-start' }]);
});
