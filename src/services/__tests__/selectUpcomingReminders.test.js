import { selectUpcomingReminders } from '../selectUpcomingReminders.js';

const NOW = new Date('2030-03-01T12:00:00Z');

function createReminder(hoursAhead) {
  return { id: hoursAhead, date: new Date(NOW.getTime() + hoursAhead * 3_600_000) };
}

test('omits reminders that are not in the future', () => {
  const reminders = selectUpcomingReminders([-1, 0, 2].map(createReminder), NOW);

  expect(reminders.map(({ id }) => id)).toEqual([2]);
});

test('keeps the earliest 60 reminders', () => {
  const latestFirst = Array.from({ length: 100 }, (_, index) => createReminder(100 - index));

  const reminders = selectUpcomingReminders(latestFirst, NOW);

  expect([reminders.length, reminders[0].id, reminders.at(-1).id]).toEqual([60, 1, 60]);
});
