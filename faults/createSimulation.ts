import assert from 'node:assert/strict';

import { install } from '@sinonjs/fake-timers';

import type { OutgoingMessage } from '@/services';
import { decodeMessage } from '@/shared/model';

import { createSensorFeed } from '../dev/simulator-bridge/createSensorFeed';
import type {
  SimulatorInput,
  SimulatorOutput,
  SimulatorState,
  SimulatorWorkout,
} from '../dev/simulator-bridge/protocol';
import type { SimulatorProcess } from '../dev/simulator-bridge/simulatorProcess';
import { convertToWorkout, createRandom, getSpeedMps, type Effort } from '../dev/synthetic';
import { createEditLog, type EditLog } from './checks/createEditLog';
import { createRunLog, type RunLog } from './checks/createRunLog';
import { createChannel, type Channel } from './devices/createChannel';
import { createPhone, type Phone } from './devices/createPhone';

const ORIGIN = new Date('2027-01-08T07:00:00.000Z');
const START_EXPIRY_MS = 30_000;
/** The devices exchange messages at least this often. */
const EXCHANGE_INTERVAL_S = { duringRun: 5, idle: 30 };
const MAX_DELIVERY_COUNT_PER_EXCHANGE = 1000;
const LAUNCH_INPUT_TYPES = ['launch', 'launchFromPhone'];

type Delivery =
  | { to: 'watch'; message: OutgoingMessage }
  | { to: 'phone'; message: OutgoingMessage; fileName: string | null };

/** A phone and a watch on one simulated clock. Its methods throw on a violation. */
export interface Simulation {
  phone: Phone;
  channel: Channel<Delivery>;
  editLog: EditLog;
  runLog: RunLog;
  conditions: { healthSyncDelayS: number; effort: Effort };
  playedCues: string[];
  getWatchState(): SimulatorState;
  getWatchClockMs(): number;
  sendToWatch(...inputs: SimulatorInput[]): Promise<void>;
  setClockOffsets(phoneOffsetS: number, watchOffsetS: number): Promise<void>;
  advanceTime(durationS: number): Promise<void>;
  /** Restores the real timers. */
  stop(): void;
}

