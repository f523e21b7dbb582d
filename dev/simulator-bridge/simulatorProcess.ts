import { execFileSync, spawn, spawnSync } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { createTaskQueue } from '@/shared/storage/taskQueue';

import type { SimulatorInput, SimulatorOutput } from './protocol';

const PACKAGE_PATH = path.join(__dirname, '../watch-simulator');
export const PACKAGE_ARGUMENTS = ['--package-path', PACKAGE_PATH, '--configuration', 'release'];

export interface SimulatorProcess {
  /** Resolves with the outputs that `inputs` cause. Rejects if the process exits first. */
  sendInputs(inputs: SimulatorInput[]): Promise<SimulatorOutput[]>;
  stop(): void;
}

export function isSwiftInstalled(): boolean {
  return spawnSync('swift', ['--version']).status === 0;
}

export function buildSimulator(): void {
  execFileSync('swift', ['build', ...PACKAGE_ARGUMENTS], { stdio: 'inherit' });
}

/** Call `buildSimulator` first. */
export function startSimulator(): SimulatorProcess {
  const child = spawn('swift', ['run', '--skip-build', ...PACKAGE_ARGUMENTS, 'watch-simulator'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  const enqueue = createTaskQueue();
  // A write fails only after an exit, which `readOutputs` reports.
  child.stdin.on('error', () => {});

  async function readOutputs(): Promise<SimulatorOutput[]> {
    const outputs: SimulatorOutput[] = [];
    for (let line = await lines.next(); !line.done; line = await lines.next()) {
      const output = JSON.parse(line.value);
      if (output.type === 'reply') return outputs;
      outputs.push(output);
    }
    throw new Error('watch-simulator exited before its reply; its stderr has the cause');
  }

  async function exchangeLines(inputs: SimulatorInput[]): Promise<SimulatorOutput[]> {
    if (inputs.length === 0) return [];
    const inputsWithReply = [...inputs.slice(0, -1), { ...inputs.at(-1), id: 0 }];
    child.stdin.write(inputsWithReply.map((input) => `${JSON.stringify(input)}\n`).join(''));
    return readOutputs();
  }

  return {
    sendInputs: (inputs) => enqueue(() => exchangeLines(inputs)),
    stop: () => void child.stdin.end(),
  };
}
