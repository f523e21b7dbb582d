import type { Metric, RunRecording, SampleState, TargetWindow } from '@/shared/model';

/** The samples from index `start` until `end`, to which `window` applied. */
export interface WindowSpan {
  start: number;
  end: number;
  window: TargetWindow;
}

/** One metric of a recording, with the windows on that metric. */
export interface ChartSeries {
  metric: Metric;
  values: (number | null)[];
  spans: WindowSpan[];
  /** The distinct bounds of the windows, the last window's first. */
  bounds: number[];
  /** Null if the sample has no state, or if its state refers to the other metric. */
  getState(index: number): SampleState | null;
}

function listWindowSpans({ windowChanges, samples }: RunRecording): WindowSpan[] {
  return windowChanges.flatMap(({ t: start, window }, index) => {
    const end = windowChanges[index + 1]?.t ?? samples.hr.length;
    return window && end > start ? [{ start, end, window }] : [];
  });
}

/** Lists the metrics of the run's windows in order of first use, or heart rate if it had none. */
export function listChartMetrics(recording: RunRecording): Metric[] {
  const metrics = new Set(listWindowSpans(recording).map(({ window }) => window.metric));
  return metrics.size === 0 ? ['hr'] : [...metrics];
}

export function createChartSeries(recording: RunRecording, metric: Metric): ChartSeries {
  const { hr, paceSecPerKm, state } = recording.samples;
  const spans = listWindowSpans(recording).filter(({ window }) => window.metric === metric);
  const bounds = spans.flatMap(({ window }) => [window.low, window.high]).reverse();
  return {
    metric,
    values: metric === 'hr' ? hr : paceSecPerKm,
    spans,
    bounds: [...new Set(bounds)].filter((bound) => bound !== undefined),
    getState: (index) =>
      spans.some(({ start, end }) => index >= start && index < end) ? state[index] : null,
  };
}
