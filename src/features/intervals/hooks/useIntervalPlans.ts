import { useSettings, useUpdateSettings } from '@/features/settings';
import type { IntervalPlan } from '@/shared/model';

interface IntervalPlansResult {
  plans: IntervalPlan[];
  /** Adds `plan`, or replaces the plan with its id. */
  savePlan: (plan: IntervalPlan) => void;
  deletePlan: (id: string) => void;
}

export function useIntervalPlans(): IntervalPlansResult {
  const plans = useSettings((settings) => settings.intervalPlans);
  const updateSettings = useUpdateSettings();

  function listOtherPlans(id: string): IntervalPlan[] {
    return plans.filter((plan) => plan.id !== id);
  }

  return {
    plans,
    savePlan: (plan) => updateSettings({ intervalPlans: [...listOtherPlans(plan.id), plan] }),
    deletePlan: (id) => updateSettings({ intervalPlans: listOtherPlans(id) }),
  };
}
