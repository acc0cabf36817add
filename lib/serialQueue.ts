/** Runs tasks one at a time, in the order of their calls. A failed task does not stop the next. */
export interface SerialQueue {
  run<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves once every task that was added before this call has settled. */
  waitUntilIdle(): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();

  return {
    run(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => undefined);
      return result;
    },
    async waitUntilIdle() {
      await lastTask;
    },
  };
}
