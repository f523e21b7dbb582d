import {
  formatAveragePace,
  formatDistance,
  formatDuration,
  formatHoursAndMinutes,
  formatPace,
  formatPercentInWindow,
  formatWindow,
} from '@/shared/format';

import fixtures from '../../../watch/fixtures/formatting.json';

it.each(fixtures.pace)('formats $paceSecPerKm s/km in $units as $expected', (fixture) => {
  expect(formatPace(fixture.paceSecPerKm, fixture.units)).toBe(fixture.expected);
});

it.each(fixtures.averagePace)('formats $distanceM m in $durationS s as $expected', (fixture) => {
  expect(formatAveragePace(fixture, fixture.units)).toBe(fixture.expected);
});

it.each(fixtures.duration)('formats $durationS s as $expected', (fixture) => {
  expect(formatDuration(fixture.durationS)).toBe(fixture.expected);
});

it.each(fixtures.distance)('formats $distanceM m as $expected', (fixture) => {
  expect(formatDistance(fixture.distanceM, fixture.units)).toBe(fixture.expected);
});

it.each(fixtures.percentInWindow)(
  'formats $secondsInWindow s of $secondsMoving s as $expected',
  (fixture) => {
    expect(formatPercentInWindow(fixture)).toBe(fixture.expected);
  }
);

it.each(fixtures.window)('formats a window as $expected', (fixture) => {
  expect(formatWindow(fixture.window, fixture.units)).toBe(fixture.expected);
});

it.each([
  [2580, '43 min'],
  [8220, '2 h 17 min'],
  [7190, '2 h'],
])('formats a total of %d s as %s', (durationS, expected) => {
  expect(formatHoursAndMinutes(durationS)).toBe(expected);
});
