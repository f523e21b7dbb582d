import { startSimulator } from '../dev/simulator-bridge/simulatorProcess';
import { findViolation } from './findViolation';

export interface ScheduleResult {
  seed: number;
  violation: string | null;
}

/** Sends each result to the parent process. `endSeed` is exclusive. */
async function runSeedRange([firstSeed, endSeed, stride]: number[]): Promise<void> {
  const simulator = startSimulator();
  for (let seed = firstSeed; seed < endSeed; seed += stride) {
    const result: ScheduleResult = { seed, violation: await findViolation(simulator, seed) };
    process.send?.(result);
  }
  simulator.stop();
}

void runSeedRange(process.argv.slice(2).map(Number));
