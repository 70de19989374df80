import { applyRules, ledgerAfter, refusalOf, TODAY } from "@test/support/rules";

import { makeUpPrayers, undoEntry } from "./counts";
import { logDay, summariseDay } from "./daily-log";
import { entriesOf, eventsOn, MonthNotLoaded } from "./history";
import { keyed } from "../lists";
import { DAILY_PRAYERS } from "../records";

const TUESDAY = "2027-01-05";
const [miss, pray] = ["missed", "prayed"].map((asr) => logDay(TUESDAY, { asr }));
const missed = ledgerAfter(TODAY, miss);

test("a prayer saved as missed twice is owed once, and not at all when changed to prayed", () => {
  expect(applyRules(missed, TODAY, miss).prayerTotals.asr.pending).toBe(1);
  expect(applyRules(missed, TODAY, pray).prayerTotals.asr).toEqual({ pending: 0, madeUp: 0 });
});

test("a future date is refused, as is a change that would go below 0", () => {
  expect(refusalOf(missed, TODAY, logDay("2027-01-08", { asr: "missed" }))).toBe("futureDate");
  const madeUp = applyRules(missed, TODAY, makeUpPrayers(["asr"]));
  expect(refusalOf(madeUp, TODAY, pray)).toBe("belowZero");
});

test("undoing a logged prayer in the history clears its mark", () => {
  const [entry] = entriesOf(eventsOn(missed, TUESDAY));
  expect(applyRules(missed, TODAY, undoEntry(entry))).toEqual(ledgerAfter(TODAY));
});

test("a day is never logged over history that is not in memory", () => {
  expect(() => applyRules({ ...missed, history: {} }, "2030-01-01", miss)).toThrow(MonthNotLoaded);
});

const ALL = keyed(DAILY_PRAYERS, () => "prayed");

test.each([
  ["empty", false, {}],
  ["partial", false, { ...ALL, isha: "unset" }],
  ["missed", false, { asr: "missed" }],
  ["missed", true, { ...ALL, asr: "missed" }],
  ["prayed", true, ALL],
])("a day is %s, and complete is %s, after %j", (state, complete, marks) => {
  const ledger = ledgerAfter(TODAY, logDay(TODAY, marks));
  expect(summariseDay(ledger, TODAY)).toEqual({ state, complete });
});
