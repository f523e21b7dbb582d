import type { Run, RunSummary } from '@/shared/model';

import { computeEnd, createRun, type RunOptions } from './createRun';
import { createRandom, type Random } from './random';
import { SAMPLE_PLAN, SAMPLE_WINDOWS } from './sampleSettings';

const ROUTINE_RUNS: RunOptions[] = [
  { runId: 'heart-rate', durationS: 2772 },
  { runId: 'pace', durationS: 2970, window: SAMPLE_WINDOWS.tempo },
  { runId: 'heart-rate-max', durationS: 2465, window: SAMPLE_WINDOWS.recovery },
  { runId: 'long', durationS: 5740, window: SAMPLE_WINDOWS.easy },
  { runId: 'intervals', plan: SAMPLE_PLAN },
  {
    runId: 'changed-window',
    durationS: 2582,
    window: SAMPLE_WINDOWS.easy,
    windowEdits: [{ t: 1260, window: SAMPLE_WINDOWS.steady }],
  },
  { runId: 'indoor', durationS: 2110, environment: 'indoor', window: SAMPLE_WINDOWS.easy },
  { runId: 'pace-max', durationS: 3125, window: { metric: 'pace', mode: 'max', low: 330 } },
  { runId: 'pace-min', durationS: 1694, window: { metric: 'pace', mode: 'min', high: 320 } },
  { runId: 'heart-rate-min', durationS: 1935, window: { metric: 'hr', mode: 'min', low: 145 } },
];

const INCOMPLETE_RUNS: RunOptions[] = [
  {
    runId: 'signal-gaps',
    durationS: 2428,
    signalGaps: [
      { startS: 610, endS: 790 },
      { startS: 1680, endS: 1750 },
    ],
  },
  { runId: 'no-heart-rate', durationS: 1822, window: SAMPLE_WINDOWS.tempo, hasHeartRate: false },
  { runId: 'no-distance', durationS: 1540, hasDistance: false },
  { runId: 'no-zones', durationS: 2051, zoneBounds: null },
];

/** The probability of a run on each day, from Sunday to Saturday. */
const RUN_PROBABILITY_BY_WEEKDAY = [0.9, 0.8, 0.1, 0.85, 0.1, 0.85, 0.2];

/** Returns morning start times before `now` in the local time zone, newest first. */
function createStartTimes(count: number, now: Date, random: Random): string[] {
  const startTimes: string[] = [];
  const latestStartMs = now.getTime() - 2 * 3600 * 1000;
  for (let dayOffset = 0; startTimes.length < count; dayOffset++) {
    const start = new Date(now.getFullYear(), now.getMonth(), now.getDate() - dayOffset, 6);
    start.setMinutes(30 + 60 * random());
    const hasRun = random() < RUN_PROBABILITY_BY_WEEKDAY[start.getDay()];
    if (hasRun && start.getTime() <= latestStartMs) startTimes.push(start.toISOString());
  }
  return startTimes;
}

interface History {
  /** The newest 14 runs at most, with samples. */
  runs: Run[];
  /** The runs before those, `older-1` onward, without samples. */
  cachedSummaries: RunSummary[];
}

export function createHistory({ runCount = 60, now = new Date(), seed = 1 } = {}): History {
  const random = createRandom(seed);
  const startTimes = createStartTimes(runCount, now, random);
  const runs = [...ROUTINE_RUNS, ...INCOMPLETE_RUNS]
    .slice(0, runCount)
    .map((options, index) =>
      createRun({ ...options, start: startTimes[index], seed: seed + index })
    );

  const cachedSummaries = startTimes.slice(runs.length).map((start, index) => {
    const { summary } = runs[index % ROUTINE_RUNS.length];
    const end = computeEnd(start, summary.durationS);
    return { ...summary, runId: `older-${index + 1}`, start, end };
  });
  return { runs, cachedSummaries };
}
