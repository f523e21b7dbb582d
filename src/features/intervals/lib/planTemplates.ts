import type {
  IntervalBlock,
  IntervalStep,
  StepKind,
  TargetWindow,
  ZoneBounds,
} from '@/shared/model';

export const DEFAULT_PLAN_NAME = 'My workout';

interface PlanTemplate {
  id: string;
  name: string;
  purpose: string;
  createBlocks(zoneBounds: ZoneBounds): IntervalBlock[];
}

function createTimedStep(kind: StepKind, durationS: number, window?: TargetWindow): IntervalStep {
  return { kind, end: { type: 'time', durationS }, window };
}

function createHeartRateWindow(low: number, high: number): TargetWindow {
  return { metric: 'hr', mode: 'range', low: Math.round(low), high: Math.round(high) };
}

/** Puts `repeat` between a warm-up and a cool-down that both stay below Z4. */
function addWarmUpAndCoolDown(
  repeat: IntervalBlock,
  warmUpDurationS: number,
  zoneBounds: ZoneBounds
): IntervalBlock[] {
  const easyWindow: TargetWindow = { metric: 'hr', mode: 'max', high: zoneBounds[3] };
  return [
    { repeatCount: 1, steps: [createTimedStep('warmUp', warmUpDurationS, easyWindow)] },
    repeat,
    { repeatCount: 1, steps: [createTimedStep('coolDown', 300, easyWindow)] },
  ];
}

/** Three minutes in Z4. */
export function createDefaultStep(zoneBounds: ZoneBounds): IntervalStep {
  return createTimedStep('work', 180, createHeartRateWindow(zoneBounds[3], zoneBounds[4]));
}

export function createDefaultRepeat(zoneBounds: ZoneBounds): IntervalBlock {
  return {
    repeatCount: 4,
    steps: [createDefaultStep(zoneBounds), createTimedStep('recovery', 120)],
  };
}

export const PLAN_TEMPLATES: PlanTemplate[] = [
  {
    id: 'four-by-four',
    name: '4 × 4 min',
    purpose: 'Build aerobic power',
    createBlocks(zoneBounds) {
      const [zone4Low, zone5Low, maxHr] = zoneBounds.slice(3);
      const window = createHeartRateWindow((zone4Low + zone5Low) / 2, (zone5Low + maxHr) / 2);
      const steps = [createTimedStep('work', 240, window), createTimedStep('recovery', 180)];
      return addWarmUpAndCoolDown({ repeatCount: 4, steps }, 600, zoneBounds);
    },
  },
  {
    id: 'six-by-400',
    name: '6 × 400 m',
    purpose: 'Sharpen your speed',
    createBlocks(zoneBounds) {
      const window = createHeartRateWindow(zoneBounds[3], zoneBounds[5]);
      const work: IntervalStep = {
        kind: 'work',
        end: { type: 'distance', distanceM: 400 },
        window,
      };
      const steps = [work, createTimedStep('recovery', 90)];
      return addWarmUpAndCoolDown({ repeatCount: 6, steps }, 600, zoneBounds);
    },
  },
  {
    id: 'run-walk',
    name: 'Run/walk',
    purpose: 'Ease into running',
    createBlocks(zoneBounds) {
      const window = createHeartRateWindow(zoneBounds[1], zoneBounds[3]);
      const steps = [createTimedStep('work', 120, window), createTimedStep('recovery', 60)];
      return addWarmUpAndCoolDown({ repeatCount: 8, steps }, 300, zoneBounds);
    },
  },
];
