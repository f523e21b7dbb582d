import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { DiscardDialog } from '../components/DiscardDialog';

/** Asks before the screen closes while `hasChanges`. The caller renders the returned dialog. */
export function useDiscardConfirmation(hasChanges: boolean): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function resumeNavigation(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <DiscardDialog
        noun="workout"
        onDiscard={() => resumeNavigation(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
      />
    )
  );
}
