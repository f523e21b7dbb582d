import type { ReactElement } from 'react';

import { useIsReadOnly } from '@/features/watch-sync';
import { ListCard, SwitchRow } from '@/shared/ui';

import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { formatSensitivity } from '../lib/formatSensitivity';
import { SegmentedSetting } from './SegmentedSetting';
import { WarmUpSetting } from './WarmUpSetting';

export function CueSettingsCard(): ReactElement {
  const { sensitivity, units, isQuietWhenStopped } = useSettings((settings) => settings);
  const updateSettings = useUpdateSettings();
  const isReadOnly = useIsReadOnly();

  return (
    <ListCard>
      <SegmentedSetting
        name="sensitivity"
        title="Sensitivity"
        description={formatSensitivity(sensitivity, units)}
        options={[
          { value: 'normal', label: 'Normal' },
          { value: 'relaxed', label: 'Relaxed' },
        ]}
      />
      <SwitchRow
        title="Quiet when stopped"
        subtitle="No “Speed up” at a red light"
        isOn={isQuietWhenStopped}
        isDisabled={isReadOnly}
        onChange={(isOn) => updateSettings({ isQuietWhenStopped: isOn })}
      />
      <WarmUpSetting />
    </ListCard>
  );
}
