// Runs tasks one after another, even if the one before failed.
export type TaskQueue = <T>(task: () => Promise<T>) => Promise<T>;

export function taskQueue(): TaskQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
