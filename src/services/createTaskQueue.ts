type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after all earlier tasks have settled. */
export function createTaskQueue(): EnqueueTask {
  let lastResult: Promise<unknown> = Promise.resolve();

  return function enqueueTask(task) {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
