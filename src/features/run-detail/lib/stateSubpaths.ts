import type { SampleState } from '@/shared/model';

import type { ChartSeries } from './chartSeries';

/** A part of the line that has one color. Its last index is the next subpath's first. */
export interface StateSubpath {
  state: SampleState | null;
  indexes: number[];
}

/** Binary search for an index at which the state of `start` ends. That of `end` must differ. */
function findStateChange({ getState }: ChartSeries, start: number, end: number): number {
  const state = getState(start);
  let low = start;
  let high = end;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (getState(middle) === state) low = middle;
    else high = middle;
  }
  return high;
}

/** Splits the plotted `indexes` of a gapless segment at the samples where the state changes. */
export function splitByState(series: ChartSeries, indexes: number[]): StateSubpath[] {
  let subpath = { state: series.getState(indexes[0]), indexes: [indexes[0]] };
  let lastIndex = indexes[0];
  const subpaths = [subpath];
  for (const index of indexes) {
    while (series.getState(index) !== subpath.state) {
      lastIndex = findStateChange(series, lastIndex, index);
      subpath.indexes.push(lastIndex);
      subpath = { state: series.getState(lastIndex), indexes: [lastIndex] };
      subpaths.push(subpath);
    }
    if (index > lastIndex) subpath.indexes.push(index);
    lastIndex = index;
  }
  return subpaths;
}
