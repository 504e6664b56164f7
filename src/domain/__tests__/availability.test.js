import fc from 'fast-check';

import { findSlotConflict } from '../availability.js';

const MINUTE_MS = 60_000;
const STEP_MS = 15 * MINUTE_MS;
const SUNDAY_HOURS = [{ weekday: 7, start: '13:00', end: '18:00' }];

function createSlot(start, end) {
  return { start: new Date(start), end: new Date(end) };
}

function findConflict(slot, overrides) {
  return findSlotConflict({
    slot,
    weeklyHours: SUNDAY_HOURS,
    blockedDates: [],
    bookedSlots: [],
    timeZone: 'Europe/Berlin',
    ...overrides,
  });
}

test('accepts the first opening hour on the day of a clock change', () => {
  expect(findConflict(createSlot('2027-03-28T11:00Z', '2027-03-28T12:00Z'))).toBeNull();
});

test('rejects the hour after closing on the day of a clock change', () => {
  expect(findConflict(createSlot('2027-03-28T16:00Z', '2027-03-28T17:00Z'))).toBe('outside-hours');
});

test('rejects a slot on a blocked date', () => {
  const slot = createSlot('2027-03-28T11:00Z', '2027-03-28T12:00Z');
  expect(findConflict(slot, { blockedDates: ['2027-03-28'] })).toBe('blocked-date');
});

test('accepts a slot that starts when a booking ends', () => {
  const bookedSlots = [createSlot('2027-03-28T11:00Z', '2027-03-28T12:00Z')];
  const slot = createSlot('2027-03-28T12:00Z', '2027-03-28T13:00Z');
  expect(findConflict(slot, { bookedSlots })).toBeNull();
});

test('accepts a slot across midnight if both days are open', () => {
  const weeklyHours = [
    { weekday: 6, start: '20:00', end: '00:00' },
    { weekday: 7, start: '00:00', end: '02:00' },
  ];
  const slot = createSlot('2027-01-09T22:00Z', '2027-01-10T00:00Z');
  expect(findConflict(slot, { weeklyHours })).toBeNull();
});

describe('against a minute-by-minute reference', () => {
  const CLOCK_CHANGES = [
    ['Europe/Berlin', '2027-03-28T01:00Z'],
    ['Europe/Berlin', '2027-10-31T01:00Z'],
    ['Europe/Lisbon', '2027-03-28T01:00Z'],
    ['Atlantic/Azores', '2027-03-28T01:00Z'],
    ['Atlantic/Azores', '2027-10-31T01:00Z'],
  ];

  function findReferenceConflict({ slot, weeklyHours, blockedDates, bookedSlots, timeZone }) {
    const format = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const minutes = Array.from({ length: (slot.end - slot.start) / MINUTE_MS }, (_, index) => {
      const timeMs = slot.start.getTime() + index * MINUTE_MS;
      const [date, time] = format.format(timeMs).split(' ');
      return { timeMs, date, time, weekday: new Date(date).getUTCDay() || 7 };
    });
    const isOpen = ({ weekday, time }) =>
      weeklyHours.some(
        (range) =>
          range.weekday === weekday &&
          range.start <= time &&
          (time < range.end || range.end === '00:00'),
      );
    const isBooked = ({ timeMs }) =>
      bookedSlots.some(({ start, end }) => start <= timeMs && timeMs < end);
    if (!minutes.every(isOpen)) return 'outside-hours';
    if (minutes.some(({ date }) => blockedDates.includes(date))) return 'blocked-date';
    return minutes.some(isBooked) ? 'overlap' : null;
  }

  const formatStep = (step) => new Date(step * STEP_MS).toISOString().slice(11, 16);

  // Cuts a day into adjacent ranges, mostly at night, and closes some of them.
  const createDayArbitrary = (weekday) =>
    fc
      .uniqueArray(fc.oneof(fc.integer({ min: 1, max: 16 }), fc.integer({ min: 1, max: 95 })), {
        maxLength: 4,
      })
      .map((cuts) => [0, ...cuts.sort((a, b) => a - b), 96].map(formatStep))
      .map((times) => times.slice(1).map((end, index) => ({ weekday, start: times[index], end })))
      .chain((ranges) => fc.subarray(ranges, { minLength: ranges.length - 1 }));

  const createSlotArbitrary = (changeMs) =>
    fc
      .tuple(fc.integer({ min: -32, max: 24 }), fc.integer({ min: 4, max: 16 }))
      .map(([step, stepCount]) =>
        createSlot(changeMs + step * STEP_MS, changeMs + (step + stepCount) * STEP_MS),
      );

  test.each(CLOCK_CHANGES)('agrees around the clock change of %s at %s', (timeZone, change) => {
    const changeMs = Date.parse(change);
    const dates = [-1, 0].map((days) => new Date(changeMs + days * 86_400_000).toISOString());
    const inputArbitrary = fc.record({
      slot: createSlotArbitrary(changeMs),
      weeklyHours: fc
        .tuple(createDayArbitrary(6), createDayArbitrary(7))
        .map((days) => days.flat()),
      blockedDates: fc.oneof(fc.constant([]), fc.subarray(dates.map((date) => date.slice(0, 10)))),
      bookedSlots: fc.array(createSlotArbitrary(changeMs), { maxLength: 2 }),
      timeZone: fc.constant(timeZone),
    });

    fc.assert(
      fc.property(inputArbitrary, (input) => {
        expect(findSlotConflict(input)).toBe(findReferenceConflict(input));
      }),
      { seed: 20270328, numRuns: 400 },
    );
  });
});
