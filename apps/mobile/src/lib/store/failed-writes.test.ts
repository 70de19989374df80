import * as fc from "fast-check";

import { addFasts } from "@/lib/rules/fasts/debts";
import { emptyLedger } from "@/lib/rules/ledger";
import { addMissedPrayers, makeUpPrayers } from "@/lib/rules/prayers/counts";
import { logDay } from "@/lib/rules/prayers/daily-log";
import { reversal } from "@/lib/rules/rule";
import { countRecitation } from "@/lib/rules/tallies";
import { ledgerAfter, TODAY } from "@test/support/rules";
import { seededHistory } from "@test/support/seeded-history";
import {
  disksDuring,
  diskWith,
  failOn,
  launch,
  ledgerOn,
  litterOn,
  tap,
} from "@test/support/stores";

const mine = seededHistory({ days: 45, today: TODAY });
const theirs = seededHistory({ days: 120, today: TODAY, language: "ar", seed: 2 });
const bytesOn = (disk) => Buffer.byteLength([...disk.values()].join(""));
const mend = (storage) =>
  Object.assign(storage, { beforeStep() {}, afterStep() {}, capacity: Infinity });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ["every write fails", { beforeStep: failOn(/./) }],
  ["the head cannot be written", { beforeStep: failOn(/head/) }],
  ["a page reports failure yet lands", { afterStep: failOn(/page/) }],
  ["the head reports failure yet lands", { afterStep: failOn(/head/) }],
  ["the disk is full", { capacity: 0 }],
])("when %s", (_, trouble) => {
  async function troubledPhone() {
    const phone = await launch(await diskWith(mine));
    Object.assign(phone.storage, trouble);
    return phone;
  }

  test("taps stay in memory, the failure shows, and a retry saves them", async () => {
    const { store, storage } = await troubledPhone();
    await tap(store, makeUpPrayers(["fajr"]));
    await tap(store, makeUpPrayers(["fajr"]));
    expect(store.getState().saveFailed).toBe(true);
    const inMemory = await store.readWhole();
    expect(inMemory.prayerTotals.fajr.pending).toBe(mine.prayerTotals.fajr.pending - 2);

    mend(storage);
    await jest.advanceTimersByTimeAsync(5000);
    expect(store.getState().saveFailed).toBe(false);
    expect(await ledgerOn(storage.values)).toEqual(inMemory);
    expect(litterOn(storage.values)).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("retries do not pile up pages", async () => {
    const { store, storage } = await troubledPhone();
    await tap(store, makeUpPrayers(["fajr"]));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(store.getState().saveFailed).toBe(true);
    expect(litterOn(storage.values).length).toBeLessThanOrEqual(2);
  });

  test.each([
    ["an import", (store) => store.replace(theirs)],
    [
      "an import after an unsaved tap and its undo",
      async (store) => {
        const { before, after } = await tap(store, makeUpPrayers(["fajr"]));
        await tap(store, reversal(before, after));
        await store.replace(theirs);
      },
    ],
  ])("%s fails and changes nothing", async (_, work) => {
    const { store, storage } = await troubledPhone();
    await expect(work(store)).rejects.toThrow(/disk/i);
    expect(await store.readWhole()).toEqual(mine);
    expect(await ledgerOn(storage.values)).toEqual(mine);
  });
});

test("an import that fills the disk gives the room back", async () => {
  const { store, storage } = await launch(await diskWith(mine));
  storage.capacity = bytesOn(storage.values) + 60_000;
  await expect(store.replace(theirs)).rejects.toThrow("full");
  expect(litterOn(storage.values)).toEqual([]);
  await tap(store, makeUpPrayers(["fajr"]));
  expect(store.getState().saveFailed).toBe(false);
});

test("a disk that a killed import left full takes the next tap", async () => {
  const killed = await launch(await diskWith(mine));
  const disk = (await disksDuring(killed.storage, () => killed.store.replace(theirs)))[8];
  const { store, storage } = await launch(disk);
  storage.capacity = bytesOn(disk);
  await tap(store, makeUpPrayers(["fajr"]));
  expect(store.getState().saveFailed).toBe(false);
});

test("Delete all that cannot begin rejects and keeps everything", async () => {
  const { store, storage } = await launch(await diskWith(mine));
  storage.beforeStep = failOn(/head/);
  await expect(store.wipe()).rejects.toThrow("disk");
  expect(await store.readWhole()).toEqual(mine);
  expect(await ledgerOn(storage.values)).toEqual(mine);
});

test("Delete all keeps trying to remove keys that would not go", async () => {
  const { store, storage } = await launch(await diskWith(mine));
  storage.beforeStep = failOn(/page/);
  await store.wipe();
  expect(store.getState()).toMatchObject({ ledger: emptyLedger("en"), saveFailed: true });
  mend(storage);
  await jest.advanceTimersByTimeAsync(5000);
  expect([storage.values.size, store.getState().saveFailed]).toEqual([0, false]);
});

test("under any mix of failures and a kill, the disk holds a state that was asked for", async () => {
  const small = ledgerAfter(
    TODAY,
    addFasts(2, 1447, null),
    logDay("2020-03-01", { asr: "missed" }),
  );
  const works = {
    prayer: (store) => store.act(addMissedPrayers({ fajr: 1 })),
    fast: (store) => store.act(addFasts(1, null, null)),
    oldLog: (store) => store.act(logDay("2020-03-01", { asr: "missed" })),
    oldUnlog: (store) => store.act(logDay("2020-03-01", { asr: "unset" })),
    supplication: (store) => store.act(countRecitation({ id: "tasbih", target: 100 }, 1)),
    restore: (store) => store.replace(small).catch(() => undefined),
    wipe: (store) => store.wipe().catch(() => undefined),
    retry: (store) => store.save(),
  };
  const names = fc.array(fc.constantFrom(...Object.keys(works)), { minLength: 4 });
  const fates = fc.array(fc.constantFrom("ok", "ok", "ok", "ok", "fails", "lands"), {
    minLength: 30,
  });
  const property = fc.asyncProperty(names, fates, async (steps, fateOfStep) => {
    const { store, storage } = await launch();
    let step = -1;
    storage.beforeStep = () => failOn(/fails/)(fateOfStep[++step]);
    storage.afterStep = () => failOn(/lands/)(fateOfStep[step]);
    const asked = [small, emptyLedger("en")];
    const disks = await disksDuring(storage, async () => {
      for (const name of steps) {
        await works[name](store);
        asked.push(await store.readWhole());
      }
      await store.save();
    });
    for (const disk of disks) expect(asked).toContainEqual(await ledgerOn(disk));

    mend(storage);
    await store.save();
    expect(await ledgerOn(storage.values)).toEqual(asked.at(-1));
    await tap(store, addFasts(1, null, null));
    expect(litterOn(storage.values)).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
}, 60_000);
