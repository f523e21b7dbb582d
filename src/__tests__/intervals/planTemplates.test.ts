import * as fc from 'fast-check';

import { formatPlanSummary } from '@/features/intervals/lib/planSummary';
import { createDefaultRepeat, PLAN_TEMPLATES } from '@/features/intervals/lib/planTemplates';
import {
  computeZoneBounds,
  intervalPlanSchema,
  MAX_HR_LIMITS,
  RESTING_HR_LIMITS,
} from '@/shared/model';

const ZONE_BOUNDS = [90, 108, 126, 144, 162, 180];

it('summarizes the templates', () => {
  const summaries = PLAN_TEMPLATES.map((template) =>
    formatPlanSummary(template.createBlocks(ZONE_BOUNDS))
  );

  expect(summaries).toEqual([
    '43 min · 16 min of work',
    'About 38 min · 2.4 km of work',
    '34 min · 16 min of work',
  ]);
});

it('counts the steps of a workout with no known duration', () => {
  const blocks = [{ repeatCount: 5, steps: [{ kind: 'work', end: { type: 'button' } }] }];

  expect(formatPlanSummary(blocks)).toBe('5 steps');
});

it('creates valid steps for any zones', () => {
  const profiles = fc.record({
    maxHr: fc.integer(MAX_HR_LIMITS),
    restingHr: fc.option(fc.integer(RESTING_HR_LIMITS)),
  });

  fc.assert(
    fc.property(profiles.map(computeZoneBounds), (zoneBounds) => {
      const blocks = PLAN_TEMPLATES.flatMap((template) => template.createBlocks(zoneBounds));
      const result = intervalPlanSchema.shape.blocks.safeParse([
        ...blocks,
        createDefaultRepeat(zoneBounds),
      ]);
      expect(result.error).toBeUndefined();
    }),
    { seed: 1, examples: [[computeZoneBounds({ maxHr: 120, restingHr: 90 })]] }
  );
});
