import { emptyLedger } from "@/lib/rules/ledger";
import { makeUpPrayers } from "@/lib/rules/prayers/counts";
import { createFakeServices } from "@test/fakes/services";
import { createFakeStorage } from "@test/fakes/storage";
import { TODAY } from "@test/support/rules";
import { seededHistory } from "@test/support/seeded-history";
import { disksDuring, diskWith, failOn, ledgerOn, tap } from "@test/support/stores";

import { createRuntime } from "./runtime";
import { HEAD_KEY } from "./stored-format";

const mine = seededHistory({ days: 30, today: TODAY, language: "ar" });
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startApp({ now, ...others } = {}) {
  const storage = createFakeStorage(await diskWith(mine));
  const services = { ...createFakeServices(now), storage, ...others };
  const runtime = createRuntime(services);
  const stop = runtime.start();
  await settle();
  return { ...services, ...runtime, stop };
}

test("an open app follows midnight, until it is stopped", async () => {
  const { store, clock, stop } = await startApp({ now: "2027-01-31T20:59:30Z" });
  expect(store.getState().today).toBe("2027-01-31");
  clock.set("2027-01-31T21:00:00Z");
  await settle(30_000);
  expect(store.getState().today).toBe("2027-02-01");
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test("a tap just after midnight is dated the new day, before any timer has run", async () => {
  const { store, clock } = await startApp();
  clock.set("2027-01-31T21:00:01Z");
  const { after } = await tap(store, makeUpPrayers(["fajr"]));
  expect(after.history["2027-02"].prayerEvents).toMatchObject([{ date: "2027-02-01" }]);
});

test("an opening follows the time zone, and retries a failed save at once", async () => {
  const { store, storage, clock } = await startApp();
  storage.beforeStep = failOn(/./);
  const { after } = await tap(store, makeUpPrayers(["fajr"]));
  await settle();
  storage.beforeStep = () => {};
  clock.set(clock.now(), "Pacific/Honolulu");
  clock.open();
  await settle();
  expect(store.getState()).toMatchObject({ today: "2027-01-06", saveFailed: false });
  expect((await ledgerOn(storage.values)).prayerTotals).toEqual(after.prayerTotals);
});

test("a launch removes the copies that an export left", async () => {
  const { files } = createFakeServices();
  await files.share("backup.json", "application/json", "{}");
  await startApp({ files });
  expect(files.shared).toEqual([]);
});

describe("Delete all", () => {
  test("leaves no key, cached file, notification or audio, even right after a tap", async () => {
    const { store, storage, files, notifier, player, clock, deleteEverything } = await startApp();
    await files.share("backup.json", "application/json", "{}");
    await player.start([{ id: "tasbih", title: "Tasbih", audioFile: "tasbih.mp3" }], 0);
    clock.set("2027-01-08T09:00:00Z");
    expect(notifier.deliverDue()).not.toEqual([]);
    expect(player.getStatus().playing).toBe(true);

    void store.act(makeUpPrayers(["fajr"]));
    await deleteEverything();
    clock.open();
    await settle(120_000);
    expect([...storage.values.keys(), ...files.shared]).toEqual([]);
    expect(notifier.state.getState()).toMatchObject({ scheduled: [], delivered: [] });
    expect(player.getStatus()).toMatchObject({ playing: false, trackId: null });
    expect(store.getState().ledger).toEqual(emptyLedger("ar"));
  });

  test("keeps the reminders when the data could not be deleted", async () => {
    const { storage, notifier, deleteEverything } = await startApp();
    storage.beforeStep = failOn(/./);
    await expect(deleteEverything()).rejects.toThrow("disk");
    expect(notifier.state.getState().scheduled).not.toEqual([]);
  });

  test("is finished by the next launch after a kill", async () => {
    const { store, storage, notifier, stop } = await startApp();
    stop();
    const [, justAfterHead] = await disksDuring(storage, store.wipe);
    expect(justAfterHead.size).toBeGreaterThan(1);
    const next = await startApp({ storage: createFakeStorage(justAfterHead), notifier });
    expect([...next.storage.values.keys()]).toEqual([HEAD_KEY]);
    expect(next.store.getState().ledger).toEqual(emptyLedger("ar"));
    expect(notifier.state.getState().scheduled).toEqual([]);
  });
});
