/**
 * @returns {(task: () => Promise<T>) => Promise<T>} A function that runs each task after the
 *   previous one has settled.
 * @template T
 */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    // The caller receives the rejection; the queue only needs to know that the task is over.
    tail = result.catch(() => {});
    return result;
  };
}
