import { addFasts } from "@/lib/rules/fasts/debts";
import { makeUpPrayers } from "@/lib/rules/prayers/counts";
import { logDay } from "@/lib/rules/prayers/daily-log";
import { ledgerAfter, TODAY } from "@test/support/rules";
import { seededHistory } from "@test/support/seeded-history";
import {
  disksDuring,
  diskWith,
  failOn,
  launch,
  ledgerOn,
  litterOn,
  shelvesOn,
  tap,
} from "@test/support/stores";

import { exportBackup } from "./backup-transfer";
import { HEAD_KEY } from "./stored-format";

const OLD_MONTH = "2026-11";
const mine = seededHistory({ days: 45, today: TODAY });
const backup = ledgerAfter(TODAY, addFasts(2, 1447, null), logDay("2026-11-01", { asr: "missed" }));

const pageOf = (disk, shelf) => shelvesOn(disk)[shelf][0];
const edit = (disk, key, from, to) => disk.set(key, disk.get(key).replace(from, to));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchDamaged(damage) {
  const sound = await diskWith(mine);
  const damaged = new Map(sound);
  damage(damaged);
  const phone = await launch(damaged);
  await phone.store.loadMonths([OLD_MONTH]);
  return { ...phone, sound, damaged };
}

describe.each([
  ["a head that is cut short", "unreadable", (disk) => edit(disk, HEAD_KEY, /.{200}$/, "")],
  ["a head with a wrong value", "unreadable", (disk) => edit(disk, HEAD_KEY, '"pending":', "$&-")],
  ["a lost head", "unreadable", (disk) => disk.delete(HEAD_KEY)],
  ["a lost list page", "unreadable", (disk) => disk.delete(pageOf(disk, "fastDebts"))],
  [
    "a list page with a wrong value",
    "unreadable",
    (disk) => edit(disk, pageOf(disk, "fastDebts"), "pending", "owed"),
  ],
  [
    "a page that the system cannot read",
    "unreadable",
    (disk) => edit(disk, pageOf(disk, "counters"), /$/, " ".repeat(2_200_000)),
  ],
  ["a lost index of months", "unreadable", (disk) => disk.delete(pageOf(disk, "months"))],
  ["a lost page of this month", "unreadable", (disk) => disk.delete(pageOf(disk, "2027-01"))],
  [
    "a garbled page of an old month",
    "unreadable",
    (disk) => disk.set(pageOf(disk, OLD_MONTH), "[{"),
  ],
  [
    "a newer version's data",
    "newer",
    (disk) =>
      edit(disk, HEAD_KEY, '"version":1', '"version":2').set("wafa/page/x", "?").set("wafa/y", "?"),
  ],
])("%s", (_, phase, damage) => {
  test("is reported, and neither overwritten nor exported", async () => {
    const { store, storage, files, damaged } = await launchDamaged(damage);
    expect(store.getState().phase).toBe(phase);
    await store.open();
    expect(await store.act(logDay(`${OLD_MONTH}-01`, { asr: "missed" }))).toBe("unreadable");
    await expect(exportBackup(store, files, () => {})).rejects.toThrow();
    await store.save();
    expect(store.getState().phase).toBe(phase);
    expect(storage.values).toEqual(damaged);
    expect(files.shared).toEqual([]);
  });

  test("opens whole on a retry, once the trouble has passed", async () => {
    const { store, storage, sound } = await launchDamaged(damage);
    for (const [key, value] of sound) await storage.setItem(key, value);
    await store.open();
    expect(await store.readWhole()).toEqual(mine);
    expect(store.getState().phase).toBe("ready");
  });

  test("gives way to a backup, and stays as it is until the backup is whole", async () => {
    const { store, storage, sound, damaged } = await launchDamaged(damage);
    for (const disk of await disksDuring(storage, () => store.replace(backup))) {
      const untouched = [...sound.keys()].every((key) => disk.get(key) === damaged.get(key));
      if (!untouched) expect(await ledgerOn(disk)).toEqual(backup);
    }
    expect(store.getState().phase).toBe("ready");
    expect(await store.readWhole()).toEqual(backup);
    expect(litterOn(storage.values)).toEqual([]);
  });

  test("outlasts a restore that fails", async () => {
    const { store, storage, damaged } = await launchDamaged(damage);
    storage.beforeStep = failOn(/head/);
    for (let tries = 0; tries < 2; tries++) {
      await expect(store.replace(backup)).rejects.toThrow("disk");
      await store.open();
      await store.save();
    }
    expect([...damaged].filter(([key, value]) => storage.values.get(key) !== value)).toEqual([]);
  });

  test("can be given up to start again", async () => {
    const { store, storage } = await launchDamaged(damage);
    await store.wipe();
    expect([store.getState().phase, storage.values.size]).toEqual(["ready", 0]);
    await tap(store, addFasts(3, 1447, null));
    expect((await ledgerOn(storage.values)).fastDebts).toHaveLength(3);
  });
});

test("a restore that reports failure yet lands keeps its pages after a retry and a tap", async () => {
  const { store, storage } = await launchDamaged((disk) => disk.delete(HEAD_KEY));
  storage.afterStep = failOn(/head/);
  await expect(store.replace(backup)).rejects.toThrow("disk");
  storage.afterStep = () => {};
  await store.open();
  await tap(store, addFasts(1, null, null));
  const ledger = await ledgerOn(storage.values);
  expect(ledger.fastDebts).toHaveLength(3);
  expect(ledger.history).toEqual(backup.history);
});

test("life can go on beside an unreadable old month, whose pages are kept", async () => {
  const { store, storage, sound } = await launchDamaged((disk) =>
    disk.set(pageOf(disk, OLD_MONTH), "[{"),
  );
  await store.open();
  await tap(store, makeUpPrayers(["fajr"]));
  const key = pageOf(sound, OLD_MONTH);
  expect(storage.values.get(key)).toBe("[{");
  const mended = await ledgerOn(new Map(storage.values).set(key, sound.get(key)));
  expect(mended.history[OLD_MONTH]).toEqual(mine.history[OLD_MONTH]);
  expect(mended.prayerTotals.fajr.pending).toBe(mine.prayerTotals.fajr.pending - 1);
});
