/** Returns a function that starts each task once the earlier ones have settled. */
export function createTaskQueue(): <T>(task: () => Promise<T>) => Promise<T> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller handles the rejection; the queue only waits for it.
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
