import type { IntervalBlock, IntervalStep } from '@/shared/model';

/** An index equal to the array's length addresses a block or a step that is about to be added. */
export interface StepPath {
  blockIndex: number;
  stepIndex: number;
}

/** Replaces the item at `index`, or appends if `index` is the length. */
function setItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index + 1)];
}

export function removeItem<Item>(items: Item[], index: number): Item[] {
  return [...items.slice(0, index), ...items.slice(index + 1)];
}

export function swapItems<Item>(items: Item[], firstIndex: number, secondIndex: number): Item[] {
  const swapped = [...items];
  swapped[firstIndex] = items[secondIndex];
  swapped[secondIndex] = items[firstIndex];
  return swapped;
}

/** Removes the block if `changes` leave it with no steps. */
export function updateBlock(
  blocks: IntervalBlock[],
  blockIndex: number,
  changes: Partial<IntervalBlock>
): IntervalBlock[] {
  const block = { ...blocks[blockIndex], ...changes };
  return setItem(blocks, blockIndex, block).filter(({ steps }) => steps.length > 0);
}

export function setStep(
  blocks: IntervalBlock[],
  { blockIndex, stepIndex }: StepPath,
  step: IntervalStep
): IntervalBlock[] {
  if (blockIndex === blocks.length) return [...blocks, { repeatCount: 1, steps: [step] }];
  const steps = setItem(blocks[blockIndex].steps, stepIndex, step);
  return updateBlock(blocks, blockIndex, { steps });
}

export function removeStep(
  blocks: IntervalBlock[],
  { blockIndex, stepIndex }: StepPath
): IntervalBlock[] {
  const steps = removeItem(blocks[blockIndex].steps, stepIndex);
  return updateBlock(blocks, blockIndex, { steps });
}
