/** @jest-environment ./src/__tests__/support/timeZoneEnvironment.js */
import { groupRunsByWeek, listRecentWeeks } from '@/features/history/lib/weeks';

const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Brisbane',
  'Pacific/Kiritimati',
];

/** A `start` without an offset is local time. */
function createSummary(start) {
  const totals = { distanceM: 5000, durationS: 1500, secondsInWindow: 1200, secondsMoving: 1400 };
  return { start: new Date(start).toISOString(), ...totals };
}

function groupStarts(starts, maxWeekCount = 10) {
  return groupRunsByWeek(starts.map(createSummary), maxWeekCount);
}

function listStartDays(weeks) {
  return weeks.map(({ startMs }) => new Date(startMs).toDateString());
}

it('puts a run on Monday 06:00 in Brisbane in that week, not in the previous UTC week', () => {
  setTimeZone('Australia/Brisbane');

  const [week] = groupStarts(['2027-01-03T20:00:00Z']);

  expect(new Date(week.startMs).toISOString()).toBe('2027-01-03T14:00:00.000Z');
});

it('separates 29 Mar 23:30 and 30 Mar 00:30 in Berlin, the night after the clock change', () => {
  setTimeZone('Europe/Berlin');

  const weeks = groupStarts(['2026-03-29T22:30:00Z', '2026-03-29T21:30:00Z']);

  expect(listStartDays(weeks)).toEqual(['Mon Mar 30 2026', 'Mon Mar 23 2026']);
});

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('starts a week at midnight on Monday', () => {
    const weeks = groupStarts(['2027-01-04T00:00:00', '2027-01-03T23:59:59']);

    expect(listStartDays(weeks)).toEqual(['Mon Jan 04 2027', 'Mon Dec 28 2026']);
  });

  it('puts 31 Dec 2026 and 2 Jan 2027 in one week', () => {
    const weeks = groupStarts(['2027-01-02T09:00', '2026-12-31T09:00']);

    expect(listStartDays(weeks)).toEqual(['Mon Dec 28 2026']);
  });

  it('sums the totals of a week', () => {
    const [week] = groupStarts(['2027-01-06T09:00', '2027-01-05T09:00']);

    expect(week).toMatchObject({
      distanceM: 10000,
      durationS: 3000,
      secondsInWindow: 2400,
      secondsMoving: 2800,
    });
  });

  it('stops after the last run of week number maxWeekCount', () => {
    const weeks = groupStarts(['2027-01-06T09:00', '2027-01-05T09:00', '2026-12-30T09:00'], 1);

    expect(weeks.map(({ runs }) => runs.length)).toEqual([2]);
  });

  it('lists recent weeks across clock changes, those without runs included', () => {
    const weeks = groupStarts(['2026-04-06T09:00', '2026-03-29T23:30', '2026-03-02T00:30']);

    const recentWeeks = listRecentWeeks(weeks, Date.parse('2026-04-06T00:00'), 6);

    expect(recentWeeks.map(({ runs }) => runs.length)).toEqual([1, 0, 0, 1, 0, 1]);
  });
});
