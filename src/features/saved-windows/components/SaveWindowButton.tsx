import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useSettings } from '@/features/settings';
import { formatWindow } from '@/shared/format';
import { MAX_SAVED_WINDOW_COUNT, type TargetWindow } from '@/shared/model';
import { Button, Dialog, NameDialog } from '@/shared/ui';

import { useSavedWindows } from '../hooks/useSavedWindows';

interface SaveWindowButtonProps {
  window: TargetWindow;
  isDisabled: boolean;
  style: StyleProp<ViewStyle>;
}

export function SaveWindowButton({
  window,
  isDisabled,
  style,
}: SaveWindowButtonProps): ReactElement {
  const { savedWindows, addWindow } = useSavedWindows();
  const units = useSettings((settings) => settings.units);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const dialog =
    savedWindows.length < MAX_SAVED_WINDOW_COUNT ? (
      <NameDialog
        title="Save window"
        name=""
        defaultName={formatWindow(window, units)}
        onSave={(name) => addWindow(window, name)}
        onClose={() => setIsDialogOpen(false)}
      />
    ) : (
      <Dialog
        title={`You can keep ${MAX_SAVED_WINDOW_COUNT} windows`}
        message="Delete one from Saved windows to make room for this one."
        dismissLabel="OK"
        onDismiss={() => setIsDialogOpen(false)}
      />
    );

  return (
    <>
      <Button
        label="Save window"
        variant="card"
        icon="bookmark-plus-outline"
        isDisabled={isDisabled}
        onPress={() => setIsDialogOpen(true)}
        style={style}
      />
      {isDialogOpen && dialog}
    </>
  );
}
