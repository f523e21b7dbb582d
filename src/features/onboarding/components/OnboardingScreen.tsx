import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CueList, WINDOW_CUES } from '@/features/help';
import { useHistory } from '@/features/history';
import { usePreferences, WarmUpSetting } from '@/features/settings';
import { PairingBanner, useWatchSync } from '@/features/watch-sync';
import { AppText, Banner, Button, FieldError, ListCard, Screen } from '@/shared/ui';
import { SPACING } from '@/theme';

import { Introduction } from './Introduction';

export function OnboardingScreen(): ReactElement {
  const permissionStatus = useHistory((history) => history.permissionStatus);
  const refreshRuns = useHistory((history) => history.refreshRuns);
  const requestHealthAccess = useHistory((history) => history.requestHealthAccess);
  const updatePreferences = usePreferences((preferences) => preferences.updatePreferences);
  const hasWatch = useWatchSync((sync) => sync.syncStatus !== 'noWatch');
  const [requestStatus, setRequestStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  // A refresh reads the permission status, and never prompts.
  useEffect(() => void refreshRuns(), [refreshRuns]);

  function completeOnboarding(): void {
    updatePreferences({ hasCompletedOnboarding: true });
  }

  async function requestAccess(): Promise<void> {
    setRequestStatus('pending');
    try {
      if ((await requestHealthAccess()) === 'granted') completeOnboarding();
      setRequestStatus('idle');
    } catch {
      setRequestStatus('failed');
    }
  }

  const footer = (
    <>
      {requestStatus === 'failed' ? (
        <FieldError message="Couldn’t open Health. Please try again." align="center" />
      ) : (
        <AppText variant="caption" color="textCaption" align="center">
          No account. Your runs stay on your devices.
        </AppText>
      )}
      {permissionStatus === 'granted' || permissionStatus === 'denied' ? (
        <Button label="Get started" size="large" onPress={completeOnboarding} />
      ) : (
        <>
          <Button
            label="Allow health access"
            icon="heart-outline"
            size="large"
            isBusy={requestStatus === 'pending'}
            onPress={requestAccess}
          />
          <Button label="Not now" variant="text" onPress={completeOnboarding} />
        </>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <Introduction />
        {permissionStatus === 'denied' && (
          <Banner
            variant="warning"
            icon="heart-off-outline"
            title="Health access is off"
            message="To see your runs, turn it on in Settings › Privacy & Security › Health › Holdpace."
          />
        )}
        <PairingBanner />
        <CueList cues={WINDOW_CUES} />
        {hasWatch && (
          <ListCard>
            <WarmUpSetting />
          </ListCard>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
