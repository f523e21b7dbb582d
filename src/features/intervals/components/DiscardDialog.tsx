import type { ReactElement } from 'react';

import { Dialog } from '@/shared/ui';

interface DiscardDialogProps {
  noun: 'workout' | 'step';
  onDiscard: () => void;
  onDismiss: () => void;
}

export function DiscardDialog({ noun, onDiscard, onDismiss }: DiscardDialogProps): ReactElement {
  return (
    <Dialog
      title="Discard your changes?"
      message={`Your edits to this ${noun} haven’t been saved.`}
      dismissLabel="Keep editing"
      confirmAction={{ label: 'Discard', isDestructive: true, onPress: onDiscard }}
      onDismiss={onDismiss}
    />
  );
}
