type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in order. A rejection affects no other task. */
export function createTaskQueue(): Enqueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/** Serializes `task`. All calls made before an execution starts share that execution. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createTaskQueue();
  let pendingTask: Promise<void> | null = null;
  return () => {
    pendingTask ??= enqueue(() => {
      pendingTask = null;
      return task();
    });
    return pendingTask;
  };
}
