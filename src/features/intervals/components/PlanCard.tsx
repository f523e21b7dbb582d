import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsReadOnly } from '@/features/watch-sync';
import type { IntervalPlan } from '@/shared/model';
import { AppText, Card, IconButton, Touchable } from '@/shared/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { formatPlanSummary } from '../lib/planSummary';
import { PlanProfile } from './PlanProfile';

interface PlanCardProps {
  plan: IntervalPlan;
  onOpenOptions: () => void;
}

export function PlanCard({ plan, onOpenOptions }: PlanCardProps): ReactElement {
  const isReadOnly = useIsReadOnly();
  return (
    <Card hasPadding={false}>
      <Touchable
        onPress={() => router.navigate(`/interval-plans/${plan.id}`)}
        style={styles.content}
      >
        <View style={styles.text}>
          <AppText variant="heading">{plan.name}</AppText>
          <AppText variant="caption" color="textCaption">
            {formatPlanSummary(plan.blocks)}
          </AppText>
        </View>
        <PlanProfile blocks={plan.blocks} height={44} />
      </Touchable>
      {!isReadOnly && (
        <View style={styles.options}>
          <IconButton
            label={`Options for ${plan.name}`}
            icon="dots-horizontal"
            onPress={onOpenOptions}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  text: { paddingRight: MIN_TOUCH_SIZE },
  options: { position: 'absolute', top: SPACING.s, right: SPACING.s },
});
