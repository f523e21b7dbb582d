import {
  buildSmoothPath,
  createScale,
  downsampleMinMax,
  findDomain,
  listTickValues,
  type Domain,
  type IndexedValue,
  type Point,
  type ReadoutPoint,
  type Scale,
  type Tick,
} from '@/shared/charts/geometry';
import {
  formatDuration,
  formatMetricUnit,
  formatMetricValue,
  METRIC_LABELS,
} from '@/shared/format';
import type { Metric, SampleState, Units } from '@/shared/model';

import { listTimeTicks, listValueTicks } from './axisTicks';
import type { ChartSeries, WindowSpan } from './chartSeries';
import { splitByState, type StateSubpath } from './stateSubpaths';
import { computeAxisDomain, findValueRange } from './valueDomain';

/** In points. A column holds a minimum and a maximum, so it is two line widths wide. */
const COLUMN_WIDTH = 4;
/** The watch holds a heart rate for about 5 s, which a shorter column would draw as stairs. */
const MIN_COLUMN_DURATION_S = 10;

export const STATE_LABELS: Record<SampleState, string> = {
  in: 'in window',
  above: 'too hard',
  below: 'too easy',
};

const GAP_LABELS: Record<Metric, string> = { hr: 'No heart rate', pace: 'No pace' };

interface Size {
  width: number;
  height: number;
}

export interface ChartLayout {
  /** One rectangle for each window. That of a Max or Min extends to the plot's edge. */
  bands: (Point & Size)[];
  /** One SVG path for each state that occurs. */
  lines: { state: SampleState | null; path: string }[];
  timeTicks: Tick[];
  valueTicks: Tick[];
  readoutPoints: ReadoutPoint[];
  summary: string;
}

function createBand(span: WindowSpan, scaleX: Scale, scaleY: Scale): Point & Size {
  const x = scaleX(span.start);
  const { low = -Infinity, high = Infinity } = span.window;
  const { min: top, max: bottom } = findDomain([scaleY(low), scaleY(high)]);
  return { x, y: top, width: scaleX(span.end) - x, height: bottom - top };
}

function buildLines(
  subpaths: StateSubpath[],
  plotSample: (index: number) => Point
): ChartLayout['lines'] {
  const states = new Set(subpaths.map(({ state }) => state));
  return [...states].map((state) => ({
    state,
    path: subpaths
      .filter((subpath) => subpath.state === state)
      .map(({ indexes }) => buildSmoothPath(indexes.map(plotSample)))
      .join(' '),
  }));
}

function formatValue(value: number, metric: Metric, units: Units): string {
  return `${formatMetricValue(value, metric, units)} ${formatMetricUnit(metric, units)}`;
}

function formatSample(
  { metric, getState }: ChartSeries,
  { index, value }: IndexedValue,
  units: Units
): Pick<ReadoutPoint, 'title' | 'subtitle'> {
  const state = getState(index);
  const time = formatDuration(index);
  const subtitle = state === null ? time : `${time} · ${STATE_LABELS[state]}`;
  return { title: formatValue(value, metric, units), subtitle };
}

function listGapReadouts(series: ChartSeries, columnCount: number, scaleX: Scale): ReadoutPoint[] {
  const { values, metric } = series;
  const columnSize = Math.ceil(values.length / columnCount);
  return listTickValues({ min: 0, max: values.length - 1 }, columnSize)
    .filter((index) => values[index] === null)
    .map((index) => ({
      x: scaleX(index),
      y: null,
      title: GAP_LABELS[metric],
      subtitle: formatDuration(index),
    }));
}

function formatSummary({ metric, values }: ChartSeries, range: Domain, units: Units): string {
  const min = formatMetricValue(range.min, metric, units);
  const max = formatValue(range.max, metric, units);
  return `${METRIC_LABELS[metric]} over ${formatDuration(values.length)}, between ${min} and ${max}`;
}

/** Returns null if the series has no values. Harder effort is up, for pace too. */
export function computeChartLayout(
  series: ChartSeries,
  { width, height }: Size,
  units: Units
): ChartLayout | null {
  const { metric, values } = series;
  const columnCount = Math.ceil(
    Math.min(width / COLUMN_WIDTH, values.length / MIN_COLUMN_DURATION_S)
  );
  const segments = downsampleMinMax(values, columnCount);
  if (segments.length === 0) return null;

  const samples = segments.flat();
  const valueRange = findValueRange(
    series,
    samples.map(({ value }) => value)
  );
  const axisDomain = computeAxisDomain(series, valueRange);
  const scaleX = createScale({ min: 0, max: values.length }, 0, width);
  const scaleY =
    metric === 'hr' ? createScale(axisDomain, height, 0) : createScale(axisDomain, 0, height);
  const plotSample = (index: number): Point => ({ x: scaleX(index), y: scaleY(values[index]!) });
  const subpaths = segments.flatMap((segment) =>
    splitByState(
      series,
      segment.map(({ index }) => index)
    )
  );

  return {
    bands: series.spans.map((span) => createBand(span, scaleX, scaleY)),
    lines: buildLines(subpaths, plotSample),
    timeTicks: listTimeTicks(values.length, scaleX),
    valueTicks: listValueTicks(series, axisDomain, scaleY, units),
    readoutPoints: [
      ...samples.map((sample) => ({
        ...plotSample(sample.index),
        ...formatSample(series, sample, units),
      })),
      ...listGapReadouts(series, columnCount, scaleX),
    ],
    summary: formatSummary(series, valueRange, units),
  };
}
