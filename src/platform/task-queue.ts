/** Returns a function that runs its tasks one after another. A rejection reaches only its caller. */
export function createTaskQueue(): (task: () => Promise<void>) => Promise<void> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
