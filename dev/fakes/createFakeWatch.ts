import { getSettingsValues } from '@/features/settings/lib/syncedSettings';
import { STEP_KIND_LABELS } from '@/shared/format';
import {
  decodeMessage,
  encodeMessage,
  getDefaultWindow,
  type LiveRun,
  type Run,
  type Settings,
  type SettingsPayload,
  type StartPayload,
  type StatusPayload,
  type TargetWindow,
} from '@/shared/model';

import { convertToWorkout, createRun, getSpeedMps, getSteadyHr } from '../synthetic';
import type { FakeHealthStore } from './createFakeHealthStore';
import type { FakeWatchLink } from './createFakeWatchLink';

const STATUS_INTERVAL_S = 2;

/** Acknowledges settings and reports a run that stays in range. It decides no cue. */
export interface FakeWatch {
  /** The settings last received from the phone. */
  getSettings(): Settings | undefined;
  /** Makes the watch refuse to start. */
  setMissingPermission(permission: StatusPayload['missingPermission']): void;
  /** Starts a run on the watch, or changes the fields of the one in progress. */
  startRun(fields?: Partial<LiveRun>): void;
  /** Ends the run, and delivers a full-length synthetic run with the same target. */
  endRun(): void;
  /** Saves the run's workout and sends `runSaved`. */
  deliverRun(run: Run): void;
}

function getTargetFields(window: TargetWindow): Partial<LiveRun> {
  const speedMps = getSpeedMps(window);
  const value = window.metric === 'hr' ? getSteadyHr(speedMps) : 1000 / speedMps;
  return { window, displayedValue: Math.round(value) };
}

function createLiveRun(window: TargetWindow): LiveRun {
  return {
    runId: `run-${Date.now()}`,
    start: new Date().toISOString(),
    cueState: 'inRange',
    statusLabel: 'In range',
    durationS: 0,
    distanceM: 0,
    secondsInWindow: 0,
    secondsMoving: 0,
    ...getTargetFields(window),
  };
}

export function createFakeWatch(link: FakeWatchLink, healthStore: FakeHealthStore): FakeWatch {
  let received: SettingsPayload | undefined;
  let request: StartPayload | undefined;
  let liveRun: LiveRun | undefined;
  let missingPermission: StatusPayload['missingPermission'];
  let statusTimer: ReturnType<typeof setInterval> | undefined;

  function sendStatus(): void {
    const json = encodeMessage('status', {
      acknowledgedRevisionId: received?.revisionId,
      phase: liveRun ? 'running' : 'idle',
      missingPermission,
      liveRun,
    });
    link.sendFromWatch({ json, transport: liveRun ? 'immediate' : 'context' });
  }

  function advanceRun(): void {
    if (liveRun && liveRun.cueState !== 'paused') {
      liveRun.durationS += STATUS_INTERVAL_S;
      liveRun.distanceM += STATUS_INTERVAL_S * getSpeedMps(liveRun.window);
      liveRun.secondsMoving += STATUS_INTERVAL_S;
      if (liveRun.cueState === 'inRange') liveRun.secondsInWindow += STATUS_INTERVAL_S;
    }
    sendStatus();
  }

  function startRun(fields: Partial<LiveRun> = {}): void {
    const storedWindow = received?.settings.activeWindow.value ?? getDefaultWindow('hr', 'range');
    liveRun = { ...(liveRun ?? createLiveRun(fields.window ?? storedWindow)), ...fields };
    statusTimer ??= setInterval(advanceRun, STATUS_INTERVAL_S * 1000);
    sendStatus();
  }

  function deliverRun(run: Run): void {
    healthStore.addWorkout(convertToWorkout(run.summary));
    link.sendFromWatch({ json: encodeMessage('runSaved', run), transport: 'file' });
  }

  function endRun(): void {
    if (!liveRun) return;
    const { runId, start, window } = liveRun;
    const { plan, environment } = request ?? {};
    clearInterval(statusTimer);
    liveRun = request = statusTimer = undefined;
    sendStatus();
    deliverRun(createRun({ runId, start, window, plan, environment }));
  }

  function applySettings(payload: SettingsPayload): void {
    received = payload;
    const { value: window, updatedAt } = payload.settings.activeWindow;
    if (liveRun && updatedAt > liveRun.start) liveRun = { ...liveRun, ...getTargetFields(window) };
    sendStatus();
  }

  function applyStart(payload: StartPayload): void {
    if (liveRun || missingPermission) return sendStatus();
    request = payload;
    const firstStep = payload.plan?.blocks[0].steps[0];
    if (!firstStep) return startRun({ window: payload.window });
    startRun({ window: firstStep.window, stepLabel: STEP_KIND_LABELS[firstStep.kind] });
  }

  link.attachWatch({
    receiveMessage({ json }) {
      const result = decodeMessage(json);
      if (result.status !== 'valid') throw new Error(`The phone sent an invalid message: ${json}`);
      if (result.value.type === 'settings') applySettings(result.value.payload);
      if (result.value.type === 'start') applyStart(result.value.payload);
    },
  });

  return {
    startRun,
    endRun,
    deliverRun,
    getSettings: () => received && getSettingsValues(received.settings),
    setMissingPermission(permission) {
      missingPermission = permission;
    },
  };
}
