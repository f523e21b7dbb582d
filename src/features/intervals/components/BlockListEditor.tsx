import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsReadOnly } from '@/features/watch-sync';
import type { IntervalBlock } from '@/shared/model';
import { Button, SectionHeader } from '@/shared/ui';
import { SPACING } from '@/theme';

import { useTargetZoneBounds } from '../hooks/useTargetZoneBounds';
import type { StepPath } from '../lib/planEdits';
import { createDefaultRepeat } from '../lib/planTemplates';
import { BlockCard } from './BlockCard';

interface BlockListEditorProps {
  blocks: IntervalBlock[];
  onChange: (blocks: IntervalBlock[]) => void;
  onEditStep: (path: StepPath) => void;
}

export function BlockListEditor({
  blocks,
  onChange,
  onEditStep,
}: BlockListEditorProps): ReactElement {
  const zoneBounds = useTargetZoneBounds();
  const isReadOnly = useIsReadOnly();
  const [isReordering, setIsReordering] = useState(false);
  const canReorder = blocks.length > 0 && !isReadOnly;
  if (isReordering && !canReorder) setIsReordering(false);

  return (
    <>
      {canReorder && (
        <SectionHeader
          title="Steps"
          action={{
            label: isReordering ? 'Done' : 'Reorder',
            onPress: () => setIsReordering(!isReordering),
          }}
        />
      )}
      {blocks.map((_block, blockIndex) => (
        <BlockCard
          key={blockIndex}
          blocks={blocks}
          blockIndex={blockIndex}
          isReordering={isReordering}
          onChange={onChange}
          onEditStep={(stepIndex) => onEditStep({ blockIndex, stepIndex })}
        />
      ))}
      <View style={styles.actions}>
        <Button
          label="Add step"
          variant="card"
          icon="plus"
          isDisabled={isReadOnly}
          onPress={() => onEditStep({ blockIndex: blocks.length, stepIndex: 0 })}
          style={styles.action}
        />
        <Button
          label="Add repeat"
          variant="card"
          icon="repeat"
          isDisabled={isReadOnly}
          onPress={() => onChange([...blocks, createDefaultRepeat(zoneBounds)])}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
