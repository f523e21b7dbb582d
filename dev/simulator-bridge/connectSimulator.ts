import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RunSummary } from '@/shared/model';
import { createTaskQueue } from '@/shared/storage';

import type { FakeServices } from '../fakes';
import { convertToWorkout, getSpeedMps, type Effort } from '../synthetic';
import { createSensorFeed } from './createSensorFeed';
import type { Cue, SimulatorInput, SimulatorOutput, SimulatorState } from './protocol';

interface SimulatedWatchState {
  connection: 'connecting' | 'open' | 'closed';
  effort: Effort;
  run: SimulatorState['run'];
  displayedValue: number | null;
  /** Newest first. `count` is the number of consecutive repeats. */
  cues: { cue: Cue; count: number }[];
  summary: RunSummary | null;
}

export interface SimulatedWatch {
  store: StoreApi<SimulatedWatchState>;
  sendInputs(...inputs: SimulatorInput[]): Promise<void>;
  advanceTime(durationS: number): Promise<void>;
}

function addCue(cues: SimulatedWatchState['cues'], cue: Cue): SimulatedWatchState['cues'] {
  const [latest, ...earlier] = cues;
  if (latest?.cue === cue) return [{ cue, count: latest.count + 1 }, ...earlier];
  return [{ cue, count: 1 }, ...cues];
}

/** Replaces the fake watch with the simulator behind the bridge, fed synthetic sensor data. */
export function connectSimulator(
  port: number,
  { watchLink, healthStore }: FakeServices
): SimulatedWatch {
  const socket = new WebSocket(`ws://127.0.0.1:${port}`);
  const opened = new Promise((resolve) => socket.addEventListener('open', resolve));
  const enqueue = createTaskQueue();
  const origin = new Date();
  const store = createStore<SimulatedWatchState>(() => ({
    connection: 'connecting',
    effort: 'onTarget',
    run: null,
    displayedValue: null,
    cues: [],
    summary: null,
  }));
  let readSensors = createSensorFeed();
  let t = 0;

  function handleOutput(output: SimulatorOutput): void {
    switch (output.type) {
      case 'message':
        if (output.fileName) void sendInputs({ type: 'finishTransfer', fileName: output.fileName });
        return watchLink.sendFromWatch(output);
      case 'workoutSaved':
        return healthStore.addWorkout(
          convertToWorkout(JSON.parse(output.workout.summaryJson).summary)
        );
      case 'runStarted':
        readSensors = createSensorFeed();
        return store.setState({ displayedValue: null, cues: [], summary: null });
      case 'runSummary':
        return store.setState({ summary: output.summary });
      case 'cue':
        return store.setState(({ cues }) => ({ cues: addCue(cues, output.cue) }));
      case 'tick':
        return store.setState({ displayedValue: output.displayedValue });
      case 'state':
        return store.setState({ connection: 'open', run: output.run });
    }
  }

  async function exchangeInputs(inputs: SimulatorInput[]): Promise<void> {
    await opened;
    socket.send(
      JSON.stringify([...inputs, { type: 'getState' }].map((input) => ({ t, ...input })))
    );
    const reply = await new Promise<MessageEvent>((resolve) => (socket.onmessage = resolve));
    JSON.parse(reply.data).forEach(handleOutput);
  }

  /** Keeps the watch's wall clock equal to the phone's, however far `t` has skipped ahead. */
  function createClockInput(): SimulatorInput {
    return { type: 'setClockOffset', offsetS: (Date.now() - origin.getTime()) / 1000 - t };
  }

  function sendInputs(...inputs: SimulatorInput[]): Promise<void> {
    return enqueue(() => exchangeInputs([createClockInput(), ...inputs]));
  }

  function advanceTime(durationS: number): Promise<void> {
    const { effort } = store.getState();
    return enqueue(async () => {
      for (let second = 0; second < durationS; second++) {
        const { run } = store.getState();
        const sensorInputs = run ? readSensors(getSpeedMps(run.window, effort)) : [];
        t++;
        await exchangeInputs([createClockInput(), ...sensorInputs]);
      }
    });
  }

  void enqueue(() => exchangeInputs([{ type: 'reset', origin: origin.toISOString() }]));
  watchLink.attachWatch({
    receiveMessage: (message) => void sendInputs({ type: 'message', ...message }),
    launchApp: (options) => void sendInputs({ type: 'launchFromPhone', ...options }),
    setReachable: (isReachable) => void sendInputs({ type: 'setReachable', isReachable }),
  });
  const clockTimer = setInterval(() => advanceTime(1), 1000);
  socket.addEventListener('close', () => {
    clearInterval(clockTimer);
    store.setState({ connection: 'closed' });
  });

  return { store, sendInputs, advanceTime };
}
