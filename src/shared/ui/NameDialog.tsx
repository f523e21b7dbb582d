import type { ReactElement } from 'react';

import { Dialog } from './Dialog';
import { useNameField, type NameFieldOptions } from './useNameField';

interface NameDialogProps extends NameFieldOptions {
  title: string;
}

export function NameDialog({ title, ...options }: NameDialogProps): ReactElement {
  const { nameField, saveAction } = useNameField(options);
  return (
    <Dialog title={title} confirmAction={saveAction} onDismiss={options.onClose}>
      {nameField}
    </Dialog>
  );
}
