import { useEffect, useEffectEvent, useState } from 'react';

import { useSettings, useUpdateSettings } from '@/features/settings';
import { parseInteger } from '@/shared/format';
import { AGE_LIMITS } from '@/shared/model';

export interface AgeDraft {
  text: string;
  /** Null unless `text` is a valid age. */
  age: number | null;
  isEdited: boolean;
  setText: (text: string) => void;
  /** Stores a valid age. Also runs when the screen closes. */
  saveAge: () => void;
}

/** Holds typed text back from the settings, or typing "105" would store 10 on the way. */
export function useAgeDraft(): AgeDraft {
  const storedAge = useSettings((settings) => settings.age);
  const updateSettings = useUpdateSettings();
  const [editedText, setEditedText] = useState<string | null>(null);

  const text = editedText ?? String(storedAge ?? '');
  const age = parseInteger(text, AGE_LIMITS);

  function saveAge(): void {
    if (age === null) return;
    updateSettings({ age });
    setEditedText(null);
  }

  const saveLatestAge = useEffectEvent(saveAge);
  useEffect(() => () => saveLatestAge(), []);

  return { text, age, isEdited: editedText !== null, setText: setEditedText, saveAge };
}
