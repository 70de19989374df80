import { applyRules, ledgerAfter, periodOf, refusalOf, TODAY } from "@test/support/rules";

import { deletePeriod, savePeriod } from "./excused/periods";
import { addFasts } from "./fasts/debts";
import { addMissedPrayers, makeUpPrayers } from "./prayers/counts";
import { logDay } from "./prayers/daily-log";
import { reversal, together } from "./rule";

/** The ledger after both rules, and the undo of the first. */
function overtaken(before, first, second) {
  const after = applyRules(before, TODAY, first);
  return [applyRules(after, TODAY, second), TODAY, reversal(before, after)];
}

test("rules applied together are refused together", () => {
  const both = together(addFasts(3, 1447, null), makeUpPrayers(["asr"]));
  expect(refusalOf(ledgerAfter(TODAY), TODAY, both)).toBe("nothingOwed");
});

test("an undo keeps what was done elsewhere since", () => {
  const undone = applyRules(
    ...overtaken(ledgerAfter(TODAY), addFasts(3, 1447, null), addMissedPrayers({ asr: 2 })),
  );
  expect([undone.fastDebts, undone.prayerTotals.asr.pending]).toEqual([[], 2]);
});

test("an undo that would lose a later change is refused", () => {
  const late = overtaken(ledgerAfter(TODAY), addMissedPrayers({ asr: 1 }), makeUpPrayers(["asr"]));
  expect(refusalOf(...late)).toBe("changedSince");
});

test("an undo cannot leave a prayer owed on an excused day", () => {
  const period = periodOf(TODAY, TODAY);
  const [excuse, miss] = [savePeriod(period), logDay(TODAY, { asr: "missed" })];
  const periodBack = overtaken(ledgerAfter(TODAY, excuse), deletePeriod(period.id), miss);
  const debtBack = overtaken(ledgerAfter(TODAY, miss), logDay(TODAY, { asr: "prayed" }), excuse);
  expect(refusalOf(...periodBack)).toBe("changedSince");
  expect(refusalOf(...debtBack)).toBe("changedSince");
});
