import assert, { AssertionError } from 'node:assert/strict';

import type { SimulatorProcess } from '../dev/simulator-bridge/simulatorProcess';
import { applyStep } from './applyStep';
import { checkNoOrphanedData, checkNothingIsPending } from './checks/checkNothingIsPending';
import { checkRuns } from './checks/checkRuns';
import { checkSettings } from './checks/checkSettings';
import { createSimulation, type Simulation } from './createSimulation';
import { NO_LINK_FAULTS } from './devices/createChannel';
import { generateSchedule } from './generateSchedule';

/** Longer than the phone repeats a `start`, plus the longest delay of a message. */
const IN_FLIGHT_TIMEOUT_S = 180;
/** Longer than the watch's retry interval for runs, and than the health store's longest delay. */
const CONVERGENCE_TIMEOUT_S = 390;
/** Longer than either device's retry interval for settings. */
const RETRY_TIMEOUT_S = 60;

/** Neither relaunches a running app nor reconnects a reachable link, so retries must suffice. */
async function stopFaults(simulation: Simulation): Promise<void> {
  const { phone, channel, sendToWatch, advanceTime } = simulation;
  const { watchLink } = phone.services;
  channel.setFaults(NO_LINK_FAULTS);
  simulation.conditions.healthSyncDelayS = 0;
  phone.getProcess()?.cancelPendingKill();
  Object.assign(phone.storageConditions, { pendingFault: null, delayMs: 0 });
  await applyStep(simulation, { type: 'setPhoneHealth', access: 'granted' });
  await sendToWatch({ type: 'clearFaults' }, { type: 'launch' }, { type: 'end' });
  if (!watchLink.isReachable()) watchLink.setConnection('reachable');
  phone.openApp();
  await advanceTime(IN_FLIGHT_TIMEOUT_S);
  // A delayed `start` or a slow recovery can have begun a run since.
  await sendToWatch({ type: 'end' }, { type: 'done' });
}

async function openAppAndCheckGuarantees(simulation: Simulation): Promise<void> {
  simulation.phone.openApp();
  await simulation.advanceTime(1);
  const stores = simulation.phone.getStores();
  assert(stores, 'The phone app did not start');
  checkSettings(simulation, stores);
  await checkRuns(simulation, stores);
  checkNothingIsPending(simulation, stores);
}

async function checkConvergence(simulation: Simulation): Promise<void> {
  const { phone, channel, sendToWatch, advanceTime } = simulation;
  await advanceTime(CONVERGENCE_TIMEOUT_S);
  await openAppAndCheckGuarantees(simulation);
  const sentCount = channel.countSent();
  await advanceTime(RETRY_TIMEOUT_S);
  assert(channel.countSent() === sentCount, 'A device is still resending');

  // A relaunch shows that the data is on disk.
  phone.getProcess()?.kill();
  await sendToWatch({ type: 'kill' }, { type: 'launch' });
  phone.openApp();
  await advanceTime(RETRY_TIMEOUT_S);
  await openAppAndCheckGuarantees(simulation);
  checkNoOrphanedData(simulation);
}

/** Runs the schedule of `seed`, stops the faults, and returns the first violation or null. */
export async function findViolation(
  simulator: SimulatorProcess,
  seed: number
): Promise<string | null> {
  const simulation = await createSimulation(simulator, seed);
  let stage = '';
  try {
    for (const [index, step] of generateSchedule(seed).entries()) {
      stage = `Step ${index}`;
      await applyStep(simulation, step);
      await simulation.advanceTime(0);
    }
    stage = 'After the faults';
    await stopFaults(simulation);
    await checkConvergence(simulation);
    return null;
  } catch (error) {
    if (error instanceof AssertionError) return `${stage}: ${error.message}`;
    throw new Error(`Schedule ${seed} crashed. ${stage}`, { cause: error });
  } finally {
    simulation.stop();
  }
}
