import { isDeepStrictEqual } from "node:util";

import { daysThrough } from "@/lib/rules/calendar/days";
import { addFasts, deleteFasts, setFastStatus } from "@/lib/rules/fasts/debts";
import { addMissedPrayers, makeUpPrayers, undoEntry } from "@/lib/rules/prayers/counts";
import { logDay } from "@/lib/rules/prayers/daily-log";
import { entriesOf, readMonth, writeMonths } from "@/lib/rules/prayers/history";
import { DAILY_PRAYERS } from "@/lib/rules/records";
import { reversal } from "@/lib/rules/rule";
import { addToCounter, countRecitation } from "@/lib/rules/tallies";
import { markZakatPaid, saveZakat } from "@/lib/rules/zakat/dues";
import { applyRules, ledgerAfter, momentOn, TODAY, zakatDraft } from "@test/support/rules";
import { seededHistory } from "@test/support/seeded-history";
import { diskWith, launch, ledgerOn, litterOn, shelvesOn, tap } from "@test/support/stores";

import { exportBackup, pickBackup } from "./backup-transfer";
import { HEAD_KEY } from "./stored-format";

jest.setTimeout(60_000);

const KB = 1000;
const largestValue = (disk) =>
  Math.max(...[...disk.values()].map((text) => Buffer.byteLength(text)));
const takeWritten = (storage) => storage.writes.splice(0).reduce((sum, bytes) => sum + bytes, 0);
const middleOf = (list) => list[Math.floor(list.length / 2)];
const choosing = (choose) => (ledger, moment) => choose(ledger)(ledger, moment);

const firstMonth = seededHistory({ days: 30, today: TODAY });
const thirtyYears = seededHistory({ days: 10_957, today: TODAY });
let thirtyYearDisk;
beforeAll(async () => {
  thirtyYearDisk = await diskWith(thirtyYears);
});

function withTapsThisMonth(ledger, length) {
  const { newId, timestamp: createdAt } = momentOn();
  const event = { prayer: "asr", kind: "missed", count: 1, date: TODAY, createdAt };
  const taps = Array.from({ length }, () => ({ id: newId(), ...event }));
  const prayerEvents = [...ledger.history["2027-01"].prayerEvents, ...taps];
  return writeMonths(ledger, { "2027-01": { prayerEvents } });
}

describe.each([
  ["thirty years", "2011-12", async () => thirtyYearDisk],
  [
    "3,000 earlier fasts",
    "2026-12",
    () => diskWith(applyRules(firstMonth, TODAY, addFasts(3000, null, "menstruation"))),
  ],
  ["21,260 taps in one month", "2027-01", () => diskWith(withTapsThisMonth(firstMonth, 21_260))],
])("with %s stored", (_, oldMonth, createDisk) => {
  let store, storage;
  beforeAll(async () => {
    ({ store, storage } = await launch(await createDisk()));
  });

  test("no value is over 256 KB", () => {
    expect(largestValue(storage.values)).toBeLessThanOrEqual(256 * KB);
  });

  test.each([
    ["making up a day of prayers", makeUpPrayers(DAILY_PRAYERS)],
    [
      "settling a fast",
      choosing(({ fastDebts }) => setFastStatus(middleOf(fastDebts).id, "fidya")),
    ],
    ["deleting the first fast", choosing(({ fastDebts }) => deleteFasts([fastDebts[0].id]))],
    ["deleting the last fast", choosing(({ fastDebts }) => deleteFasts([fastDebts.at(-1).id]))],
    ["logging today", logDay(TODAY, { asr: "missed", isha: "missed" })],
    ["logging an old day", logDay(`${oldMonth}-02`, { asr: "missed", isha: "missed" })],
    [
      "undoing an old entry",
      choosing((ledger) =>
        undoEntry(middleOf(entriesOf(readMonth(ledger, oldMonth).prayerEvents))),
      ),
    ],
    ["a supplication", countRecitation({ id: "tasbih", target: 100 }, 1)],
    ["the counter", addToCounter("free", 1)],
    ["paying Zakat", choosing(({ zakatDues }) => markZakatPaid(zakatDues.at(-1).id))],
  ])("%s writes at most 100 KB, and so does taking it back", async (_, rule) => {
    const { before, after } = await tap(store, rule);
    const written = [takeWritten(storage)];
    await tap(store, reversal(before, after));
    written.push(takeWritten(storage));
    expect(Math.min(...written)).toBeGreaterThan(0);
    expect(Math.max(...written)).toBeLessThanOrEqual(100 * KB);
    expect(litterOn(storage.values)).toEqual([]);
  });
});

test("a page of the longest records is under 256 KB", async () => {
  const longest = (length, end = "") => end.padStart(length, "\u0001");
  const dues = Array.from({ length: 200 }, (_, index) =>
    saveZakat(zakatDraft({ id: longest(64, `${index}`), note: longest(200) })),
  );
  expect(largestValue(await diskWith(ledgerAfter(TODAY, ...dues)))).toBeLessThan(256 * KB);
});

test("a month entered tap by tap takes about as few pages as an imported one", async () => {
  const { store, storage, clock } = await launch();
  for (const day of daysThrough("2027-01-01", "2027-01-31")) {
    clock.set(`${day}T09:00:00Z`);
    for (let taps = 0; taps < 10; taps++) await tap(store, addMissedPrayers({ fajr: 1 }));
    await tap(store, logDay(day, { fajr: "prayed" }));
  }
  expect(shelvesOn(storage.values)["2027-01"].length).toBeLessThanOrEqual(5);
});

describe("after thirty years", () => {
  test("a start reads no old history and writes nothing", async () => {
    const { store, storage } = await launch(thirtyYearDisk);
    const monthsRead = Object.entries(shelvesOn(thirtyYearDisk))
      .filter(([name, keys]) => /^\d/.test(name) && keys.some((key) => storage.reads.includes(key)))
      .map(([name]) => name);
    expect(monthsRead).toEqual(["2026-12", "2027-01"]);
    expect(storage.writes).toEqual([]);
    expect(store.getState().ledger.prayerTotals).toEqual(thirtyYears.prayerTotals);
  });

  test("the head, which every tap writes, is about as small as in the first month", async () => {
    const first = (await diskWith(firstMonth)).get(HEAD_KEY);
    expect(thirtyYearDisk.get(HEAD_KEY).length).toBeLessThan(first.length * 1.2);
  });

  test("an export restores whole on another phone, with progress that only rises", async () => {
    const [old, fresh] = [await launch(thirtyYearDisk), await launch()];
    const progress = [[], [], []];
    await exportBackup(old.store, old.files, (share) => progress[0].push(share));
    fresh.files.toPick = Buffer.from(old.files.shared[0].text);
    const picked = await pickBackup(fresh.files, (share) => progress[1].push(share));
    await fresh.store.replace(picked, (share) => progress[2].push(share));

    const restored = { ...(await ledgerOn(fresh.storage.values)), backup: thirtyYears.backup };
    expect(isDeepStrictEqual(restored, thirtyYears)).toBe(true);
    for (const shares of progress) {
      expect(shares).toEqual(shares.toSorted((a, b) => a - b));
      expect(new Set(shares).size).toBeGreaterThan(2);
      expect(shares.at(-1)).toBe(1);
    }
    for (const { store } of [old, fresh]) {
      expect(Object.keys(store.getState().ledger.history)).toEqual(["2026-12", "2027-01"]);
    }
  });
});
