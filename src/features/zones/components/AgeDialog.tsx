import type { ReactElement } from 'react';

import { ProfileDialog } from '@/features/settings';

/** Asks for the age and stores it. Calls `onDismiss` after Save and after Cancel. */
export function AgeDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  return <ProfileDialog name="age" onDismiss={onDismiss} />;
}
