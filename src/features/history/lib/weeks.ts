import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';

import type { RunSummary } from '@/shared/model';

/** The list groups weeks a page at a time. One page covers the 12-week chart. */
export const PAGE_WEEK_COUNT = 16;

/** A Monday-start week in the device's time zone, with the totals of its runs. */
export interface Week {
  startMs: number;
  runs: RunSummary[];
  distanceM: number;
  durationS: number;
  secondsInWindow: number;
  secondsMoving: number;
}

function getWeekStartMs(timeMs: number): number {
  return startOfISOWeek(timeMs).getTime();
}

function createEmptyWeek(startMs: number): Week {
  return { startMs, runs: [], distanceM: 0, durationS: 0, secondsInWindow: 0, secondsMoving: 0 };
}

/** Groups `runs`, which are newest first. Reads no further than `maxWeekCount` weeks with runs. */
export function groupRunsByWeek(runs: RunSummary[], maxWeekCount: number): Week[] {
  const weeks: Week[] = [];
  for (const run of runs) {
    const runStartMs = Date.parse(run.start);
    if (weeks.length === 0 || runStartMs < weeks[weeks.length - 1].startMs) {
      if (weeks.length === maxWeekCount) break;
      weeks.push(createEmptyWeek(getWeekStartMs(runStartMs)));
    }
    const week = weeks[weeks.length - 1];
    week.runs.push(run);
    week.distanceM += run.distanceM;
    week.durationS += run.durationS;
    week.secondsInWindow += run.secondsInWindow;
    week.secondsMoving += run.secondsMoving;
  }
  return weeks;
}

/** Lists `weekCount` consecutive weeks, with or without runs, that end with the current one. */
export function listRecentWeeks(weeks: Week[], todayMs: number, weekCount: number): Week[] {
  return Array.from({ length: weekCount }, (_, index) => {
    const startMs = getWeekStartMs(subWeeks(todayMs, weekCount - 1 - index).getTime());
    return weeks.find((week) => week.startMs === startMs) ?? createEmptyWeek(startMs);
  });
}
