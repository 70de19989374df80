import { MAX_BACKUP_BYTES } from "@/lib/rules/backup/format";
import { isBackupStale } from "@/lib/rules/backup/freshness";
import { makeUpPrayers } from "@/lib/rules/prayers/counts";
import { changeSettings } from "@/lib/rules/settings";
import { TODAY } from "@test/support/rules";
import { seededHistory } from "@test/support/seeded-history";
import { diskWith, failOn, launch, tap } from "@test/support/stores";

import { exportBackup, pickBackup } from "./backup-transfer";

const mine = seededHistory({ days: 50, today: TODAY });
const ignore = () => {};

test("an export holds old history and taps that could not be saved", async () => {
  const { store, storage, files } = await launch(await diskWith(mine));
  storage.beforeStep = failOn(/./);
  await tap(store, makeUpPrayers(["fajr"]));
  await exportBackup(store, files, ignore);
  storage.beforeStep = ignore;
  await store.save();
  expect(files.shared).toMatchObject([
    { name: "wafa-backup-2027-01-07.json", mimeType: "application/json" },
  ]);
  files.toPick = Buffer.from(files.shared[0].text);
  expect(await pickBackup(files, ignore)).toEqual(await store.readWhole());
});

test("a file that would be refused is not shared", async () => {
  const counters = [...mine.counters, { ...mine.counters[0] }];
  const { store, files } = await launch(await diskWith({ ...mine, counters }));
  await expect(exportBackup(store, files, ignore)).rejects.toMatchObject({ reason: "duplicate" });
  expect(files.shared).toEqual([]);
});

test("an export that cannot be shared does not count as one", async () => {
  const { store, files } = await launch(await diskWith(mine));
  files.share = () => Promise.reject(new Error("No room"));
  await expect(exportBackup(store, files, ignore)).rejects.toThrow("No room");
  expect(store.getState().ledger.backup).toEqual(mine.backup);
});

test("a backup goes stale 90 days after the first record that it lacks", async () => {
  const { store, files, clock } = await launch(await diskWith(mine));
  await exportBackup(store, files, ignore);
  await tap(store, changeSettings({ theme: "dark" }));
  expect(store.getState().ledger.backup).toEqual({ exportedOn: TODAY, changedSince: null });
  for (const day of ["2027-03-01", "2027-04-01"]) {
    clock.set(`${day}T09:00:00Z`);
    await tap(store, makeUpPrayers(["fajr"]));
  }
  const { backup } = store.getState().ledger;
  expect(isBackupStale(backup, "2027-05-29")).toBe(false);
  expect(isBackupStale(backup, "2027-05-30")).toBe(true);
});

test("a tap made while the share sheet is open counts as a change since the export", async () => {
  const { store, files } = await launch(await diskWith(mine));
  files.share = () => tap(store, makeUpPrayers(["fajr"]));
  await exportBackup(store, files, ignore);
  expect(store.getState().ledger.backup).toEqual({ exportedOn: TODAY, changedSince: TODAY });
});

test("cancelling the picker gives nothing", async () => {
  expect(await pickBackup((await launch()).files, ignore)).toBeNull();
});

test("a file over 50 MB is refused before it is read", async () => {
  const read = jest.fn();
  const files = { pick: async () => ({ size: MAX_BACKUP_BYTES + 1, read }) };
  await expect(pickBackup(files, ignore)).rejects.toMatchObject({ reason: "tooLarge" });
  expect(read).not.toHaveBeenCalled();
});

test("a bad file changes nothing", async () => {
  const disk = await diskWith(mine);
  const { store, storage, files } = await launch(disk);
  files.toPick = Buffer.from('{"app": "wafa", "version": 1, "fastDebts": [');
  await expect(pickBackup(files, ignore).then(store.replace)).rejects.toMatchObject({
    reason: "truncated",
  });
  expect(await store.readWhole()).toEqual(mine);
  expect(storage.values).toEqual(disk);
});
