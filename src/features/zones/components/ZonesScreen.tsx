import type { ReactElement } from 'react';

import { useApplyWindow } from '@/features/live-run';
import { ProfileRow, useSettings } from '@/features/settings';
import { PairingBanner, useIsReadOnly } from '@/features/watch-sync';
import { computeZoneBounds } from '@/shared/model';
import { AppText, BackHeader, ListCard, navigateBack, Screen, SectionLabel } from '@/shared/ui';

import { useAgeDraft } from '../hooks/useAgeDraft';
import { AgeCard } from './AgeCard';
import { ZoneList } from './ZoneList';

export function ZonesScreen(): ReactElement {
  const { maxHr, restingHr } = useSettings((settings) => settings);
  const { applyWindow, confirmationDialog } = useApplyWindow();
  const isReadOnly = useIsReadOnly();
  const ageDraft = useAgeDraft();

  const profile = { age: ageDraft.age, maxHr, restingHr };
  const zoneBounds = computeZoneBounds(profile);
  const instruction = zoneBounds
    ? 'Tap a zone to use it as your window'
    : 'Enter your age to see your zones';

  return (
    <Screen header={<BackHeader title="Zones from age" />}>
      <PairingBanner />
      <AgeCard draft={ageDraft} profile={profile} />

      <SectionLabel>{isReadOnly ? 'Heart-rate zones' : instruction}</SectionLabel>
      <ZoneList
        zoneBounds={zoneBounds}
        onSelect={isReadOnly ? undefined : (window) => applyWindow(window, navigateBack)}
      />

      <SectionLabel>Personal zones</SectionLabel>
      <ListCard>
        <ProfileRow name="maxHr" />
        <ProfileRow name="restingHr" />
      </ListCard>
      <AppText variant="caption" color="textCaption" align="center">
        {restingHr === null
          ? 'Zones are percentages of your maximum heart rate.'
          : 'Zones are percentages of your heart-rate reserve, the range from resting to maximum.'}
      </AppText>
      {confirmationDialog}
    </Screen>
  );
}
