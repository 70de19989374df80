export type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A task that fails does not hold up the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** A task that is queued at most once: asking again before it has begun joins the waiting run. */
export function coalesced(queue: Queue, task: () => Promise<void>): () => Promise<void> {
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= queue(() => {
      waiting = null;
      return task();
    }));
}

/** Lets the screen draw and take taps. */
export function breathe(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
