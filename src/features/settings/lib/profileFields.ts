import {
  AGE_LIMITS,
  getMaxHr,
  MAX_HR_LIMITS,
  RESTING_HR_LIMITS,
  type HeartRateProfile,
} from '@/shared/model';

export type ProfileFieldName = keyof HeartRateProfile;

interface ProfileField {
  title: string;
  description: string;
  inputLabel: string;
  limits: { min: number; max: number };
  /** Whether blank input clears the value. */
  isOptional: boolean;
}

export const PROFILE_FIELDS: Record<ProfileFieldName, ProfileField> = {
  age: {
    title: 'Age',
    description: 'Holdpace estimates your heart-rate zones from your age.',
    inputLabel: 'Your age',
    limits: AGE_LIMITS,
    isOptional: false,
  },
  maxHr: {
    title: 'Maximum heart rate',
    description:
      'The highest you’ve seen in a race or a test. Leave it empty to use the estimate from your age.',
    inputLabel: 'Beats per minute',
    limits: MAX_HR_LIMITS,
    isOptional: true,
  },
  restingHr: {
    title: 'Resting heart rate',
    description:
      'With this, zones divide the range between your resting and maximum heart rates. Leave it empty to use the maximum alone.',
    inputLabel: 'Beats per minute',
    limits: RESTING_HR_LIMITS,
    isOptional: true,
  },
};

export function formatLimitsMessage(name: ProfileFieldName): string {
  const { min, max } = PROFILE_FIELDS[name].limits;
  return `Enter a whole number from ${min} to ${max}`;
}

export function formatProfileValue(profile: HeartRateProfile, name: ProfileFieldName): string {
  const value = profile[name];
  if (value !== null) return name === 'age' ? String(value) : `${value} bpm`;
  return name === 'maxHr' && profile.age !== null ? `${getMaxHr(profile)}, from age` : 'Not set';
}
