import { removePersonalData } from '../removePersonalData.js';

test('drops the user, request, breadcrumbs and extra data', () => {
  const event = {
    release: '1.0.0',
    user: { id: 'user-1' },
    request: { url: 'https://example.com' },
    breadcrumbs: [{ message: 'Mara Lindqvist' }],
    extra: { city: 'Berlin' },
  };

  expect(removePersonalData(event)).toEqual({ release: '1.0.0' });
});

test('masks an email address in an exception message', () => {
  const event = { exception: { values: [{ value: 'No account for mara@example.com here' }] } };

  expect(removePersonalData(event).exception.values).toEqual([
    { value: 'No account for [email] here' },
  ]);
});

test('masks a user id in an exception message', () => {
  const value = 'userId Xk3fQ9aLm2PzR7tYb1NcV5dWe8Hs lacks access leader';

  expect(removePersonalData({ exception: { values: [{ value }] } }).exception.values).toEqual([
    { value: 'userId [id] lacks access leader' },
  ]);
});
