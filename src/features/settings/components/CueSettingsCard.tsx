import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useIsReadOnly } from '@/features/watch-sync';
import { Card, Divider, ListRow } from '@/shared/ui';
import { useColors } from '@/theme';

import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { formatSensitivity } from '../lib/formatSensitivity';
import { SegmentedSetting } from './SegmentedSetting';
import { WarmUpSetting } from './WarmUpSetting';

export function CueSettingsCard(): ReactElement {
  const colors = useColors();
  const { sensitivity, units, isQuietWhenStopped } = useSettings((settings) => settings);
  const updateSettings = useUpdateSettings();
  const isReadOnly = useIsReadOnly();

  return (
    <Card hasPadding={false}>
      <SegmentedSetting
        name="sensitivity"
        title="Sensitivity"
        description={formatSensitivity(sensitivity, units)}
        options={[
          { value: 'normal', label: 'Normal' },
          { value: 'relaxed', label: 'Relaxed' },
        ]}
      />
      <Divider />
      <ListRow
        title="Quiet when stopped"
        subtitle="No “Speed up” at a red light"
        trailing={
          // On iOS, Switch aligns itself to the top of its parent.
          <View>
            <Switch
              aria-label="Quiet when stopped"
              value={isQuietWhenStopped}
              disabled={isReadOnly}
              trackColor={{ true: colors.inRangeMark, false: colors.fill }}
              onValueChange={(value) => updateSettings({ isQuietWhenStopped: value })}
            />
          </View>
        }
      />
      <Divider />
      <WarmUpSetting />
    </Card>
  );
}
