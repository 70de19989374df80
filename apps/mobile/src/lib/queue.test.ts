import { breathe, coalesced, createQueue } from "./queue";

test("runs tasks in order, past a slow one and a failing one", async () => {
  const queue = createQueue();
  const done = [];
  const results = await Promise.allSettled([
    queue(() => breathe().then(() => done.push("slow"))),
    queue(() => Promise.reject(new Error("failed"))),
    queue(async () => done.push("quick")),
  ]);
  expect(done).toEqual(["slow", "quick"]);
  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
});

test("a coalesced task joins a waiting run, but not one that has begun", async () => {
  const task = jest.fn(breathe);
  const ask = coalesced(createQueue(), task);
  const first = ask();
  expect(ask()).toBe(first);
  await Promise.resolve();
  await Promise.all([ask(), ask()]);
  expect(task).toHaveBeenCalledTimes(2);
});
