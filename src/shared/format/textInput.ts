import { MAX_NAME_LENGTH, removeLoneSurrogates } from '@/shared/model';

/**
 * Matches one character as a reader counts it: a flag, or a code point with its combining marks,
 * skin tones, tags and joined emoji. Hermes has no Intl.Segmenter. The repetition limit keeps
 * MAX_NAME_LENGTH matches within the length that `nameSchema` accepts.
 */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.){0,7}/gu;

/** Returns a typed name on one line and within MAX_NAME_LENGTH, or `defaultName` if it is blank. */
export function normalizeName(text: string, defaultName: string): string {
  const line = removeLoneSurrogates(text).replace(/\s+/g, ' ').trim();
  const characters = line.match(CHARACTER_PATTERN);
  return characters ? characters.slice(0, MAX_NAME_LENGTH).join('').trimEnd() : defaultName;
}

/** Trims typed text and converts full-width, Arabic, Persian and Devanagari digits to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - 0x0660))
    .replace(/[\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) - 0x06f0))
    .replace(/[\u0966-\u096F]/g, (digit) => String(digit.charCodeAt(0) - 0x0966))
    .trim();
}

/** Returns null unless `text` is a whole number within `limits`. */
export function parseInteger(text: string, limits: { min: number; max: number }): number | null {
  const digits = normalizeDigits(text);
  if (!/^\d+$/.test(digits)) return null;
  const value = Number(digits);
  return value >= limits.min && value <= limits.max ? value : null;
}
