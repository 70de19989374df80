import { breathe } from "@/lib/queue";
import { emptyLedger } from "@/lib/rules/ledger";
import { addMissedPrayers, makeUpPrayers } from "@/lib/rules/prayers/counts";
import { logDay } from "@/lib/rules/prayers/daily-log";
import { MonthNotLoaded, readMonth, withEntry } from "@/lib/rules/prayers/history";
import { reversal } from "@/lib/rules/rule";
import { addToCounter, FREE_COUNTER } from "@/lib/rules/tallies";
import { createFakeServices } from "@test/fakes/services";
import { createFakeStorage } from "@test/fakes/storage";
import { ledgerAfter, TODAY } from "@test/support/rules";
import { diskWith, launch, ledgerOn, tap } from "@test/support/stores";

import { createLedgerStore } from "./ledger-store";

const OLD_DAY = "2020-03-01";
const mine = ledgerAfter(
  TODAY,
  logDay(OLD_DAY, { asr: "missed" }),
  logDay("2021-05-05", { fajr: "prayed" }),
);

/** Holds every write until the returned function is called. */
function holdWrites(storage) {
  const { setItem } = storage;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  storage.setItem = (key, value) => held.then(() => setItem(key, value));
  return release;
}

test("a new phone opens empty and stores nothing", async () => {
  const { store, storage } = await launch();
  expect(store.getState()).toEqual({
    phase: "ready",
    ledger: emptyLedger("en"),
    today: TODAY,
    saveFailed: false,
  });
  expect(storage.values.size).toBe(0);
});

test("actions wait for the opening and for history, and keep their order", async () => {
  const storage = createFakeStorage(await diskWith(mine));
  const slow = { ...storage, getItem: (key) => breathe().then(() => storage.getItem(key)) };
  const store = createLedgerStore({ ...createFakeServices(), storage: slow });
  void store.open();
  const results = await Promise.all([
    store.act(logDay(OLD_DAY, { asr: "missed", isha: "missed" })),
    store.act(makeUpPrayers(["isha"])),
    store.act(makeUpPrayers(["isha"])),
    store.readWhole(),
  ]);
  expect(results[2]).toBe("nothingOwed");
  expect(results[3].prayerTotals).toMatchObject({
    asr: { pending: 1 },
    isha: { pending: 0, madeUp: 1 },
  });
});

test("taps do not wait for a slow save, and are then saved together", async () => {
  const { store, storage } = await launch(await diskWith(mine));
  const release = holdWrites(storage);
  for (let taps = 0; taps < 33; taps++) await store.act(addToCounter("free", 1));
  release();
  await store.save();
  expect(storage.writes).toHaveLength(4);
  expect((await ledgerOn(storage.values)).counters[0].count).toBe(33);
});

test("a save under way cannot undo an import, and a later tap applies to the import", async () => {
  const { store, storage } = await launch();
  const release = holdWrites(storage);
  await store.act(addMissedPrayers({ fajr: 5 }));
  await store.act(addMissedPrayers({ fajr: 5 }));
  const rest = Promise.all([store.replace(mine), tap(store, makeUpPrayers(["asr"]))]);
  release();
  await rest;
  const { prayerTotals } = await ledgerOn(storage.values);
  expect(prayerTotals).toMatchObject({ fajr: { pending: 0 }, asr: { pending: 0, madeUp: 1 } });
});

test("a preview changes and writes nothing", async () => {
  const { store, storage } = await launch(await diskWith(mine));
  const { after } = await store.preview(logDay(OLD_DAY, { asr: "prayed" }));
  await store.save();
  expect(after.prayerTotals.asr.pending).toBe(0);
  expect(await store.readWhole()).toEqual(mine);
  expect(storage.writes).toEqual([]);
});

test("an undo brings back a month whose pages have been removed", async () => {
  const { store, storage } = await launch(await diskWith(mine));
  const { before, after } = await tap(store, logDay(OLD_DAY, { asr: "unset" }));
  expect(Object.keys((await ledgerOn(storage.values)).history)).toEqual(["2021-05"]);
  await store.loadMonths(["2021-05"]);
  await tap(store, reversal(before, after));
  expect((await ledgerOn(storage.values)).history).toEqual(mine.history);
});

test.each([
  [
    "a setting",
    (ledger) => ({ ...ledger, settings: { ...ledger.settings, fontScale: 2.0000001 } }),
  ],
  ["a record", (ledger) => ({ ...ledger, counters: [{ ...FREE_COUNTER, count: NaN }] })],
  [
    "an event",
    (ledger, moment) =>
      withEntry(ledger, { kind: "missed", date: "1900-01-01" }, { asr: 1 }, moment),
  ],
])("%s that the next start could not read is never taken in", async (_, rule) => {
  const { store, storage } = await launch(await diskWith(mine));
  await expect(store.act(rule)).rejects.toThrow();
  expect(await store.readWhole()).toEqual(mine);
  await tap(store, makeUpPrayers(["asr"]));
  expect((await ledgerOn(storage.values)).prayerTotals.asr).toEqual({ pending: 0, madeUp: 1 });
});

test("a tap is saved even if a listener throws", async () => {
  const { store, storage } = await launch();
  store.subscribe(() => {
    throw new Error("Broken listener");
  });
  await expect(store.act(addMissedPrayers({ fajr: 2 }))).rejects.toThrow("Broken listener");
  await store.save();
  expect((await ledgerOn(storage.values)).prayerTotals.fajr.pending).toBe(2);
});

test("a rule that reads an outdated ledger fails instead of loading for ever", async () => {
  const { store } = await launch(await diskWith(mine));
  const outdated = store.getState().ledger;
  await expect(store.act(() => readMonth(outdated, "2020-03"))).rejects.toThrow(MonthNotLoaded);
});

test("a ledger with part of its history missing replaces nothing", async () => {
  const { store, storage } = await launch(await diskWith(mine));
  await expect(store.replace({ ...mine, history: {} })).rejects.toThrow(MonthNotLoaded);
  expect(storage.writes).toEqual([]);
});

test("a clock that is set back brings its months with it", async () => {
  const { store, clock } = await launch(await diskWith(mine));
  const seen = [];
  store.subscribe(({ today, ledger }) => seen.push([today, Object.keys(ledger.history)]));
  clock.set("2020-04-10T09:00:00Z");
  await store.followClock();
  expect(seen).toEqual([["2020-04-10", ["2020-03"]]]);
});
