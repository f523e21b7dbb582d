import { Linking } from 'react-native';

import type { ButtonAction, IconName } from '@/shared/ui';

import { useHistory } from './useHistory';

interface HealthNotice {
  icon: IconName;
  title: string;
  message: string;
  action: ButtonAction;
}

/** Returns why the health store's runs are missing from the list, or null if none are. */
export function useHealthNotice(): HealthNotice | null {
  const permissionStatus = useHistory((state) => state.permissionStatus);
  const hasReadFailed = useHistory((state) => state.readStatus === 'failed');
  const refreshRuns = useHistory((state) => state.refreshRuns);
  const requestHealthAccess = useHistory((state) => state.requestHealthAccess);

  if (hasReadFailed) {
    return {
      icon: 'alert-circle-outline',
      title: 'Couldn’t read your runs',
      message: 'Health didn’t answer. Nothing was lost.',
      action: { label: 'Retry', onPress: refreshRuns },
    };
  }
  if (permissionStatus === 'denied') {
    return {
      icon: 'heart-off-outline',
      title: 'Allow health access to see runs',
      message: 'Turn on Workouts in Privacy & Security › Health › Holdpace.',
      action: { label: 'Settings', onPress: () => Linking.openSettings() },
    };
  }
  if (permissionStatus === 'notDetermined') {
    return {
      icon: 'heart-outline',
      title: 'Allow health access to see runs',
      message: 'Your runs are kept in Health, and stay on your devices.',
      action: { label: 'Allow', onPress: () => requestHealthAccess().catch(refreshRuns) },
    };
  }
  return null;
}
