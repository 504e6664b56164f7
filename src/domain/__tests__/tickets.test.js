import { groupUpcomingTickets, listSeats, planReminders } from '../tickets.js';

const NOW = new Date('2027-03-01T12:00:00Z');

function createTicket(id, overrides) {
  return {
    id,
    sessionId: 'thursday',
    status: 'valid',
    seatNumber: 1,
    createdAt: NOW,
    start: new Date('2027-03-04T17:00:00Z'),
    end: new Date('2027-03-04T18:30:00Z'),
    ...overrides,
  };
}

function listReminderDates(tickets, now = NOW) {
  return planReminders(tickets, now).map(({ date }) => date.toISOString());
}

test('groups the valid and the cancelled tickets of a session separately', () => {
  const tickets = [
    createTicket('a'),
    createTicket('b', { status: 'cancelled' }),
    createTicket('c'),
  ];

  const groups = groupUpcomingTickets(tickets, NOW);

  expect(groups.map((group) => group.tickets.map(({ id }) => id))).toEqual([['a', 'c'], ['b']]);
});

test('lists valid tickets before cancelled ones of the same session', () => {
  const tickets = [createTicket('a', { status: 'cancelled' }), createTicket('b')];

  expect(groupUpcomingTickets(tickets, NOW).map(({ id }) => id)).toEqual([
    'thursday_valid',
    'thursday_cancelled',
  ]);
});

test('drops a stored ticket from the upcoming ones once its session has ended', () => {
  expect(groupUpcomingTickets([createTicket('a')], new Date('2027-03-04T18:30:00Z'))).toEqual([]);
});

test('lists a ticket as a seat before the list contains it', () => {
  expect(listSeats([], createTicket('a')).map(({ id }) => id)).toEqual(['a']);
});

test('plans reminders 24 and 2 hours ahead, once for all seats of a session', () => {
  expect(listReminderDates([createTicket('a'), createTicket('b')])).toEqual([
    '2027-03-03T17:00:00.000Z',
    '2027-03-04T15:00:00.000Z',
  ]);
});

test('plans no reminder whose time has passed', () => {
  expect(listReminderDates([createTicket('a')], new Date('2027-03-04T09:00:00Z'))).toEqual([
    '2027-03-04T15:00:00.000Z',
  ]);
});

test('plans no reminder for a cancelled ticket', () => {
  expect(listReminderDates([createTicket('a', { status: 'cancelled' })])).toEqual([]);
});