export async function createSimulation(
  simulator: SimulatorProcess,
  seed: number
): Promise<Simulation> {
  await simulator.sendInputs([{ type: 'reset', origin: ORIGIN, isTickEnabled: false }]);
  const clock = install({
    now: ORIGIN,
    toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  let timeS = 0;
  let watchOffsetS = 0;
  let watchState: SimulatorState;
  let readSensors = createSensorFeed();
  /** Inputs that precede the next ones sent to the watch. */
  const pendingInputs: SimulatorInput[] = [];
  const playedCues: string[] = [];
  const conditions: Simulation['conditions'] = { healthSyncDelayS: 0, effort: 'onTarget' };
  const channel = createChannel<Delivery>(createRandom(seed), () => timeS);
  const editLog = createEditLog();
  const runLog = createRunLog();
  const phone = createPhone({
    onSynced: editLog.recordSynced,
    onKill: () => editLog.resolvePendingEdits('interrupted'),
    onWorkoutDeleted: (runId) => pendingInputs.push({ type: 'deleteWorkout', runId }),
  });
  const { watchLink, healthStore, createId } = phone.services;

  const getWatchClockMs = (): number => ORIGIN.getTime() + (timeS + watchOffsetS) * 1000;

  function syncWorkoutToPhone({ summaryJson }: SimulatorWorkout): void {
    const workout = { ...convertToWorkout(JSON.parse(summaryJson).summary), workoutId: createId() };
    setTimeout(() => healthStore.addWorkout(workout), conditions.healthSyncDelayS * 1000);
  }

  function recordWatchMessage(json: string): void {
    const result = decodeMessage(json);
    if (result.status !== 'valid') assert.fail(`The phone rejects a message: ${result.reason}`);
    const { type, payload } = result.value;
    if (type === 'runSaved') runLog.getRun(payload.summary.runId).sentRuns.push(payload);
  }

  function handleWatchOutput(output: SimulatorOutput): void {
    if (output.type === 'message') {
      const { json, fileName } = output;
      recordWatchMessage(json);
      const isSent = channel.sendMessage({ to: 'phone', message: output, fileName });
      if (fileName && !isSent) pendingInputs.push({ type: 'finishTransfer', fileName });
    } else if (output.type === 'runStarted') {
      runLog.getRun(output.runId);
      readSensors = createSensorFeed();
    } else if (output.type === 'runSummary') {
      runLog.recordEnd(output.summary);
    } else if (output.type === 'workoutSaved') {
      syncWorkoutToPhone(output.workout);
    } else if (output.type === 'cue') {
      playedCues.push(output.cue);
    } else if (output.type === 'state') {
      watchState = output;
      runLog.recordWatchState(output);
    }
  }

  async function sendToWatch(...inputs: SimulatorInput[]): Promise<void> {
    // The state before a launch shows `runLog` whether the app had crashed.
    const allInputs = [...pendingInputs.splice(0), ...inputs].flatMap((input): SimulatorInput[] =>
      LAUNCH_INPUT_TYPES.includes(input.type) ? [{ type: 'getState' }, input] : [input]
    );
    allInputs.push({ type: 'getState', t: inputs.at(-1)?.t ?? timeS });
    const outputs = await simulator.sendInputs(allInputs.map((input) => ({ t: timeS, ...input })));
    outputs.forEach(handleWatchOutput);
  }

  /** Runs the phone until it waits for a timer or a message. */
  async function runPhone(durationS = 0): Promise<void> {
    await clock.tickAsync(durationS * 1000);
    const stores = phone.getStores();
    const hasFailedWrite = stores?.storageStatus.getState().hasFailedWrite;
    if (phone.getProcess()?.isStorageIdle() && !hasFailedWrite)
      editLog.resolvePendingEdits('stored');
    if (stores?.watchSync.getState().syncStatus === 'synced') editLog.recordSynced();
    const lostPaths = watchState.sync ? editLog.findLostSyncedEdits(watchState.sync.settings) : [];
    assert(lostPaths.length === 0, `"Synced" was shown while the watch lacked ${lostPaths}`);
  }

  async function deliverToWatch(message: OutgoingMessage): Promise<void> {
    const { type, sentAt } = JSON.parse(message.json);
    const isExpiredStart =
      type === 'start' && getWatchClockMs() - Date.parse(sentAt) > START_EXPIRY_MS;
    const previousPhase = watchState.phase;
    await sendToWatch({ type: 'message', ...message });
    const hasPhaseChanged = watchState.isAppRunning && watchState.phase !== previousPhase;
    assert(!(isExpiredStart && hasPhaseChanged), `A start that was sent at ${sentAt} began a run`);
  }

  async function exchangeMessages(): Promise<void> {
    for (let count = 0; count < MAX_DELIVERY_COUNT_PER_EXCHANGE; count++) {
      await runPhone();
      while (pendingInputs.length > 0) await sendToWatch();
      const delivery = watchLink.isReachable() ? channel.takeDueMessage() : undefined;
      if (!delivery) return;
      if (delivery.to === 'watch') {
        await deliverToWatch(delivery.message);
      } else {
        const { message, fileName } = delivery;
        watchLink.addToInbox(message.json);
        if (fileName) pendingInputs.push({ type: 'finishTransfer', fileName });
      }
    }
    assert.fail(`Message loop: over ${MAX_DELIVERY_COUNT_PER_EXCHANGE} deliveries in one exchange`);
  }

  function createSensorInputs(durationS: number): SimulatorInput[] {
    if (!watchState.run) return [];
    const speedMps = getSpeedMps(watchState.run.window, conditions.effort);
    return Array.from({ length: durationS }).flatMap((_, index) =>
      readSensors(speedMps).map((input) => ({ ...input, t: timeS + index + 1 }))
    );
  }

  async function advanceTime(durationS: number): Promise<void> {
    const endS = timeS + durationS;
    await exchangeMessages();
    while (timeS < endS) {
      const intervalS = Math.min(
        endS - timeS,
        EXCHANGE_INTERVAL_S[watchState.run ? 'duringRun' : 'idle']
      );
      await sendToWatch(...createSensorInputs(intervalS), {
        type: 'advance',
        t: timeS + intervalS,
      });
      timeS += intervalS;
      await runPhone(intervalS);
      await exchangeMessages();
    }
  }

  async function setClockOffsets(phoneOffsetS: number, offsetS: number): Promise<void> {
    if (phoneOffsetS !== 0 || offsetS !== 0) editLog.recordClockChange();
    clock.setSystemTime(ORIGIN.getTime() + (timeS + phoneOffsetS) * 1000);
    watchOffsetS = offsetS;
    await sendToWatch({ type: 'setClockOffset', offsetS });
  }

  watchLink.attachWatch({
    receiveMessage: (message) => channel.sendMessage({ to: 'watch', message }),
    launchApp: (options) => pendingInputs.push({ type: 'launchFromPhone', ...options }),
    setReachable: (isReachable) => pendingInputs.push({ type: 'setReachable', isReachable }),
  });
  await sendToWatch();
  phone.openApp();
  await exchangeMessages();

  return {
    phone,
    channel,
    editLog,
    runLog,
    conditions,
    playedCues,
    getWatchState: () => watchState,
    getWatchClockMs,
    sendToWatch,
    setClockOffsets,
    advanceTime,
    stop: () => clock.uninstall(),
  };
}
