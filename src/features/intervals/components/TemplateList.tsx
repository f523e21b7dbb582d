import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/settings';
import { ZONE_COUNT } from '@/shared/model';
import { Icon, ListCard, ListRow, SectionLabel } from '@/shared/ui';
import { SPACING } from '@/theme';

import { useTargetZoneBounds } from '../hooks/useTargetZoneBounds';
import { PLAN_TEMPLATES } from '../lib/planTemplates';
import { PlanProfile } from './PlanProfile';

export function TemplateList(): ReactElement {
  const zoneBounds = useTargetZoneBounds();
  const hasOwnZones = useSettings((settings) => settings.zoneBounds !== null);

  return (
    <View style={styles.list}>
      <SectionLabel>Start from a template</SectionLabel>
      <ListCard>
        {PLAN_TEMPLATES.map((template) => (
          <ListRow
            key={template.id}
            title={template.name}
            titleVariant="bodyBold"
            subtitle={template.purpose}
            trailing={
              <View style={styles.profile}>
                <PlanProfile blocks={template.createBlocks(zoneBounds)} height={28} />
              </View>
            }
            onPress={() => router.navigate(`/interval-plans/new?templateId=${template.id}`)}
          />
        ))}
      </ListCard>
      {!hasOwnZones && (
        <ListCard>
          <ListRow
            title="Add your age to fit the targets"
            subtitle={`They assume a maximum of ${zoneBounds[ZONE_COUNT]} bpm.`}
            leading={<Icon name="heart-pulse" color="primary" size={24} />}
            onPress={() => router.navigate('/zones')}
          />
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  profile: { width: 120 },
});
