import en from '../../../src/i18n/en/index.js';
import { createPushPayload } from '../createPushPayload.js';

// createTestContext fails every handler test that pushes a type without a text.

test('no notification type has a text in two namespaces', () => {
  const types = Object.values(en).flatMap(({ notificationTypes = {} }) =>
    Object.keys(notificationTypes),
  );

  expect(types.filter((type, index) => types.indexOf(type) !== index)).toEqual([]);
});

test('an unknown type gets the general text', () => {
  const payload = createPushPayload({ id: 'n1', type: 'future-type', params: {}, path: '/' }, 'en');

  expect(payload.title).toBe('News from Studiolo');
});
