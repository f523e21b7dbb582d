import type { SettingsChanges } from '@/features/settings/lib/editSettings';
import type { IntervalPlan, SavedWindow } from '@/shared/model';

import type { SimulatorInput } from '../dev/simulator-bridge/protocol';

export interface LinkFaults {
  dropRate: number;
  duplicateRate: number;
  /** Each message has its own delay, so delays also reorder. */
  maxDelayS: number;
}

/** After `skipCount` reads or writes succeed, the next `count` have the fault. */
export interface StorageFault {
  fault: 'failedRead' | 'failedWrite' | 'truncatedWrite';
  skipCount: number;
  count: number;
}

export type ListEdit =
  | { listName: 'savedWindows'; id: string; item: SavedWindow | null }
  | { listName: 'intervalPlans'; id: string; item: IntervalPlan | null };

/** One event of a schedule. A runner's action does nothing while its app is not running. */
export type Step =
  | { type: 'advanceTime'; durationS: number }
  | { type: 'editSetting'; changes: SettingsChanges }
  | ({ type: 'editList' } & ListEdit)
  | { type: 'startFromPhone'; plan?: IntervalPlan }
  | { type: 'deleteRun'; runIndex: number }
  | { type: 'openPhoneApp' }
  | { type: 'killPhoneApp'; afterOperationCount?: number }
  | ({ type: 'failPhoneStorage' } & StorageFault)
  | { type: 'setPhoneStorageDelay'; delayMs: number }
  | { type: 'setPhoneHealth'; access: 'granted' | 'locked' | 'denied' }
  | { type: 'setHealthSyncDelay'; delayS: number }
  | { type: 'setClockOffsets'; phoneOffsetS: number; watchOffsetS: number }
  | { type: 'setReachable'; isReachable: boolean }
  | ({ type: 'setLinkFaults' } & LinkFaults)
  | { type: 'sendWatchInput'; input: SimulatorInput };
