import { KILOMETERS_PER_UNIT } from '@/shared/format';
import type { Settings, Units } from '@/shared/model';

/** For the description only. The watch applies the values in Hysteresis.swift. */
const THRESHOLDS = {
  normal: { marginBpm: 3, hrHoldS: 5, marginSecPerKm: 10, paceHoldS: 8 },
  relaxed: { marginBpm: 5, hrHoldS: 8, marginSecPerKm: 20, paceHoldS: 12 },
};

export function formatSensitivity(sensitivity: Settings['sensitivity'], units: Units): string {
  const { marginBpm, hrHoldS, marginSecPerKm, paceHoldS } = THRESHOLDS[sensitivity];
  const paceMargin = `${Math.round(marginSecPerKm * KILOMETERS_PER_UNIT[units])} s/${units}`;
  return `Taps start after ${hrHoldS} seconds at ${marginBpm} bpm outside your window, or ${paceHoldS} seconds at ${paceMargin} outside.`;
}
