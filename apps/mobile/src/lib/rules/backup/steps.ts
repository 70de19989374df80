import type { Stepped } from "./format";

const BATCH_SIZE = 500;

/** Hands over the records a batch at a time, so that progress can be drawn between. */
export function* inBatches<Item>(
  items: readonly Item[],
  take: (batch: Item[], start: number) => void,
): Stepped<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield start / items.length;
    take(items.slice(start, start + BATCH_SIZE), start);
  }
}

export function eachInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Stepped<void> {
  return inBatches(items, (batch, start) => batch.forEach((item, at) => visit(item, start + at)));
}

/** Runs one part of a larger job, whose progress it takes from one share to another. */
export function* spanning<Result>(
  from: number,
  to: number,
  work: Stepped<Result>,
): Stepped<Result> {
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}
