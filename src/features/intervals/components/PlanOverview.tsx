import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsReadOnly } from '@/features/watch-sync';
import type { IntervalPlan } from '@/shared/model';
import { AppText, Button, Card, NameDialog } from '@/shared/ui';
import { RADIUS, SPACING, useColors } from '@/theme';

import { formatPlanSummary } from '../lib/planSummary';
import { DEFAULT_PLAN_NAME } from '../lib/planTemplates';
import { PlanProfile } from './PlanProfile';

const PROFILE_HEIGHT = 72;

interface PlanOverviewProps {
  plan: IntervalPlan;
  onRename: (name: string) => void;
}

export function PlanOverview({ plan, onRename }: PlanOverviewProps): ReactElement {
  const colors = useColors();
  const isReadOnly = useIsReadOnly();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <Card style={styles.card}>
      {plan.blocks.length > 0 ? (
        <PlanProfile blocks={plan.blocks} height={PROFILE_HEIGHT} />
      ) : (
        <View style={[styles.emptyProfile, { backgroundColor: colors.fill }]}>
          <AppText color="textSecondary" align="center">
            Add a step to warm up, then a repeat of work and recovery.
          </AppText>
        </View>
      )}
      <View style={styles.caption}>
        <AppText variant="caption" color="textCaption" style={styles.summary}>
          {formatPlanSummary(plan.blocks)}
        </AppText>
        <Button
          label="Rename"
          variant="text"
          isDisabled={isReadOnly}
          onPress={() => setIsRenaming(true)}
        />
      </View>
      {isRenaming && (
        <NameDialog
          title="Rename workout"
          name={plan.name}
          defaultName={DEFAULT_PLAN_NAME}
          onSave={onRename}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  emptyProfile: {
    minHeight: PROFILE_HEIGHT,
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1, paddingVertical: SPACING.sm },
});
