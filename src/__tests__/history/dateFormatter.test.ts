/** @jest-environment ./src/__tests__/support/timeZoneEnvironment.js */
import { createDateFormatter } from '@/features/history/lib/createDateFormatter';

function createFormatter(languageTag, uses24hourClock = null) {
  const todayMs = Date.parse('2027-01-08T00:00');
  return createDateFormatter({ languageTag, uses24hourClock, todayMs });
}

beforeEach(() => setTimeZone('UTC'));

it.each([
  ['en-US', null, 'Fri, Jan 8, 7:02 PM'],
  ['en-US', true, 'Fri, Jan 8, 19:02'],
  ['en-GB', null, 'Fri 8 Jan, 19:02'],
  ['en-GB', false, 'Fri 8 Jan, 7:02 pm'],
  ['de-DE', true, 'Fr., 8. Jan., 19:02'],
])('follows the locale %s with uses24hourClock %s', (languageTag, uses24hourClock, expected) => {
  const formatter = createFormatter(languageTag, uses24hourClock);

  expect(formatter.formatDayAndTime('2027-01-08T19:02:00Z')).toBe(expected);
});

it('formats the first hour of a 24-hour day as 00', () => {
  const formatter = createFormatter('en-US', true);

  expect(formatter.formatDayAndTime('2027-01-08T00:30:00Z')).toBe('Fri, Jan 8, 00:30');
});

it('uses the local day', () => {
  setTimeZone('Australia/Brisbane');

  expect(createFormatter('en-US').formatDay('2027-01-03T20:00:00Z')).toBe('Mon, Jan 4');
});

it('shows the year of a day in an earlier year', () => {
  expect(createFormatter('en-US').formatDay('2026-12-31T09:00:00Z')).toBe('Thu, Dec 31, 2026');
});

it.each([
  ['2027-01-04T00:00', 'This week'],
  ['2026-12-28T00:00', '28 Dec – 3 Jan'],
  ['2026-12-21T00:00', '21 Dec – 27 Dec 2026'],
])('formats the week from %s as "%s"', (weekStart, expected) => {
  expect(createFormatter('en-GB').formatWeek(Date.parse(weekStart))).toBe(expected);
});
