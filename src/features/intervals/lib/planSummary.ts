import { formatCount, formatHoursAndMinutes } from '@/shared/format';
import type { IntervalBlock, IntervalStep } from '@/shared/model';

import { formatStepDistance } from './stepDistance';
import { formatStepDuration } from './stepDuration';

const ASSUMED_PACE_SEC_PER_KM = 360;
const ASSUMED_BUTTON_STEP_DURATION_S = 180;

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function expandSteps(blocks: IntervalBlock[]): IntervalStep[] {
  return blocks.flatMap(({ repeatCount, steps }) =>
    Array.from({ length: repeatCount }, () => steps).flat()
  );
}

function estimatePaceSecPerKm({ window }: IntervalStep): number {
  if (window?.metric !== 'pace') return ASSUMED_PACE_SEC_PER_KM;
  const bounds = [window.low, window.high].filter((bound) => bound !== undefined);
  return sumValues(bounds) / bounds.length;
}

export function estimateDurationS(step: IntervalStep): number {
  switch (step.end.type) {
    case 'time':
      return step.end.durationS;
    case 'distance':
      return (step.end.distanceM / 1000) * estimatePaceSecPerKm(step);
    case 'button':
      return ASSUMED_BUTTON_STEP_DURATION_S;
    case 'heartRate':
      return step.end.timeLimitS;
  }
}

function formatTotal(steps: IntervalStep[]): string {
  if (steps.some(({ end }) => end.type === 'button')) return formatCount(steps.length, 'step');
  const durationS = sumValues(steps.map(estimateDurationS));
  if (steps.every(({ end }) => end.type === 'time')) return formatStepDuration(durationS);
  return `About ${formatHoursAndMinutes(Math.max(durationS, 60))}`;
}

function listWorkAmounts(steps: IntervalStep[]): string[] {
  const ends = steps.filter(({ kind }) => kind === 'work').map(({ end }) => end);
  const durationS = sumValues(ends.map((end) => (end.type === 'time' ? end.durationS : 0)));
  const distanceM = sumValues(ends.map((end) => (end.type === 'distance' ? end.distanceM : 0)));
  const amounts = [];
  if (durationS > 0) amounts.push(formatStepDuration(durationS));
  if (distanceM > 0) amounts.push(formatStepDistance(distanceM));
  return amounts;
}

/** Returns, for example, "43 min · 16 min of work". */
export function formatPlanSummary(blocks: IntervalBlock[]): string {
  const steps = expandSteps(blocks);
  if (steps.length === 0) return 'No steps yet';
  const workAmounts = listWorkAmounts(steps);
  const total = formatTotal(steps);
  return workAmounts.length === 0 ? total : `${total} · ${workAmounts.join(' and ')} of work`;
}
