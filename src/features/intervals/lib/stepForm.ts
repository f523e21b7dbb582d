import { formatDuration, parseInteger } from '@/shared/format';
import {
  findWindowError,
  getDefaultWindow,
  METRIC_LIMITS,
  STEP_DISTANCE_LIMITS_M,
  STEP_DURATION_LIMITS_S,
  type IntervalStep,
  type StepEnd,
  type StepKind,
  type TargetWindow,
  type Units,
} from '@/shared/model';

import { formatStepDistance, parseStepDistance } from './stepDistance';
import { formatStepDuration, parseStepDuration } from './stepDuration';

/** Keeps the text of every end type, so that switching between them loses nothing. */
export interface StepForm {
  kind: StepKind;
  endType: StepEnd['type'];
  /** Also the time limit of a heart-rate end. */
  durationText: string;
  distanceText: string;
  bpmText: string;
  hasCues: boolean;
  window: TargetWindow;
}

type FieldResult = { value: number; error?: never } | { value: null; error: string };

const DEFAULT_END_TEXTS = { durationText: '3:00', distanceText: '400 m', bpmText: '120' };

function formatEndTexts(end: StepEnd): Partial<StepForm> {
  switch (end.type) {
    case 'time':
      return { durationText: formatDuration(end.durationS) };
    case 'distance':
      return { distanceText: formatStepDistance(end.distanceM) };
    case 'button':
      return {};
    case 'heartRate':
      return { bpmText: String(end.bpm), durationText: formatDuration(end.timeLimitS) };
  }
}

export function createStepForm({ kind, end, window }: IntervalStep): StepForm {
  return {
    ...DEFAULT_END_TEXTS,
    ...formatEndTexts(end),
    kind,
    endType: end.type,
    hasCues: window !== undefined,
    window: window ?? getDefaultWindow('hr', 'range'),
  };
}

/** Only a recovery can end by heart rate, so any other kind falls back to the time limit. */
export function changeStepKind(form: StepForm, kind: StepKind): StepForm {
  const isEndAllowed = kind === 'recovery' || form.endType !== 'heartRate';
  return { ...form, kind, endType: isEndAllowed ? form.endType : 'time' };
}

function checkLimits(
  value: number,
  { min, max }: { min: number; max: number },
  formatLimit: (limit: number) => string
): FieldResult {
  if (value >= min && value <= max) return { value };
  return { value: null, error: `Enter ${formatLimit(min)} to ${formatLimit(max)}.` };
}

export function validateDuration(text: string): FieldResult {
  const durationS = parseStepDuration(text);
  if (durationS === null) return { value: null, error: 'Enter a time like 4:30, 90 s or 10 min.' };
  return checkLimits(durationS, STEP_DURATION_LIMITS_S, formatStepDuration);
}

export function validateDistance(text: string, units: Units): FieldResult {
  const distanceM = parseStepDistance(text, units);
  if (distanceM === null)
    return { value: null, error: 'Enter a distance like 400 m, 2 km or 1 mi.' };
  return checkLimits(distanceM, STEP_DISTANCE_LIMITS_M, formatStepDistance);
}

export function validateBpm(text: string): FieldResult {
  const { min, max } = METRIC_LIMITS.hr;
  const value = parseInteger(text.replace(/bpm\s*$/i, ''), { min, max });
  return value === null
    ? { value, error: `Enter a whole number from ${min} to ${max}.` }
    : { value };
}

export function parseStepEnd(form: StepForm, units: Units): StepEnd | null {
  const durationS = validateDuration(form.durationText).value;
  const distanceM = validateDistance(form.distanceText, units).value;
  const bpm = validateBpm(form.bpmText).value;
  const type = form.endType;
  switch (type) {
    case 'time':
      return durationS === null ? null : { type, durationS };
    case 'distance':
      return distanceM === null ? null : { type, distanceM };
    case 'button':
      return { type };
    case 'heartRate':
      return bpm === null || durationS === null ? null : { type, bpm, timeLimitS: durationS };
  }
}

/** Returns null if a field in use is invalid. */
export function parseStepForm(form: StepForm, units: Units): IntervalStep | null {
  const { kind, hasCues, window } = form;
  const end = parseStepEnd(form, units);
  if (!end || (hasCues && findWindowError(window))) return null;
  return hasCues ? { kind, end, window } : { kind, end };
}
