import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { buildSimulator, isSwiftInstalled } from '../dev/simulator-bridge/simulatorProcess';
import { generateSchedule } from './generateSchedule';
import type { ScheduleResult } from './worker';

const PROGRESS_INTERVAL = 200;

const optionsSchema = z.object({
  SEED: z.coerce.number().pipe(z.int32()).default(1),
  SCHEDULE_COUNT: z.coerce.number().int().positive().default(2000),
});

/** Returns the seeds that failed. The fake clock is global, so each worker is a process. */
async function runSchedules(firstSeed: number, scheduleCount: number): Promise<number[]> {
  const workerCount = Math.min(availableParallelism(), scheduleCount);
  const failedSeeds: number[] = [];
  let finishedCount = 0;

  function handleResult({ seed, violation }: ScheduleResult): void {
    if (violation) {
      failedSeeds.push(seed);
      console.log(`Seed ${seed}. ${violation}`);
    }
    if (++finishedCount % PROGRESS_INTERVAL === 0) console.log(`Ran ${finishedCount} schedules`);
  }

  async function runWorker(workerIndex: number): Promise<void> {
    const seedRange = [firstSeed + workerIndex, firstSeed + scheduleCount, workerCount];
    const worker = fork(path.join(__dirname, 'worker.ts'), seedRange.map(String));
    worker.on('message', handleResult);
    const [exitCode] = await once(worker, 'close');
    if (exitCode !== 0) throw new Error(`Worker ${workerIndex} exited with code ${exitCode}`);
  }

  await Promise.all(Array.from({ length: workerCount }, (_, index) => runWorker(index)));
  return failedSeeds;
}

function printSchedule(seed: number): void {
  console.log(`\nThe schedule of seed ${seed}:`);
  generateSchedule(seed).forEach((step, index) => console.log(`${index} ${JSON.stringify(step)}`));
  console.log(`\nReplay it with: SEED=${seed} SCHEDULE_COUNT=1 npm run test:faults`);
}

/** Returns the exit code. */
async function main(): Promise<number> {
  const options = optionsSchema.safeParse(process.env);
  if (!options.success) {
    console.error(z.prettifyError(options.error));
    return 1;
  }
  if (!isSwiftInstalled()) {
    console.error('npm run test:faults requires Swift 6, and `swift` is not on PATH.');
    return 1;
  }
  buildSimulator();
  const { SEED, SCHEDULE_COUNT } = options.data;
  const failedSeeds = await runSchedules(SEED, SCHEDULE_COUNT);
  if (failedSeeds.length > 0) printSchedule(Math.min(...failedSeeds));
  console.log(`${failedSeeds.length} of ${SCHEDULE_COUNT} schedules failed, from seed ${SEED}.`);
  return failedSeeds.length > 0 ? 1 : 0;
}

void main().then((exitCode) => (process.exitCode = exitCode));
