import type { IntervalPlan, IntervalStep, StepResult } from '@/shared/model';

import { getSpeedMps } from './runnerModel';

const BUTTON_STEP_DURATION_S = 300;

type ScheduledStep = Omit<StepResult, 'distanceM' | 'avgHr' | 'secondsInWindow' | 'secondsMoving'>;

function estimateDurationS({ end, window }: IntervalStep): number {
  switch (end.type) {
    case 'time':
      return end.durationS;
    case 'distance':
      return Math.round(end.distanceM / getSpeedMps(window));
    case 'heartRate':
      return end.timeLimitS;
    case 'button':
      return BUTTON_STEP_DURATION_S;
  }
}

/** Expands the repeats of `plan` and gives each step its start and duration. */
export function scheduleSteps(plan: IntervalPlan): ScheduledStep[] {
  const scheduledSteps: ScheduledStep[] = [];
  let startS = 0;
  for (const { repeatCount, steps } of plan.blocks) {
    for (let repeatNumber = 1; repeatNumber <= repeatCount; repeatNumber++) {
      const repeat = repeatCount > 1 ? { repeatNumber, repeatCount } : {};
      for (const step of steps) {
        const durationS = estimateDurationS(step);
        scheduledSteps.push({ kind: step.kind, window: step.window, startS, durationS, ...repeat });
        startS += durationS;
      }
    }
  }
  return scheduledSteps;
}
