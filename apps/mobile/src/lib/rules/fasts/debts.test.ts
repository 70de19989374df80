import { applyRules, ledgerAfter, refusalOf } from "@test/support/rules";

import {
  addFastOn,
  addFasts,
  mergeCountedDay,
  setFastStatus,
  setMadeUpDate,
  undatedTwin,
} from "./debts";
import { pendingFasts } from "./overview";

const TODAY = "2027-04-01";
const MISSED = "2027-02-17";
const after = (...rules) => ledgerAfter(TODAY, ...rules);

describe("adding", () => {
  test("a count of 3 is three pending fasts", () => {
    const debt = { hijriYear: 1448, date: null, reason: "travel", status: "pending" };
    expect(after(addFasts(3, 1448, "travel")).fastDebts).toMatchObject([debt, debt, debt]);
  });

  test("a named year holds 30, and Earlier years 3,000", () => {
    const ledger = after(addFasts(30, 1448, null), addFasts(261, null, null));
    expect(pendingFasts(ledger.fastDebts)).toBe(291);
    expect(refusalOf(ledger, TODAY, addFasts(1, 1448, null))).toBe("yearFull");
    expect(refusalOf(ledger, TODAY, addFasts(2739, null, null))).toBeNull();
    expect(refusalOf(ledger, TODAY, addFasts(2740, null, null))).toBe("earlierYearsFull");
  });

  test("a date takes its Hijri year, has one debt at most, and has come", () => {
    const ledger = after(addFastOn(MISSED, null));
    expect(ledger.fastDebts).toMatchObject([{ date: MISSED, hijriYear: 1448, reason: null }]);
    expect(refusalOf(ledger, TODAY, addFastOn(MISSED, "illness"))).toBe("alreadyRecorded");
    expect(refusalOf(ledger, TODAY, addFastOn("2027-04-02", null))).toBe("futureDate");
  });
});

describe("a day that was already counted", () => {
  test("is offered only where its year has undated debts", () => {
    const offered = (year) =>
      Boolean(
        undatedTwin(after(addFasts(2, year, null), addFastOn(MISSED, null)).fastDebts, MISSED),
      );
    expect([1448, 1447, null].map(offered)).toEqual([true, false, false]);
  });

  test("merges into one debt, which keeps the reason and the making up", () => {
    const counted = after(addFasts(1, 1448, "nursing"));
    const madeUp = setFastStatus(counted.fastDebts[0].id, "madeUp");
    const rules = [madeUp, addFastOn(MISSED, null), mergeCountedDay(MISSED)];
    expect(applyRules(counted, TODAY, ...rules).fastDebts).toMatchObject([
      { date: MISSED, reason: "nursing", status: "madeUp", madeUpOn: TODAY },
    ]);
  });

  test("merges without asking at 30", () => {
    const { fastDebts } = after(addFasts(30, 1448, null), addFastOn(MISSED, null));
    expect(pendingFasts(fastDebts)).toBe(30);
    expect(fastDebts.filter(({ date }) => date === MISSED)).toHaveLength(1);
  });
});

describe("settling", () => {
  const owing = after(addFastOn(MISSED, null), addFasts(2, 1447, null));
  const { id } = owing.fastDebts[0];

  test.each(["madeUp", "fidya"])("as %s records today, and can be taken back", (status) => {
    const settled = applyRules(owing, TODAY, setFastStatus(id, status));
    expect(settled.fastDebts[0]).toMatchObject({ status, madeUpOn: TODAY });
    expect(pendingFasts(settled.fastDebts)).toBe(2);
    expect(applyRules(settled, TODAY, setFastStatus(id, "pending"))).toEqual(owing);
  });

  test("the made-up date can move back, but not past the day that was missed", () => {
    const madeUp = applyRules(owing, TODAY, setFastStatus(id, "madeUp"));
    const moved = applyRules(madeUp, TODAY, setMadeUpDate(id, "2027-03-15"));
    expect(moved.fastDebts[0].madeUpOn).toBe("2027-03-15");
    expect(refusalOf(madeUp, TODAY, setMadeUpDate(id, "2027-02-16"))).toBe("beforeDebt");
    expect(refusalOf(madeUp, TODAY, setMadeUpDate(id, "2027-04-02"))).toBe("futureDate");
  });

  test("a fast made up after its fidya was paid records the day of the fast", () => {
    const paid = applyRules(owing, TODAY, setFastStatus(id, "fidya"));
    const fasted = applyRules(paid, "2027-09-06", setFastStatus(id, "madeUp"));
    expect(fasted.fastDebts[0].madeUpOn).toBe("2027-09-06");
    expect(applyRules(fasted, "2027-09-07", setFastStatus(id, "madeUp"))).toEqual(fasted);
  });
});
