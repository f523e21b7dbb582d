import type { ReactElement } from 'react';

import { AppText, ListRow } from '@/shared/ui';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function NotificationsRow(): ReactElement {
  const { status, changePermission } = useNotificationPermission();
  return (
    <ListRow
      title="Notifications"
      subtitle="When a run arrives from your watch"
      trailing={
        status && <AppText color="textSecondary">{status === 'granted' ? 'On' : 'Off'}</AppText>
      }
      onPress={changePermission}
    />
  );
}
