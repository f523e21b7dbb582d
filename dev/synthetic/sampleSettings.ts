import type { IntervalPlan, SavedWindow, TargetWindow, ZoneBounds } from '@/shared/model';

const CREATED_AT = '2026-10-01T07:00:00.000Z';

export const SAMPLE_ZONE_BOUNDS: ZoneBounds = [90, 108, 126, 144, 162, 180];

export const SAMPLE_WINDOWS = {
  steady: { metric: 'hr', mode: 'range', low: 140, high: 155 },
  easy: { name: 'Easy run', metric: 'hr', mode: 'range', low: 126, high: 144 },
  tempo: { name: 'Tempo', metric: 'pace', mode: 'range', low: 285, high: 300 },
  recovery: { name: 'Recovery', metric: 'hr', mode: 'max', high: 135 },
} satisfies Record<string, TargetWindow>;

export const SAMPLE_SAVED_WINDOWS: SavedWindow[] = (['easy', 'tempo', 'recovery'] as const).map(
  (id, sortIndex) => ({ ...SAMPLE_WINDOWS[id], id, sortIndex, createdAt: CREATED_AT })
);

export const SAMPLE_PLAN: IntervalPlan = {
  id: 'threshold-repeats',
  name: 'Threshold repeats',
  createdAt: CREATED_AT,
  blocks: [
    {
      repeatCount: 1,
      steps: [
        {
          kind: 'warmUp',
          end: { type: 'time', durationS: 600 },
          window: { metric: 'hr', mode: 'max', high: 140 },
        },
      ],
    },
    {
      repeatCount: 3,
      steps: [
        {
          kind: 'work',
          end: { type: 'time', durationS: 360 },
          window: { metric: 'hr', mode: 'range', low: 155, high: 168 },
        },
        { kind: 'recovery', end: { type: 'time', durationS: 150 } },
      ],
    },
    {
      repeatCount: 1,
      steps: [
        {
          kind: 'coolDown',
          end: { type: 'time', durationS: 300 },
          window: { metric: 'hr', mode: 'max', high: 140 },
        },
      ],
    },
  ],
};

export const SAMPLE_SETTINGS = {
  age: 40,
  activeWindow: SAMPLE_WINDOWS.steady,
  savedWindows: SAMPLE_SAVED_WINDOWS,
  intervalPlans: [SAMPLE_PLAN],
};
