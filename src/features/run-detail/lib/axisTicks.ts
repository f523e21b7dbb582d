import {
  addSpacedTicks,
  listTickValues,
  selectTickStep,
  type Domain,
  type Scale,
  type Tick,
} from '@/shared/charts/geometry';
import { formatDuration, formatMetricValue, KILOMETERS_PER_UNIT } from '@/shared/format';
import type { Metric, Units } from '@/shared/model';

import type { ChartSeries } from './chartSeries';

const TIME_STEPS_S = [10, 30, 60, 120, 300, 600, 900, 1200, 1800, 3600, 7200, 10800, 21600, 43200];
const MAX_TIME_STEP_COUNT = 3;
/** In bpm, or in seconds per displayed unit. */
const VALUE_STEPS: Record<Metric, number[]> = {
  hr: [10, 20, 50],
  pace: [15, 30, 60, 120, 300, 600, 3600],
};
const MAX_VALUE_STEP_COUNT = 5;
/** The height of a label's digits at the largest text size. */
const MIN_BOUND_SPACING = 15;
const MIN_ROUND_VALUE_SPACING = 26;

function formatTimeTick(timeS: number, stepS: number): string {
  if (timeS === 0) return '0';
  if (stepS < 60) return formatDuration(timeS);
  return stepS < 3600 ? `${timeS / 60} min` : `${timeS / 3600} h`;
}

export function listTimeTicks(durationS: number, scaleX: Scale): Tick[] {
  const stepS = selectTickStep(durationS, TIME_STEPS_S, MAX_TIME_STEP_COUNT);
  return listTickValues({ min: 0, max: durationS }, stepS).map((timeS) => ({
    position: scaleX(timeS),
    label: formatTimeTick(timeS, stepS),
  }));
}

/** Labels the windows' bounds, then round values where there is space. */
export function listValueTicks(
  { metric, bounds }: ChartSeries,
  domain: Domain,
  scaleY: Scale,
  units: Units
): Tick[] {
  const createTick = (value: number): Tick => ({
    position: scaleY(value),
    label: formatMetricValue(value, metric, units),
  });
  const displayFactor = metric === 'pace' ? KILOMETERS_PER_UNIT[units] : 1;
  const steps = VALUE_STEPS[metric].map((step) => step / displayFactor);
  const step = selectTickStep(domain.max - domain.min, steps, MAX_VALUE_STEP_COUNT);

  const boundTicks = addSpacedTicks([], bounds.map(createTick), MIN_BOUND_SPACING);
  const roundTicks = listTickValues(domain, step).map(createTick);
  return addSpacedTicks(boundTicks, roundTicks, MIN_ROUND_VALUE_SPACING);
}
