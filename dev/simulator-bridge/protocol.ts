import type { OutgoingMessage } from '@/services';
import type { LiveRun, RunSummary, SyncedSettings } from '@/shared/model';

export const DEFAULT_BRIDGE_PORT = 8090;

/** dev/watch-simulator/README.md lists each type and its fields. */
export interface SimulatorInput {
  type: string;
  t?: number;
  [field: string]: unknown;
}

export interface SimulatorWorkout {
  runId: string;
  summaryJson: string;
  start: string;
  end: string;
}

export interface SimulatorState {
  isAppRunning: boolean;
  fileNames: string[];
  outstandingFileNames: string[];
  undeliveredMessageCount: number;
  sessionState: 'running' | 'paused' | 'stopped' | null;
  workouts: SimulatorWorkout[];
  hasWriteFailure: boolean | null;
  phase: 'idle' | 'starting' | 'running' | 'paused' | 'ended' | null;
  run: (Omit<LiveRun, 'start' | 'cueState' | 'displayedValue'> & { stepIndex?: number }) | null;
  sync: {
    settings: SyncedSettings;
    unacknowledgedRevisionId?: string;
    pendingRunIds: string[];
  } | null;
}

export type Cue = 'speedUp' | 'easeOff' | 'backInRange' | 'stepChange';

export type SimulatorOutput = { t: number } & (
  | { type: 'tick'; displayedValue: number | null; statusLabel: string }
  | { type: 'cue'; cue: Cue }
  | { type: 'runStarted'; runId: string }
  | { type: 'runSummary'; summary: RunSummary }
  | { type: 'workoutSaved'; workout: SimulatorWorkout }
  | ({ type: 'message'; fileName: string | null } & OutgoingMessage)
  | ({ type: 'state' } & SimulatorState)
);
