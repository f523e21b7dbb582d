import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/shared/ui';
import { SPACING } from '@/theme';

import { removeItem, swapItems } from '../lib/planEdits';

interface ReorderButtonsProps<Item> {
  /** Names the item for VoiceOver. */
  label: string;
  items: Item[];
  index: number;
  onChange: (items: Item[]) => void;
}

/** Moves or removes the item at `index`. */
export function ReorderButtons<Item>({
  label,
  items,
  index,
  onChange,
}: ReorderButtonsProps<Item>): ReactElement {
  return (
    <View style={styles.buttons}>
      <IconButton
        label={`Move ${label} up`}
        icon="arrow-up"
        color="textPrimary"
        isDisabled={index === 0}
        onPress={() => onChange(swapItems(items, index, index - 1))}
      />
      <IconButton
        label={`Move ${label} down`}
        icon="arrow-down"
        color="textPrimary"
        isDisabled={index === items.length - 1}
        onPress={() => onChange(swapItems(items, index, index + 1))}
      />
      <IconButton
        label={`Remove ${label}`}
        icon="trash-can-outline"
        color="errorText"
        onPress={() => onChange(removeItem(items, index))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -SPACING.sm },
});
