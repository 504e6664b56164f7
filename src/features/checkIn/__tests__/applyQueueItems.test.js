import { applyQueueItems } from '../applyQueueItems.js';

const TICKET = { id: 'ticket-1', status: 'valid', checkIn: 'none' };
const CHECK_IN = {
  id: 'admission-1',
  createdAt: new Date('2027-03-01T17:55:00Z'),
  payload: { type: 'check-in', ticketId: TICKET.id, method: 'manual' },
};
const UNDO = {
  id: 'undo-1',
  createdAt: new Date('2027-03-01T17:56:00Z'),
  payload: { type: 'undo', ticketId: TICKET.id, admissionIds: [CHECK_IN.id] },
};

test('keeps the identity of a ticket that already has the effect of an item', () => {
  const storedTickets = applyQueueItems([TICKET], [CHECK_IN]);

  expect(applyQueueItems(storedTickets, [CHECK_IN])[0]).toBe(storedTickets[0]);
});

test('does not restore an admission that another phone has undone', () => {
  const storedTickets = applyQueueItems([TICKET], [CHECK_IN, UNDO]);

  expect(applyQueueItems(storedTickets, [CHECK_IN])[0].checkIn).toBe('none');
});
