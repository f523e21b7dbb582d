import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { useNameField } from './useNameField';

interface ItemOptionsDialogProps {
  /** What the runner calls the item, in lower case. */
  noun: string;
  name: string;
  defaultName: string;
  onRename: (name: string) => void;
  onDelete: () => void;
  onClose: () => void;
}

/** Offers to rename or delete a list item. All three pages share one mounted Dialog. */
export function ItemOptionsDialog({
  noun,
  name,
  defaultName,
  onRename,
  onDelete,
  onClose,
}: ItemOptionsDialogProps): ReactElement {
  const [page, setPage] = useState<'options' | 'rename' | 'delete'>('options');
  const { nameField, saveAction } = useNameField({ name, defaultName, onSave: onRename, onClose });

  function confirmDelete(): void {
    onDelete();
    onClose();
  }

  switch (page) {
    case 'options':
      return (
        <Dialog title={name} onDismiss={onClose}>
          {/* Delete is opposite its confirm button, so that a double tap cannot press both. */}
          <View style={styles.options}>
            <Button
              label="Delete"
              variant="secondaryDestructive"
              icon="trash-can-outline"
              onPress={() => setPage('delete')}
              style={styles.option}
            />
            <Button
              label="Rename"
              variant="secondary"
              icon="pencil-outline"
              onPress={() => setPage('rename')}
              style={styles.option}
            />
          </View>
        </Dialog>
      );
    case 'rename':
      return (
        <Dialog title={`Rename ${noun}`} confirmAction={saveAction} onDismiss={onClose}>
          {nameField}
        </Dialog>
      );
    case 'delete':
      return (
        <Dialog
          title={`Delete “${name}”?`}
          message={`This ${noun} is removed from your iPhone and your watch. Your past runs stay.`}
          confirmAction={{ label: 'Delete', isDestructive: true, onPress: confirmDelete }}
          onDismiss={onClose}
        />
      );
  }
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: { flex: 1 },
});
