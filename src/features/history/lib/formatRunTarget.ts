import { formatWindow } from '@/shared/format';
import type { RunSummary, Units } from '@/shared/model';

/** "140–155 bpm", "Tempo · 4:45–5:00 /km", "Intervals · 4 × 4 min". */
export function formatRunTarget({ planName, windowSnapshot }: RunSummary, units: Units): string {
  if (planName !== undefined) return `Intervals · ${planName}`;
  const bounds = formatWindow(windowSnapshot, units);
  const { name = bounds } = windowSnapshot;
  // A window that was saved without a name is named after its bounds.
  return name === bounds ? bounds : `${name} · ${bounds}`;
}
