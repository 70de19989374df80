import { readFileSync } from "node:fs";
import { join } from "node:path";

import { readBackup } from "@/lib/rules/backup/read";
import { pendingFasts } from "@/lib/rules/fasts/overview";
import { logDay } from "@/lib/rules/prayers/daily-log";
import { finish, launch, ledgerOn, litterOn, tap } from "@test/support/stores";

// These files stand for what users already hold. They are never edited: if a test here fails, the
// app needs a migration. A new format version adds a pair of its own.
const read = (name) => readFileSync(join(__dirname, "frozen", name));
const backup = read("backup-v1.json");
const disk = new Map(Object.entries(JSON.parse(read("store-v1.json"))));

describe.each([
  [
    "backup",
    async () => finish(readBackup(backup)),
    { exportedOn: "2027-03-15", changedSince: null },
  ],
  ["store", () => ledgerOn(disk), { exportedOn: "2027-03-01", changedSince: "2027-03-15" }],
])("the version 1 %s", (_, open, freshness) => {
  test("gives the same debt", async () => {
    const ledger = await open();
    expect(pendingFasts(ledger.fastDebts)).toBe(6);
    expect(ledger.prayerTotals).toEqual({
      fajr: { pending: 4252, madeUp: 1 },
      dhuhr: { pending: 29, madeUp: 0 },
      asr: { pending: 30, madeUp: 0 },
      maghrib: { pending: 30, madeUp: 0 },
      isha: { pending: 30, madeUp: 0 },
      witr: { pending: 7, madeUp: 1 },
    });
    expect(ledger.monthlyChange).toEqual({
      "2026-10": [4370, 7],
      "2026-12": [0, 0],
      "2027-02": [1, 1],
      "2027-03": [0, -1],
    });
    expect(ledger.zakatDues).toMatchObject([
      { dueDate: "1448-09-29", paidOn: "2027-03-15", successorId: ledger.zakatDues[2].id },
      { dueDate: "2028-02-29", calendar: "gregorian", status: "upcoming" },
      { dueDate: "1449-09-29", originalDay: 30, note: 'الذهب و"المدخرات"\n2.5% 🌙' },
    ]);
    expect(ledger.backup).toEqual(freshness);
  });

  test("gives every record with every field", async () => {
    const ledger = await open();
    const { app, version, exportedOn, prayerCounters, ...records } = JSON.parse(backup);
    const months = Object.keys(ledger.history)
      .sort()
      .map((month) => ledger.history[month]);
    expect({
      ...ledger,
      reminders: Object.values(ledger.reminders),
      dailyLogs: months.flatMap(({ dailyLogs }) => dailyLogs),
      prayerEvents: months.flatMap(({ prayerEvents }) => prayerEvents),
    }).toMatchObject(records);
  });
});

test("the version 1 store takes a change to its old history", async () => {
  const { store, storage } = await launch(disk, "2040-01-01T09:00:00Z");
  await tap(store, logDay("2026-10-06", { isha: "missed" }));
  const ledger = await ledgerOn(storage.values);
  expect(ledger.prayerTotals.isha.pending).toBe(31);
  expect(ledger.history["2026-10"].prayerEvents).toHaveLength(9);
  expect(litterOn(storage.values)).toEqual([]);
});
