import {
  countExpandedSteps,
  MAX_EXPANDED_STEP_COUNT,
  MAX_INTERVAL_PLAN_COUNT,
  type IntervalPlan,
} from '@/shared/model';

/** Returns the message for a limit that saving `plan` would exceed, or null. */
export function findLimitError(
  plan: IntervalPlan,
  storedPlans: IntervalPlan[]
): { title: string; message: string } | null {
  const isNew = storedPlans.every(({ id }) => id !== plan.id);
  if (isNew && storedPlans.length >= MAX_INTERVAL_PLAN_COUNT) {
    return {
      title: `You can keep ${MAX_INTERVAL_PLAN_COUNT} workouts`,
      message: 'Delete one to make room for this one.',
    };
  }
  const stepCount = countExpandedSteps(plan.blocks);
  if (stepCount > MAX_EXPANDED_STEP_COUNT) {
    return {
      title: `A workout can have ${MAX_EXPANDED_STEP_COUNT} steps`,
      message: `This one has ${stepCount}, counting repeats.`,
    };
  }
  return null;
}
