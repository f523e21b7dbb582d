import { normalizeDigits } from '@/shared/format';

const DURATION_PATTERN = /^(?:(\d*\.?\d+)h)?(?:(\d*\.?\d+)m)?(?:(\d*\.?\d+)s)?$/;
/** "4.30" can mean 4:30 or 4.3 minutes. */
const AMBIGUOUS_MINUTES_PATTERN = /^\d*\.[0-5]\dm$/;

/** Shortens each unit to h, m or s, and removes the spaces around units and colons. */
function abbreviateUnits(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/,/g, '.')
    .replace(/sec(ond)?s?\.?|["”]|['’′]{2}/g, 's')
    .replace(/min(ute)?s?\.?|['’′]/g, 'm')
    .replace(/h(ou)?rs?\.?/g, 'h')
    .replace(/\s*([hms:])\s*/g, '$1');
}

/** Writes out the units that "1:05:00", "4:30", ":45", "1h30", "4m30" and "4" imply. */
function insertImpliedUnits(duration: string): string {
  return duration
    .replace(/^(\d+):([0-5]?\d):([0-5]\d)$/, '$1h$2m$3s')
    .replace(/^(\d*):([0-5]\d)m?$/, '0$1m$2s')
    .replace(/m[0-5]?\d$/, '$&s')
    .replace(/\d$/, '$&m');
}

/** Returns a typed duration in whole seconds, or null. A number with no unit is minutes. */
export function parseStepDuration(text: string): number | null {
  const duration = insertImpliedUnits(abbreviateUnits(text));
  const match = DURATION_PATTERN.exec(duration);
  if (!match || duration === '' || AMBIGUOUS_MINUTES_PATTERN.test(duration)) return null;
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Math.round(Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds));
}

/** Formats whole seconds with units: "45 s", "4 min 30 s", "1 h 5 min". */
export function formatStepDuration(durationS: number): string {
  return [
    { count: Math.floor(durationS / 3600), unit: 'h' },
    { count: Math.floor(durationS / 60) % 60, unit: 'min' },
    { count: durationS % 60, unit: 's' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`)
    .join(' ');
}
