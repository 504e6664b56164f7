import { shareStructure } from '../shareStructure.js';

const createTicket = (id, start) => ({ id, start: new Date(start) });

test('keeps the reference of an unchanged document with a Date', () => {
  const previous = [createTicket('a', '2027-01-11'), createTicket('b', '2027-01-12')];
  const next = [createTicket('a', '2027-01-11'), createTicket('b', '2027-01-13')];

  const shared = shareStructure(previous, next);

  expect(shared).toEqual(next);
  expect(shared[0]).toBe(previous[0]);
});

test('drops a removed element', () => {
  expect(shareStructure(['a', 'b'], ['a'])).toEqual(['a']);
});

test('replaces a Set instead of comparing it', () => {
  expect(shareStructure(new Set(['a']), new Set(['b']))).toEqual(new Set(['b']));
});
