import { Fragment, type ReactElement } from 'react';

import { useIsReadOnly } from '@/features/watch-sync';
import { STEP_KIND_LABELS } from '@/shared/format';
import type { IntervalBlock } from '@/shared/model';
import { Button, Card, Divider, ListRow } from '@/shared/ui';

import { updateBlock } from '../lib/planEdits';
import { ReorderButtons } from './ReorderButtons';
import { RepeatStepper } from './RepeatStepper';
import { StepRow } from './StepRow';

interface BlockCardProps {
  blocks: IntervalBlock[];
  blockIndex: number;
  isReordering: boolean;
  onChange: (blocks: IntervalBlock[]) => void;
  /** A `stepIndex` past the last step adds one. */
  onEditStep: (stepIndex: number) => void;
}

/** A single step, or a repeat with its count and its steps. */
export function BlockCard({
  blocks,
  blockIndex,
  isReordering,
  onChange,
  onEditStep,
}: BlockCardProps): ReactElement {
  const { repeatCount, steps } = blocks[blockIndex];
  const isReadOnly = useIsReadOnly();
  const canEditSteps = !isReadOnly && !isReordering;

  function changeBlock(changes: Partial<IntervalBlock>): void {
    onChange(updateBlock(blocks, blockIndex, changes));
  }

  function renderBlockButtons(label: string): ReactElement {
    return <ReorderButtons label={label} items={blocks} index={blockIndex} onChange={onChange} />;
  }

  function renderStep(stepIndex: number, buttons: ReactElement): ReactElement {
    return (
      <StepRow
        step={steps[stepIndex]}
        buttons={isReordering && buttons}
        onPress={canEditSteps ? () => onEditStep(stepIndex) : undefined}
      />
    );
  }

  if (repeatCount === 1 && steps.length === 1) {
    const buttons = renderBlockButtons(STEP_KIND_LABELS[steps[0].kind]);
    return <Card hasPadding={false}>{renderStep(0, buttons)}</Card>;
  }

  const stepper = (
    <RepeatStepper
      repeatCount={repeatCount}
      isDisabled={isReadOnly}
      onChange={(count) => changeBlock({ repeatCount: count })}
    />
  );
  return (
    <Card hasPadding={false}>
      <ListRow
        title={isReordering ? `Repeat ${repeatCount}×` : 'Repeat'}
        titleVariant="bodyBold"
        trailing={isReordering ? renderBlockButtons('Repeat') : stepper}
      />
      {steps.map((step, stepIndex) => (
        <Fragment key={stepIndex}>
          <Divider />
          {renderStep(
            stepIndex,
            <ReorderButtons
              label={STEP_KIND_LABELS[step.kind]}
              items={steps}
              index={stepIndex}
              onChange={(reorderedSteps) => changeBlock({ steps: reorderedSteps })}
            />
          )}
        </Fragment>
      ))}
      {canEditSteps && (
        <>
          <Divider />
          <Button
            label="Add to repeat"
            variant="text"
            icon="plus"
            onPress={() => onEditStep(steps.length)}
          />
        </>
      )}
    </Card>
  );
}
