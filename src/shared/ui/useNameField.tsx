import { useState, type ReactElement } from 'react';

import { normalizeName } from '@/shared/format';
import { MAX_NAME_LENGTH } from '@/shared/model';

import type { ButtonAction } from './Button';
import { TextField } from './TextField';

export interface NameFieldOptions {
  name: string;
  /** Replaces a blank name. */
  defaultName: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

/** Returns the field and the confirm action of a Dialog that edits a name. */
export function useNameField({ name, defaultName, onSave, onClose }: NameFieldOptions): {
  nameField: ReactElement;
  saveAction: ButtonAction;
} {
  const [text, setText] = useState(name);

  function saveName(): void {
    onSave(normalizeName(text, defaultName));
    onClose();
  }

  const nameField = (
    <TextField
      label={`Name, up to ${MAX_NAME_LENGTH} characters`}
      value={text}
      placeholder={defaultName}
      autoFocus
      selectTextOnFocus
      onChangeText={setText}
      onSubmitEditing={saveName}
    />
  );
  return { nameField, saveAction: { label: 'Save', onPress: saveName } };
}
