import {
  assertDateNotCancelled,
  assertUpcomingDates,
  countAffectedTickets,
} from '../scheduleChecks.js';

const NOW = new Date('2027-03-01T12:00:00Z');
const TIME_ZONE = 'Europe/Berlin';
const SCHEDULE = {
  startDate: '2027-03-02',
  endDate: '2027-03-09',
  weekdays: [2],
  startTime: '18:00',
  durationMinutes: 60,
  skippedDates: [],
};
const COURSE = {
  venueType: 'own',
  venue: { street: 'Oranienstraße 25', postcode: '10999', city: 'Berlin' },
  schedule: SCHEDULE,
  timeZone: TIME_ZONE,
};

function createSession(date, seatsTaken) {
  const [start, end] = ['17:00', '18:00'].map((time) => new Date(`${date}T${time}:00Z`));
  return { status: 'scheduled', start, end, seatsTaken };
}

function countTicketsAfter(changes) {
  const sessions = [createSession('2027-03-02', 2), createSession('2027-03-09', 3)];
  return countAffectedTickets({
    course: COURSE,
    input: { ...COURSE, ...changes },
    sessions,
    now: NOW,
  });
}

test('a new start time affects every sold ticket', () => {
  expect(countTicketsAfter({ schedule: { ...SCHEDULE, startTime: '19:00' } })).toBe(5);
});

test('a new street affects every sold ticket', () => {
  expect(countTicketsAfter({ venue: { ...COURSE.venue, street: 'Adalbertstraße 9' } })).toBe(5);
});

test('a later endDate affects no ticket', () => {
  expect(countTicketsAfter({ schedule: { ...SCHEDULE, endDate: '2027-04-06' } })).toBe(0);
});

test.each([
  ['no-upcoming-dates', { weekdays: [3], endDate: '2027-03-02' }],
  ['too-many-sessions', { endDate: '2029-03-06' }],
])('rejects a schedule with %s', (code, changes) => {
  expect(() => assertUpcomingDates({ ...SCHEDULE, ...changes }, TIME_ZONE, NOW)).toThrow(
    expect.objectContaining({ code }),
  );
});

test('rejects a single date that is cancelled', () => {
  const schedule = { ...SCHEDULE, endDate: '2027-03-02' };

  expect(() => assertDateNotCancelled(schedule, ['2027-03-02'])).toThrow(
    expect.objectContaining({ code: 'date-cancelled' }),
  );
});
