type SerialExecutor = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that starts each task after the previous one has settled. */
export function createSerialExecutor(): SerialExecutor {
  let lastTask = Promise.resolve();
  return function executeTask(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
