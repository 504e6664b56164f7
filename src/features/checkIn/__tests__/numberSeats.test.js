import { numberSeats } from '../numberSeats.js';

function createTicket(id, fields) {
  return {
    id,
    holderId: 'mia',
    sessionId: 's1',
    status: 'valid',
    seatNumber: 1,
    seatCount: 1,
    createdAt: new Date('2027-03-01T10:00:00Z'),
    ...fields,
  };
}

function listPositions(tickets) {
  return numberSeats(tickets).map(
    ({ id, seatNumber, seatCount }) => `${id} ${seatNumber}/${seatCount}`,
  );
}

test('counts the remaining ticket of an order as the only one', () => {
  const tickets = [
    createTicket('a', { seatCount: 2, status: 'cancelled' }),
    createTicket('b', { seatNumber: 2, seatCount: 2 }),
  ];

  expect(listPositions(tickets)).toContain('b 1/1');
});

test("numbers a holder's tickets across orders, oldest first", () => {
  const tickets = [
    createTicket('a', { createdAt: new Date('2027-03-02T10:00:00Z') }),
    createTicket('b'),
  ];

  expect(listPositions(tickets)).toEqual(['b 1/2', 'a 2/2']);
});

test('numbers each holder separately', () => {
  const tickets = [createTicket('a'), createTicket('b', { holderId: 'jonas' })];

  expect(listPositions(tickets)).toEqual(['a 1/1', 'b 1/1']);
});
