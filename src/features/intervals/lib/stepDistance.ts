import { METERS_PER_UNIT, normalizeDigits } from '@/shared/format';
import type { Units } from '@/shared/model';

type DistanceUnit = 'm' | Units;

/** With no unit, a smaller number is kilometers or miles, and any other is meters. */
const MIN_IMPLIED_METERS = 50;
/** Up to here, track distances such as 1200 m read better in meters. */
const MAX_TRACK_DISTANCE_M = 1600;

const UNIT_PATTERNS: { unit: DistanceUnit; pattern: RegExp }[] = [
  { unit: 'km', pattern: /(k|kms?|kilomet(er|re)s?)\.?$/ },
  { unit: 'mi', pattern: /(mi|miles?)\.?$/ },
  { unit: 'm', pattern: /(m|met(er|re)s?)\.?$/ },
];
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[ ,.]\d{3}$/;

/** Parses "1.5", "1,5" or "1/4". Returns NaN for other text. */
function parseAmount(text: string): number {
  const fraction = /^(\d)[/⁄]([1-9])$/.exec(text);
  if (fraction) return Number(fraction[1]) / Number(fraction[2]);
  return /^\d*[.,]?\d+$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function roundToThousandths(amount: number): number {
  return Math.round(amount * 1000) / 1000;
}

function convertToMeters(amount: number, unit: DistanceUnit): number {
  if (unit === 'mi') return roundToThousandths(amount) * METERS_PER_UNIT.mi;
  return Math.round(unit === 'km' ? amount * 1000 : amount);
}

/** Returns a typed distance in meters, or null. Only a distance in miles is fractional. */
export function parseStepDistance(text: string, units: Units): number | null {
  const distance = normalizeDigits(text).toLowerCase();
  const suffix = UNIT_PATTERNS.find(({ pattern }) => pattern.test(distance));
  const amountText = suffix ? distance.replace(suffix.pattern, '').trim() : distance;

  const canBeMeters = !suffix || suffix.unit === 'm';
  if (canBeMeters && GROUPED_THOUSANDS_PATTERN.test(amountText)) {
    return Number(amountText.replace(/\D/, ''));
  }
  const amount = parseAmount(amountText);
  if (Number.isNaN(amount)) return null;
  return convertToMeters(amount, suffix?.unit ?? (amount < MIN_IMPLIED_METERS ? units : 'm'));
}

/** Formats a distance in the system that it was typed in: "400 m", "5 km", "0.25 mi". */
export function formatStepDistance(distanceM: number): string {
  if (!Number.isInteger(distanceM))
    return `${roundToThousandths(distanceM / METERS_PER_UNIT.mi)} mi`;
  const isTrackDistance = distanceM <= MAX_TRACK_DISTANCE_M && distanceM !== 1000;
  return isTrackDistance ? `${distanceM} m` : `${distanceM / 1000} km`;
}
