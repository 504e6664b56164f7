import { getFormatters } from '../../../i18n/formatters.js';
import { describeSchedule } from '../describeSchedule.js';

test('names the first and last session instead of the bounds of the rule', () => {
  const schedule = {
    startDate: '2035-03-05',
    endDate: '2035-03-22',
    weekdays: [2],
    startTime: '19:00',
  };

  expect(describeSchedule(getFormatters('en'), schedule)).toMatch(/^Tue 19:00 · 6 Mar.* – 20 Mar/);
});
