import { createI18n } from '../createI18n.js';
import { describeNotification } from '../describeNotification.js';

const PARAMS = { title: 'Raku', start: '2027-03-04T17:30:00Z', timeZone: 'Europe/Berlin' };

test.each([
  [undefined, 'A date of Raku is cancelled'],
  ['series', 'Raku is cancelled'],
])('titles a cancellation with context %s "%s"', (context, expectedTitle) => {
  const notification = { type: 'session-cancelled', params: { ...PARAMS, context } };

  expect(describeNotification(createI18n('en'), notification).title).toBe(expectedTitle);
});
