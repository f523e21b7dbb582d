import { formatDuration } from '@/shared/format';
import { getZoneIndex, ZONE_COUNT, type TargetWindow, type ZoneBounds } from '@/shared/model';

const REFERENCE_DISTANCE_KM = 5;

const SINGLE_BOUND_DESCRIPTIONS = {
  hr: { max: 'Taps only above this heart rate', min: 'Taps only below this heart rate' },
  pace: {
    max: 'Taps only when you run faster than this',
    min: 'Taps only when you run slower than this',
  },
};

function describeZones(low: number, high: number, zoneBounds: ZoneBounds): string {
  const firstZone = getZoneIndex(low, zoneBounds) + 1;
  // A window that ends on a shared bound does not extend into the higher zone.
  const lastZone = getZoneIndex(high - 1, zoneBounds) + 1;
  const zones = firstZone === lastZone ? `Zone ${firstZone}` : `Zones ${firstZone}–${lastZone}`;
  const percents = [low, high].map((bpm) => Math.round((100 * bpm) / zoneBounds[ZONE_COUNT]));
  return `${zones} · ${percents.join('–')}% of max`;
}

/** Returns the caption under a window's bounds. */
export function describeWindow(window: TargetWindow, zoneBounds: ZoneBounds | null): string {
  const { metric, mode } = window;
  if (mode !== 'range') return SINGLE_BOUND_DESCRIPTIONS[metric][mode];

  const [low, high] = [window.low, window.high].filter((bound) => bound !== undefined);
  if (metric === 'pace') {
    const durations = [low, high].map((pace) => formatDuration(pace * REFERENCE_DISTANCE_KM));
    return `${REFERENCE_DISTANCE_KM}K in ${durations.join('–')}`;
  }
  return zoneBounds
    ? describeZones(low, high, zoneBounds)
    : 'Taps when you drift out of this window';
}
