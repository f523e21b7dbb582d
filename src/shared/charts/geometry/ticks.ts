import type { Domain } from './scale';

export interface Tick {
  /** In points along the axis. */
  position: number;
  label: string;
}

/** Returns the first of the ascending `steps` that `span` holds at most `maxStepCount` times. */
export function selectTickStep(span: number, steps: number[], maxStepCount: number): number {
  return steps.find((step) => Math.floor(span / step) <= maxStepCount) ?? steps[steps.length - 1];
}

/** Lists the multiples of `step` within the domain. */
export function listTickValues({ min, max }: Domain, step: number): number[] {
  const values = [];
  for (let value = Math.ceil(min / step) * step; value <= max; value += step) values.push(value);
  return values;
}

/** Returns `ticks` and each of `candidates` that is at least `minSpacing` from those before it. */
export function addSpacedTicks(ticks: Tick[], candidates: Tick[], minSpacing: number): Tick[] {
  const spacedTicks = [...ticks];
  for (const candidate of candidates) {
    const hasSpace = spacedTicks.every(
      ({ position }) => Math.abs(position - candidate.position) >= minSpacing
    );
    if (hasSpace) spacedTicks.push(candidate);
  }
  return spacedTicks;
}
