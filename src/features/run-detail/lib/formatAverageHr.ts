import { MISSING_VALUE } from '@/shared/format';

export function formatAverageHr({ avgHr }: { avgHr?: number }): string {
  return avgHr === undefined ? MISSING_VALUE : String(Math.round(avgHr));
}
