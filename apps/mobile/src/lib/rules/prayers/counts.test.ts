import { applyRules, ledgerAfter, refusalOf, TODAY } from "@test/support/rules";

import { addMissedPrayers, correctPrayer, makeUpPrayers, undoEntry } from "./counts";
import { entriesOf, eventsOn } from "./history";
import { trackedTotal } from "./progress";
import { keyed } from "../lists";
import { DAILY_PRAYERS, MAX_PRAYER_COUNT } from "../records";
import { changeSettings } from "../settings";

const after = (...rules) => ledgerAfter(TODAY, ...rules);
const entries = (ledger) => entriesOf(eventsOn(ledger, TODAY));

test("a missed Asr that is made up leaves 0 pending and two events", () => {
  const ledger = after(addMissedPrayers({ asr: 1 }), makeUpPrayers(["asr"]));
  expect(ledger.prayerTotals.asr).toEqual({ pending: 0, madeUp: 1 });
  expect(entries(ledger).map(({ kind }) => kind)).toEqual(["madeUp", "missed"]);
});

test("minus is a correction, which is not progress", () => {
  const ledger = after(addMissedPrayers({ fajr: 2 }), correctPrayer("fajr"));
  expect(ledger.prayerTotals.fajr).toEqual({ pending: 1, madeUp: 0 });
});

test("at 0, minus does nothing and there is nothing to make up", () => {
  const ledger = after();
  expect(applyRules(ledger, TODAY, correctPrayer("fajr"))).toBe(ledger);
  expect(refusalOf(ledger, TODAY, makeUpPrayers(["fajr"]))).toBe("nothingOwed");
});

test("twelve years typed at once are one event for each prayer, undone as one entry", () => {
  const ledger = after(addMissedPrayers(keyed(DAILY_PRAYERS, () => 4252)));
  expect([trackedTotal(ledger, "pending"), eventsOn(ledger, TODAY).length]).toEqual([21_260, 5]);
  expect(applyRules(ledger, TODAY, undoEntry(entries(ledger)[0]))).toEqual(after());
});

test("a whole day makes up one of each prayer that is owed", () => {
  const ledger = after(addMissedPrayers({ fajr: 2, isha: 1 }), makeUpPrayers(DAILY_PRAYERS));
  expect([trackedTotal(ledger, "pending"), trackedTotal(ledger, "madeUp")]).toEqual([1, 2]);
});

test("an undo is refused below 0, and when it has been done already", () => {
  const ledger = after(addMissedPrayers({ asr: 1 }), makeUpPrayers(["asr"]));
  const [undoMakeUp, undoMiss] = entries(ledger).map(undoEntry);
  expect(refusalOf(ledger, TODAY, undoMiss)).toBe("belowZero");
  expect(refusalOf(applyRules(ledger, TODAY, undoMakeUp), TODAY, undoMakeUp)).toBe("changedSince");
});

test("a counter refuses more than it can hold", () => {
  const full = after(addMissedPrayers({ asr: MAX_PRAYER_COUNT }));
  expect(refusalOf(full, TODAY, addMissedPrayers({ asr: 1 }))).toBe("tooManyPrayers");
});

test("turning Witr off hides it and keeps its count", () => {
  const [on, off] = [true, false].map((witr) => changeSettings({ witr }));
  const hidden = after(on, addMissedPrayers({ isha: 1, witr: 4 }), off);
  expect(trackedTotal(hidden, "pending")).toBe(1);
  expect(trackedTotal(applyRules(hidden, TODAY, on), "pending")).toBe(5);
});
