import { isDeepStrictEqual } from "node:util";

import * as fc from "fast-check";

import { addFasts } from "@/lib/rules/fasts/debts";
import { addMissedPrayers } from "@/lib/rules/prayers/counts";
import { logDay } from "@/lib/rules/prayers/daily-log";
import { isRefusal, reversal, together } from "@/lib/rules/rule";
import { changeSettings } from "@/lib/rules/settings";
import { arbitraryLife } from "@test/support/random-actions";
import { TODAY } from "@test/support/rules";
import { seededHistory } from "@test/support/seeded-history";
import { disksDuring, diskWith, launch, litterOn, tap } from "@test/support/stores";

const DAY_MS = 86_400_000;
const mine = seededHistory({ days: 90, today: TODAY });
const theirs = seededHistory({ days: 50, today: TODAY, language: "ar", seed: 2 });

/** What a launch finds after a kill at each step of the work, with repeats left out. */
async function outcomesOf({ store, storage }, work) {
  const before = await store.readWhole();
  const disks = await disksDuring(storage, work);
  const after = await store.readWhole();
  const outcomes = [];
  for (const disk of disks) {
    const next = await launch(disk);
    const found = await next.store.readWhole();
    const outcome = isDeepStrictEqual(found, after) ? "after" : "before";
    if (outcome === "before" && !isDeepStrictEqual(found, before))
      expect(found).toStrictEqual(before);
    expect(litterOn(next.storage.values)).toEqual([]);
    if (outcome !== outcomes.at(-1)) outcomes.push(outcome);
  }
  expect(litterOn(storage.values)).toEqual([]);
  return outcomes.join(" then ");
}

const manyShelves = together(
  addFasts(250, null, null),
  addMissedPrayers({ fajr: 3 }),
  logDay("2026-10-12", { asr: "missed" }),
);

test.each([
  ["a first save", null, (store) => tap(store, manyShelves)],
  ["an action on several lists and months", mine, (store) => tap(store, manyShelves)],
  ["an import on a new phone", null, (store) => store.replace(theirs)],
  ["an import over other data", mine, (store) => store.replace(theirs)],
  ["Delete all", mine, (store) => store.wipe()],
])(
  "a kill at any step of %s leaves the state before or after",
  async (_, stored, work) => {
    const phone = await launch(stored ? await diskWith(stored) : undefined);
    expect(await outcomesOf(phone, () => work(phone.store))).toBe("before then after");
  },
  30_000,
);

test("so does a kill at any step of any action of any life", async () => {
  const property = fc.asyncProperty(arbitraryLife, async ({ firstDay, steps }) => {
    let phone = await launch(undefined, `${firstDay}T09:00:00Z`);
    await tap(phone.store, changeSettings({ onboarded: true }));
    const undos = [];
    for (const step of steps) {
      if ("wait" in step) {
        const now = phone.clock.now() + step.wait * DAY_MS;
        if (step.wait > 1) phone = await launch(phone.storage.values, now);
        else phone.clock.set(now);
        continue;
      }
      const rule = "undo" in step ? undos.at(-1 - step.undo) : step.rule;
      if (!rule) continue;
      const outcomes = await outcomesOf(phone, async () => {
        const result = await phone.store.act(rule);
        if (!isRefusal(result)) undos.push(reversal(result.before, result.after));
        await phone.store.save();
      });
      expect(["before then after", "after"]).toContain(outcomes);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 8 });
}, 60_000);

test("a store that was killed again and again in the middle of an import still saves", async () => {
  let disk = await diskWith(mine);
  for (const step of [3, 1, 5]) {
    const { store, storage } = await launch(disk);
    disk = (await disksDuring(storage, () => store.replace(theirs)))[step];
  }
  const phone = await launch(disk);
  expect(await phone.store.readWhole()).toEqual(mine);
  expect(await outcomesOf(phone, () => tap(phone.store, manyShelves))).toBe("before then after");
}, 30_000);
