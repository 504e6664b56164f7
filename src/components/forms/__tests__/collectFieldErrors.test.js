import { z } from 'zod';

import { createListSchema, createTextSchema, timeSchema } from '../../../domain/fields.js';
import { collectFieldErrors, findFieldError } from '../collectFieldErrors.js';

const schema = z.object({ title: createTextSchema(5), times: createListSchema(timeSchema, 3) });

test('returns no errors for valid values', () => {
  expect(collectFieldErrors(schema, { title: 'Yoga', times: [] })).toEqual({});
});

test('returns the code and limit of an invalid field', () => {
  expect(collectFieldErrors(schema, { title: 'Ceramics', times: [] })).toEqual({
    title: { code: 'too-long', details: { field: 'title', limit: 5 } },
  });
});

test('finds the error of a list item at its list', () => {
  const fieldErrors = collectFieldErrors(schema, { title: 'Yoga', times: ['25:00'] });

  expect(findFieldError(fieldErrors, 'times').code).toBe('invalid-time');
});
