import type { Reminder } from '@social-story/core/story/reminder-schema.ts';
import { FakeLocale } from '@social-story/test/fakes/fake-locale.ts';
import { formatReminder } from './format-reminder.ts';

test.each<[Reminder['recurrence'], string | null, RegExp]>([
  [{ kind: 'weekly', weekdays: [0, 4, 1] }, 'GB', /^Mon, Thu, Sun 18:05$/],
  [{ kind: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] }, 'US', /^Every day 6:05\sPM$/],
  [{ kind: 'once', date: '2027-02-01' }, null, /^Mon, Feb 1, 6:05\sPM$/],
])('formats %j for the region %s', (recurrence, region, expected) => {
  const locale = new FakeLocale();
  locale.region = region;

  expect(formatReminder({ recurrence, time: '18:05' }, locale)).toMatch(expected);
});
