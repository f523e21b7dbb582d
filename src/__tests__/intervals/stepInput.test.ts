import { formatStepDistance, parseStepDistance } from '@/features/intervals/lib/stepDistance';
import { parseStepDuration } from '@/features/intervals/lib/stepDuration';
import {
  createStepForm,
  parseStepForm,
  validateBpm,
  validateDistance,
  validateDuration,
} from '@/features/intervals/lib/stepForm';

describe('parseStepDuration', () => {
  it.each([
    ['4', 240],
    [' 4:30 ', 270],
    ['4:30 min', 270],
    [':45', 45],
    ['90:00', 5400],
    ['1:05:00', 3900],
    ['1,5', 90],
    ['1.5 min', 90],
    ['90s', 90],
    ['90 Seconds', 90],
    ['4m30', 270],
    ['4 min 30 sec', 270],
    ['4’30”', 270],
    ['1h30', 5400],
    ['1 hour 5 minutes', 3900],
    ['４：３０', 270],
  ])('reads "%s" as %d s', (text, expected) => {
    expect(parseStepDuration(text)).toBe(expected);
  });

  it.each(['', 'abc', '4:75', '4:5', '4:', '4 30', '4.30', '1,45 min', '-4', '1e3', '400 km'])(
    'rejects "%s"',
    (text) => {
      expect(parseStepDuration(text)).toBeNull();
    }
  );
});

describe('parseStepDistance', () => {
  it.each([
    ['400', 'km', '400 m'],
    ['400', 'mi', '400 m'],
    [' 400M ', 'km', '400 m'],
    ['800 metres', 'km', '800 m'],
    ['2', 'km', '2 km'],
    ['2', 'mi', '2 mi'],
    ['0,4 km', 'mi', '400 m'],
    ['5k', 'mi', '5 km'],
    ['1,200 m', 'km', '1200 m'],
    ['1 000', 'km', '1 km'],
    ['2,500 km', 'km', '2.5 km'],
    ['.25 mi', 'km', '0.25 mi'],
    ['1/4 mile', 'km', '0.25 mi'],
    ['½ mile', 'km', '0.5 mi'],
    ['４００ｍ', 'km', '400 m'],
  ])('reads "%s" with units %s as %s', (text, units, expected) => {
    expect(formatStepDistance(parseStepDistance(text, units))).toBe(expected);
  });

  it.each(['', 'm', 'far', '-400', '4:00', '1/0 mi', '5 min', '1½ mi'])('rejects "%s"', (text) => {
    expect(parseStepDistance(text, 'km')).toBeNull();
  });
});

describe('limits', () => {
  it.each(['4 s', '7 h'])('names the range for a duration of %s', (text) => {
    expect(validateDuration(text).error).toBe('Enter 5 s to 6 h.');
  });

  it.each(['5 m', '101 km'])('names the range for a distance of %s', (text) => {
    expect(validateDistance(text, 'km').error).toBe('Enter 10 m to 100 km.');
  });

  it('names the range for a heart rate', () => {
    expect(validateBpm('300').error).toBe('Enter a whole number from 40 to 220.');
  });
});

it.each([
  { type: 'time', durationS: 3725 },
  { type: 'distance', distanceM: 21_097 },
  { type: 'distance', distanceM: 402.336 },
  { type: 'button' },
  { type: 'heartRate', bpm: 125, timeLimitS: 150 },
])('keeps the end %j through an unedited form', (end) => {
  const step = { kind: 'recovery', end };

  expect(parseStepForm(createStepForm(step), 'mi')).toEqual(step);
});
