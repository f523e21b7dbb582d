import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WatchLink } from '@/services';
import type { LiveRun, StartPayload, StatusPayload } from '@/shared/model';

import { sendStartRequest, type StartRequest } from '../lib/sendStartRequest';

const START_TIMEOUT_MS = 10_000;
const STATUS_LIFETIME_MS = 10_000;

export interface LiveRunState {
  /** Is `running` while the watch reports a run, whichever device started it. */
  startStatus: 'idle' | 'starting' | 'running' | 'timedOut';
  liveRun: LiveRun | null;
  missingPermission: NonNullable<StatusPayload['missingPermission']> | null;
  /** Does nothing while a run is starting or running. */
  startRun(options: Omit<StartPayload, 'requestId'>): void;
  receiveStatus(status: StatusPayload, sentAt: string): void;
  /** Cancels the timers and a pending start, and returns to `idle`. */
  resetLiveRun(): void;
}

export type LiveRunStore = StoreApi<LiveRunState>;

interface Dependencies {
  watchLink: WatchLink;
  createId(): string;
}

export function createLiveRunStore({ watchLink, createId }: Dependencies): LiveRunStore {
  let startRequest: StartRequest | undefined;
  /** The start timeout while `starting`, and the expiry of `liveRun` while `running`. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(delayMs: number, callback: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  return createStore<LiveRunState>((set, get) => ({
    startStatus: 'idle',
    liveRun: null,
    missingPermission: null,

    startRun(options) {
      const { startStatus } = get();
      if (startStatus === 'starting' || startStatus === 'running') return;
      set({ startStatus: 'starting', missingPermission: null });
      restartTimer(START_TIMEOUT_MS, () => set({ startStatus: 'timedOut' }));
      startRequest?.cancel();
      startRequest = sendStartRequest(watchLink, { requestId: createId(), ...options });
    },

    receiveStatus(status, sentAt) {
      const { liveRun = null, phase, missingPermission = null } = status;
      const ageMs = Math.max(0, Date.now() - Date.parse(sentAt));
      if (ageMs >= STATUS_LIFETIME_MS) return;
      const isRunInProgress = phase === 'running' || phase === 'paused';
      // The application context omits `liveRun`, so it must not replace the one that is shown.
      if (isRunInProgress && !liveRun && get().liveRun) return;

      startRequest?.receiveStatus(status);
      set({ missingPermission });
      if (isRunInProgress) {
        set({ startStatus: 'running', liveRun });
        restartTimer(STATUS_LIFETIME_MS - ageMs, () => set({ startStatus: 'idle', liveRun: null }));
      } else if (get().startStatus === 'running') {
        get().resetLiveRun();
      } else if (missingPermission) {
        clearTimeout(timer);
        set({ startStatus: 'idle' });
      }
    },

    resetLiveRun() {
      clearTimeout(timer);
      startRequest?.cancel();
      set({ startStatus: 'idle', liveRun: null });
    },
  }));
}
