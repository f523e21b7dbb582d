import { findWindowError, getDefaultWindow } from '@/shared/model';

import windowCases from '../../../watch/fixtures/windows.json';

describe('findWindowError', () => {
  it.each(windowCases)('returns $error for $name', ({ window, error }) => {
    expect(findWindowError(window)).toBe(error);
  });
});

describe('getDefaultWindow', () => {
  it.each([
    ['hr', 'range', { low: 130, high: 150 }],
    ['hr', 'max', { high: 150 }],
    ['hr', 'min', { low: 130 }],
    ['pace', 'range', { low: 330, high: 360 }],
    ['pace', 'max', { low: 330 }],
    ['pace', 'min', { high: 360 }],
  ])('gives %s %s the bounds %j', (metric, mode, bounds) => {
    expect(getDefaultWindow(metric, mode)).toEqual({ metric, mode, ...bounds });
  });
});
