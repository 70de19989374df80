import { applyRules, ledgerAfter, refusalOf, TODAY } from "@test/support/rules";

import { MAX_TALLY } from "./records";
import {
  addToCounter,
  countRecitation,
  deleteCounter,
  recitedCount,
  resetCounter,
  saveCounter,
} from "./tallies";

describe("supplications", () => {
  const tap = countRecitation({ id: "morning-ikhlas", target: 3 }, 1);
  const back = countRecitation({ id: "morning-ikhlas", target: 3 }, -1);
  const finished = ledgerAfter(TODAY, tap, tap, tap, tap);
  const count = (ledger, day = TODAY) => recitedCount(ledger.dhikrProgress, "morning-ikhlas", day);

  test("four taps on a target of 3 give 3, and leave the evening's at 0", () => {
    expect(count(finished)).toBe(3);
    expect(recitedCount(finished.dhikrProgress, "evening-ikhlas", TODAY)).toBe(0);
  });

  test("a tap can be taken back, down to 0", () => {
    expect(count(applyRules(finished, TODAY, back))).toBe(2);
    expect(count(applyRules(finished, TODAY, back, back, back, back))).toBe(0);
  });

  test("after midnight the count is 0, and only the new day is kept", () => {
    expect(count(finished, "2027-01-08")).toBe(0);
    const other = countRecitation({ id: "morning-falaq", target: 3 }, 1);
    expect(applyRules(finished, "2027-01-08", other).dhikrProgress).toEqual([
      { date: "2027-01-08", supplicationId: "morning-falaq", count: 1 },
    ]);
  });
});

describe("counters", () => {
  const named = { id: "mine", name: "استغفار", target: 100 };
  const counted = ledgerAfter(TODAY, saveCounter(named), addToCounter("mine", 33));

  test("the free counter needs no setting up, and stays within what can be stored", () => {
    const after = (amount) => ledgerAfter(TODAY, addToCounter("free", amount)).counters[0].count;
    expect([1, -1, MAX_TALLY + 1].map(after)).toEqual([1, 0, MAX_TALLY]);
  });

  test("editing keeps the count, and resetting keeps the rest", () => {
    const edited = applyRules(counted, TODAY, saveCounter({ ...named, target: null }));
    const reset = applyRules(counted, TODAY, resetCounter("mine"));
    expect(edited.counters).toEqual([{ ...named, target: null, count: 33 }]);
    expect(reset.counters).toEqual([{ ...named, count: 0 }]);
  });

  test("a tap does not bring a deleted counter back", () => {
    const deleted = applyRules(counted, TODAY, deleteCounter("mine"));
    expect(refusalOf(deleted, TODAY, addToCounter("mine", 1))).toBe("changedSince");
  });
});
