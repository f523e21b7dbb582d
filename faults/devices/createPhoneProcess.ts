import type { Services } from '@/services';

import type { StorageFault } from '../steps';

/** Shared by the phone's successive processes. */
export interface StorageConditions {
  pendingFault: StorageFault | null;
  delayMs: number;
  injectedFaultCount: number;
}

/** One launch of the phone app. After a kill, its service calls have no effect and never settle. */
export interface PhoneProcess {
  services: Services;
  /** Lets `afterOperationCount` more writes, sends and deletions take effect first. */
  kill(afterOperationCount?: number): void;
  cancelPendingKill(): void;
  isStorageIdle(): boolean;
}

function takeFault(conditions: StorageConditions, isRead: boolean): StorageFault['fault'] | null {
  const { pendingFault } = conditions;
  if (!pendingFault || isRead !== (pendingFault.fault === 'failedRead')) return null;
  if (pendingFault.skipCount-- > 0 || pendingFault.count-- <= 0) return null;
  conditions.injectedFaultCount++;
  return pendingFault.fault;
}

export function createPhoneProcess(
  device: Services,
  conditions: StorageConditions,
  onKill: () => void
): PhoneProcess {
  const { storage, watchLink, healthStore } = device;
  let isAlive = true;
  let remainingOperationCount = Infinity;
  let activeStorageCallCount = 0;

  function kill(afterOperationCount?: number): void {
    if (afterOperationCount !== undefined) {
      remainingOperationCount = afterOperationCount;
    } else {
      isAlive = false;
      onKill();
    }
  }

  function runIfAlive<Result>(call: () => Promise<Result>): Promise<Result> {
    return isAlive ? call() : new Promise(() => {});
  }

  function runOperation(operation: () => Promise<void>): Promise<void> {
    if (isAlive && remainingOperationCount-- === 0) kill();
    return runIfAlive(operation);
  }

  async function delayStorageCall<Result>(call: () => Promise<Result>): Promise<Result> {
    activeStorageCallCount++;
    const { delayMs } = conditions;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return runIfAlive(call).finally(() => activeStorageCallCount--);
  }

  function readStorage<Result>(read: () => Promise<Result>): Promise<Result> {
    return delayStorageCall(async () => {
      if (takeFault(conditions, true)) throw new Error('Injected failedRead');
      return read();
    });
  }

  function writeStorage(
    write: () => Promise<void>,
    pairs: readonly (readonly [string, string])[] = []
  ): Promise<void> {
    async function writeOrFail(): Promise<void> {
      const fault = takeFault(conditions, false);
      if (!fault) return write();
      if (fault === 'truncatedWrite') {
        await storage.multiSet(
          pairs.map(([key, value]) => [key, value.slice(0, value.length / 2)])
        );
      }
      throw new Error(`Injected ${fault}`);
    }
    return delayStorageCall(() => runOperation(writeOrFail));
  }

  const services: Services = {
    ...device,
    storage: {
      getItem: (key) => readStorage(() => storage.getItem(key)),
      multiGet: (keys) => readStorage(() => storage.multiGet(keys)),
      getAllKeys: () => readStorage(() => storage.getAllKeys()),
      setItem: (key, value) => writeStorage(() => storage.setItem(key, value), [[key, value]]),
      multiSet: (pairs) => writeStorage(() => storage.multiSet(pairs), pairs),
      removeItem: (key) => writeStorage(() => storage.removeItem(key)),
    },
    watchLink: {
      ...watchLink,
      send: (message) => runOperation(() => watchLink.send(message)),
      confirmMessage: (inboxId) => runOperation(() => watchLink.confirmMessage(inboxId)),
      launchWatchApp: (options) => runOperation(() => watchLink.launchWatchApp(options)),
    },
    healthStore: {
      ...healthStore,
      deleteWorkout: (workoutId) => runOperation(() => healthStore.deleteWorkout(workoutId)),
    },
  };

  return {
    services,
    kill,
    cancelPendingKill: () => kill(Infinity),
    isStorageIdle: () => activeStorageCallCount === 0,
  };
}
