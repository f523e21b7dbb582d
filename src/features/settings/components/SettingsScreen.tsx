import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PairingBanner, SyncBadge } from '@/features/watch-sync';
import { AppText, ListCard, ListRow, Screen, SectionLabel, TabHeader } from '@/shared/ui';

import { CueSettingsCard } from './CueSettingsCard';
import { DisplayPicker } from './DisplayPicker';
import { NotificationsRow } from './NotificationsRow';
import { ProfileRow } from './ProfileRow';
import { SegmentedSetting } from './SegmentedSetting';

export function SettingsScreen(): ReactElement {
  return (
    <Screen hasTabBar header={<TabHeader title="Settings" trailing={<SyncBadge />} />}>
      <PairingBanner />

      <SectionLabel>You</SectionLabel>
      <ListCard>
        <SegmentedSetting
          name="units"
          title="Units"
          options={[
            { value: 'km', label: 'km' },
            { value: 'mi', label: 'mi' },
          ]}
        />
        <ProfileRow name="age" />
        <ProfileRow name="maxHr" />
        <ProfileRow name="restingHr" />
      </ListCard>

      <SectionLabel>Watch display</SectionLabel>
      <DisplayPicker />

      <SectionLabel>Cues</SectionLabel>
      <CueSettingsCard />

      <SectionLabel>More</SectionLabel>
      <ListCard>
        <NotificationsRow />
        <ListRow
          title="Help"
          subtitle="What the taps mean, and what to check"
          onPress={() => router.navigate('/help')}
        />
      </ListCard>
      <AppText variant="caption" color="textCaption" align="center">
        No account. Your runs stay on your devices.
      </AppText>
    </Screen>
  );
}
