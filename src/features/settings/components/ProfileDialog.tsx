import { useState, type ReactElement } from 'react';

import { parseInteger } from '@/shared/format';
import { Dialog, TextField } from '@/shared/ui';

import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { formatLimitsMessage, PROFILE_FIELDS, type ProfileFieldName } from '../lib/profileFields';

interface ProfileDialogProps {
  name: ProfileFieldName;
  /** Called after Cancel, and after a valid value is saved. */
  onDismiss: () => void;
}

export function ProfileDialog({ name, onDismiss }: ProfileDialogProps): ReactElement {
  const { title, description, inputLabel, limits, isOptional } = PROFILE_FIELDS[name];
  const storedValue = useSettings((settings) => settings[name]);
  const updateSettings = useUpdateSettings();
  const [text, setText] = useState(String(storedValue ?? ''));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const value = parseInteger(text, limits);
  const isValid = value !== null || (isOptional && text.trim() === '');

  function saveValue(): void {
    setHasSubmitted(true);
    if (!isValid) return;
    updateSettings({ [name]: value });
    onDismiss();
  }

  return (
    <Dialog
      title={title}
      message={description}
      confirmAction={{ label: 'Save', onPress: saveValue }}
      onDismiss={onDismiss}
    >
      <TextField
        label={inputLabel}
        value={text}
        error={hasSubmitted && !isValid ? formatLimitsMessage(name) : undefined}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={saveValue}
      />
    </Dialog>
  );
}
