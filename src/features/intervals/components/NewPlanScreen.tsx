import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useServices } from '@/services/useServices';

import { useTargetZoneBounds } from '../hooks/useTargetZoneBounds';
import { DEFAULT_PLAN_NAME, PLAN_TEMPLATES } from '../lib/planTemplates';
import { PlanEditor } from './PlanEditor';

export function NewPlanScreen(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const { createId } = useServices();
  const zoneBounds = useTargetZoneBounds();
  const [initialPlan] = useState(() => {
    const template = PLAN_TEMPLATES.find(({ id }) => id === templateId);
    return {
      id: createId(),
      name: template?.name ?? DEFAULT_PLAN_NAME,
      createdAt: new Date().toISOString(),
      blocks: template?.createBlocks(zoneBounds) ?? [],
    };
  });
  return <PlanEditor initialPlan={initialPlan} />;
}
