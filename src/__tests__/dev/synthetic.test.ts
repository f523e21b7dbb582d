import { runSchema } from '@/shared/model';

import { createHistory, createRun } from '../../../dev/synthetic';

const now = new Date(2027, 0, 8, 12);

it('creates only runs that the phone accepts', () => {
  const { runs } = createHistory({ now });

  expect(runSchema.array().safeParse(runs).error).toBeUndefined();
});

it('gives each of 2,000 runs its own id', () => {
  const { runs, cachedSummaries } = createHistory({ runCount: 2000, now });

  const summaries = [...runs.map((run) => run.summary), ...cachedSummaries];

  expect(new Set(summaries.map((summary) => summary.runId)).size).toBe(2000);
});

it('leaves a signal gap out of the moving time', () => {
  const { summary } = createRun({ durationS: 600, signalGaps: [{ startS: 100, endS: 160 }] });

  expect(summary.secondsMoving).toBe(540);
});
