import { assignColumns, createEntries, getVisibleHours } from '../calendarEntries.js';

const ROOMS = [{ id: 'hall', title: 'Large hall' }];

function createBooking(start, end) {
  const fields = { id: 'booking', roomId: 'hall', status: 'confirmed', timeZone: 'Europe/Berlin' };
  return { ...fields, start: new Date(start), end: new Date(end) };
}

test('splits a booking across midnight into one entry for each local date', () => {
  const entries = createEntries({
    bookings: [createBooking('2027-01-09T22:00Z', '2027-01-10T00:00Z')],
    blocks: [],
    rooms: ROOMS,
    dates: ['2027-01-09', '2027-01-10'],
  });

  expect(entries).toMatchObject([
    { date: '2027-01-10', start: 0, end: 60 },
    { date: '2027-01-09', start: 1380, end: 1440 },
  ]);
});

test('keeps a booking across a clock change as one entry', () => {
  const entries = createEntries({
    bookings: [createBooking('2027-03-28T00:00Z', '2027-03-28T02:00Z')],
    blocks: [],
    rooms: ROOMS,
    dates: ['2027-03-28'],
  });

  expect(entries).toMatchObject([{ start: 60, end: 240 }]);
});

test('splits the width among overlapping entries only', () => {
  const entries = [
    { start: 600, end: 720 },
    { start: 660, end: 780 },
    { start: 780, end: 840 },
  ];

  expect(assignColumns(entries)).toMatchObject([
    { columnIndex: 0, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
    { columnIndex: 0, columnCount: 1 },
  ]);
});

test('starts the timeline at the hour of the first entry', () => {
  expect(getVisibleHours([{ start: 1110, end: 1200 }])).toEqual({ startHour: 18, endHour: 21 });
});

test('does not pad the timeline beyond midnight', () => {
  expect(getVisibleHours([{ start: 1380, end: 1440 }])).toEqual({ startHour: 23, endHour: 24 });
});
