import * as fc from 'fast-check';

import type { SettingsChanges } from '@/features/settings/lib/editSettings';
import type { IntervalPlan, TargetWindow } from '@/shared/model';

import type { SimulatorInput } from '../dev/simulator-bridge/protocol';
import type { Step } from './steps';

const STEP_COUNT = 80;
const DAY_S = 24 * 3600;
const CREATED_AT = '2026-01-01T00:00:00.000Z';

type WeightedStep = fc.WeightedArbitrary<Step>;

/** The name makes each step's window unique, so that a check can tell which edit won. */
function generateWindow(name: string): fc.Arbitrary<TargetWindow & { name: string }> {
  return fc.constantFrom(
    { name, metric: 'hr', mode: 'range', low: 140, high: 155 },
    { name, metric: 'hr', mode: 'max', high: 160 },
    { name, metric: 'pace', mode: 'range', low: 540 / 1.609344, high: 360 }
  );
}

/** Has every kind of step end, and steps short enough to change several times in a schedule. */
function createPlan(id: string, name: string): IntervalPlan {
  const window = { metric: 'hr', mode: 'min', low: 150 } as const;
  return {
    id,
    name,
    createdAt: CREATED_AT,
    blocks: [
      { repeatCount: 1, steps: [{ kind: 'warmUp', end: { type: 'time', durationS: 15 } }] },
      {
        repeatCount: 4,
        steps: [
          { kind: 'work', end: { type: 'distance', distanceM: 100 }, window },
          { kind: 'recovery', end: { type: 'heartRate', bpm: 120, timeLimitS: 25 } },
        ],
      },
      { repeatCount: 1, steps: [{ kind: 'coolDown', end: { type: 'button' } }] },
    ],
  };
}

function generateStep<Type extends Step['type']>(
  weight: number,
  type: Type,
  fields: {
    [Name in Exclude<keyof Extract<Step, { type: Type }>, 'type'>]: fc.Arbitrary<
      Extract<Step, { type: Type }>[Name]
    >;
  }
): WeightedStep {
  return {
    weight,
    arbitrary: fc.record<object>(fields).map((values) => ({ type, ...values }) as Step),
  };
}

function generateWatchStep(
  weight: number,
  type: string,
  fields: Record<string, fc.Arbitrary<unknown>> = {}
): WeightedStep {
  const input = fc.record(fields).map((values): SimulatorInput => ({ type, ...values }));
  return generateStep(weight, 'sendWatchInput', { input });
}

const environment = fc.constantFrom('outdoor', 'outdoor', 'indoor');
const planId = fc.constantFrom('plan-1', 'plan-2');
const afterOperationCount = fc.option(fc.nat(8), { nil: undefined });
const faultCounts = { skipCount: fc.nat(3), count: fc.constantFrom(1, 1, 2, 5) };

function listPhoneActions(name: string): WeightedStep[] {
  const changes = fc.oneof<fc.Arbitrary<SettingsChanges>[]>(
    fc.record({ activeWindow: generateWindow(name) }),
    fc.record({ activeWindow: generateWindow(name), environment }),
    fc.record({ units: fc.constantFrom('km', 'mi') }),
    fc.record({ age: fc.option(fc.integer({ min: 10, max: 100 })) })
  );
  const listEdit = fc
    .tuple(fc.constantFrom('window-1', 'window-2'), generateWindow(name), planId)
    .chain(([id, window, planId]) => {
      const item = { ...window, id, createdAt: CREATED_AT, sortIndex: 0 };
      const windowEdit = { type: 'editList', listName: 'savedWindows', id } as const;
      const planEdit = { type: 'editList', listName: 'intervalPlans', id: planId } as const;
      return fc.constantFrom<Step[]>(
        { ...windowEdit, item },
        { ...windowEdit, item: null },
        { ...planEdit, item: createPlan(planId, name) },
        { ...planEdit, item: null }
      );
    });
  return [
    generateStep(12, 'editSetting', { changes }),
    { weight: 10, arbitrary: listEdit },
    generateStep(6, 'startFromPhone', {
      plan: fc.constantFrom(undefined, createPlan('plan-3', name)),
    }),
    generateStep(5, 'deleteRun', { runIndex: fc.constantFrom(0, 0, 1) }),
    generateStep(12, 'openPhoneApp', {}),
  ];
}

function listWatchActions(name: string): WeightedStep[] {
  return [
    generateWatchStep(5, 'selectWindow', { window: generateWindow(name) }),
    generateWatchStep(2, 'setWindow', { window: generateWindow(name) }),
    generateWatchStep(3, 'setEnvironment', { environment }),
    generateWatchStep(4, 'start'),
    generateWatchStep(6, 'start', { planId }),
    generateWatchStep(1, 'pause'),
    generateWatchStep(2, 'resume'),
    generateWatchStep(2, 'nextStep'),
    generateWatchStep(10, 'end'),
    generateWatchStep(4, 'done'),
    generateWatchStep(1, 'dismissSummary'),
    generateWatchStep(1, 'background'),
    generateWatchStep(18, 'launch'),
  ];
}

const FAULTS: WeightedStep[] = [
  generateStep(6, 'setLinkFaults', {
    dropRate: fc.constantFrom(0, 0.2, 0.6),
    duplicateRate: fc.constantFrom(0, 0.3),
    maxDelayS: fc.constantFrom(0, 10, 120),
  }),
  generateStep(6, 'setReachable', { isReachable: fc.constantFrom(true, true, false) }),
  generateStep(2, 'setClockOffsets', {
    phoneOffsetS: fc.constantFrom(0, 0, DAY_S),
    watchOffsetS: fc.constantFrom(0, 0, DAY_S),
  }),
  generateStep(4, 'killPhoneApp', { afterOperationCount }),
  generateStep(4, 'failPhoneStorage', {
    fault: fc.constantFrom('failedRead', 'failedWrite', 'truncatedWrite'),
    ...faultCounts,
  }),
  generateStep(2, 'setPhoneStorageDelay', { delayMs: fc.constantFrom(0, 400) }),
  generateStep(3, 'setPhoneHealth', {
    access: fc.constantFrom('granted', 'granted', 'locked', 'denied'),
  }),
  generateStep(2, 'setHealthSyncDelay', { delayS: fc.constantFrom(0, 30, 300) }),
  generateWatchStep(4, 'kill', { afterOperationCount }),
  generateWatchStep(1, 'powerOff'),
  generateWatchStep(1, 'endSession'),
  generateWatchStep(3, 'failWrites', {
    fault: fc.constantFrom('failed', 'truncated'),
    ...faultCounts,
  }),
  generateWatchStep(2, 'setHealth', {
    permission: fc.constantFrom('granted', 'granted', 'denied'),
    isFailing: fc.boolean(),
    delayS: fc.constantFrom(0, 3),
  }),
  generateWatchStep(4, 'clearFaults'),
];

const ADVANCE_TIME = generateStep(20, 'advanceTime', {
  durationS: fc.constantFrom(3, 8, 15, 40, 70),
});

const SCHEDULE = fc.tuple(
  ...Array.from({ length: STEP_COUNT }, (_, index) => {
    const name = `Step ${index}`;
    return fc.oneof(ADVANCE_TIME, ...listPhoneActions(name), ...listWatchActions(name), ...FAULTS);
  })
);

export function generateSchedule(seed: number): Step[] {
  return fc.sample(SCHEDULE, { seed, numRuns: 1, unbiased: true })[0];
}
