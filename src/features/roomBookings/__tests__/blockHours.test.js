import { createDefaultHours, moveHours } from '../blockHours.js';

describe('createDefaultHours on 4 March in Berlin', () => {
  test.each([
    ['2027-03-01T20:10Z', { date: '2027-03-04', start: '12:00', end: '13:00' }],
    ['2027-03-04T20:10Z', { date: '2027-03-04', start: '22:00', end: '23:00' }],
    ['2027-03-04T22:10Z', { date: '2027-03-05', start: '00:00', end: '01:00' }],
  ])('at %s is %o', (time, expectedHours) => {
    const options = { date: '2027-03-04', now: new Date(time), timeZone: 'Europe/Berlin' };

    expect(createDefaultHours(options)).toEqual(expectedHours);
  });
});

describe('moveHours', () => {
  test('keeps the duration', () => {
    expect(moveHours({ start: '12:00', end: '13:30' }, '17:00').end).toBe('18:30');
  });

  test('ends at midnight at the latest', () => {
    expect(moveHours({ start: '12:00', end: '15:00' }, '22:00').end).toBe('00:00');
  });

  test('gives a reversed range one hour', () => {
    expect(moveHours({ start: '12:00', end: '09:00' }, '17:00').end).toBe('18:00');
  });
});
