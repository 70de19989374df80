import { applyRules, ledgerAfter, periodOf, refusalOf } from "@test/support/rules";

import { excusedPrayers } from "./cover";
import {
  confirmExcusedFasts,
  deletePeriod,
  fastsFromPeriod,
  periodToConfirm,
  savePeriod,
  unconfirmedFasts,
} from "./periods";
import { daysThrough } from "../calendar/days";
import { answerRamadan } from "../fasts/ramadan";
import { addMissedPrayers, makeUpPrayers, undoEntry } from "../prayers/counts";
import { logDay, summariseDay } from "../prayers/daily-log";
import { entriesOf, eventsOn } from "../prayers/history";
import { trackedTotal } from "../prayers/progress";

const TODAY = "2027-03-20";
const WEEK = periodOf("2027-02-12", "2027-02-18");
const after = (...rules) => ledgerAfter(TODAY, ...rules);
const owed = (...rules) => trackedTotal(after(...rules), "pending");

describe("prayers", () => {
  const miss = logDay("2027-02-14", { fajr: "missed", asr: "missed" });

  test("are not owed in a period, whichever was entered first", () => {
    expect([owed(savePeriod(WEEK), miss), owed(miss, savePeriod(WEEK))]).toEqual([0, 0]);
    expect(summariseDay(after(miss, savePeriod(WEEK)), "2027-02-14").state).toBe("excused");
  });

  test("are owed again when the period is removed, or no longer covers them", () => {
    const shorter = { ...WEEK, end: "2027-02-14", lastPrayer: "dhuhr" };
    expect(owed(miss, savePeriod(WEEK), deletePeriod(WEEK.id))).toBe(2);
    expect(owed(miss, savePeriod(WEEK), savePeriod(shorter))).toBe(1);
    expect(owed(miss, savePeriod(shorter), savePeriod(WEEK))).toBe(0);
  });

  test("that were made up already are corrected down to 0, and never out of a later debt", () => {
    const madeUpFirst = [miss, makeUpPrayers(["asr"]), savePeriod({ ...WEEK, end: null })];
    expect(owed(...madeUpFirst)).toBe(0);
    expect(owed(...madeUpFirst, addMissedPrayers({ asr: 100 }), savePeriod(WEEK))).toBe(100);
  });

  test("and their corrections cannot be undone apart from the period", () => {
    const ledger = after(miss, savePeriod(WEEK));
    const undos = entriesOf(eventsOn(ledger, "2027-02-14")).map(undoEntry);
    expect(undos.map((undo) => refusalOf(ledger, TODAY, undo))).toEqual(["excused", "excused"]);
  });

  test("are set one by one on the first and last day, and Witr goes with Isha", () => {
    const periods = [{ ...WEEK, firstPrayer: "maghrib", lastPrayer: "dhuhr" }];
    expect(excusedPrayers(periods, "2027-02-12")).toEqual(["maghrib", "isha", "witr"]);
    expect(excusedPrayers(periods, "2027-02-18")).toEqual(["fajr", "dhuhr"]);
    expect(excusedPrayers(periods, "2027-02-19")).toEqual([]);
  });
});

describe("fasts", () => {
  const waiting = (period, today = TODAY, ledger = after()) =>
    unconfirmedFasts(ledger, period, today);

  test("12 to 18 February 2027 are 7 fasts once confirmed, and 0 prayers", () => {
    const saved = after(savePeriod(WEEK));
    expect([saved.fastDebts, periodToConfirm(saved, TODAY)]).toEqual([[], WEEK]);
    const confirmed = applyRules(saved, TODAY, confirmExcusedFasts(WEEK, waiting(WEEK)));
    expect(fastsFromPeriod(confirmed.fastDebts, WEEK)).toHaveLength(7);
    expect(trackedTotal(confirmed, "pending")).toBe(0);
    expect(periodToConfirm(confirmed, TODAY)).toBeUndefined();
  });

  test("only unanswered days of Ramadan that have come are asked about", () => {
    expect(waiting(periodOf("2027-02-03", "2027-02-08"))).toEqual(["2027-02-08"]);
    expect(waiting(periodOf("2027-03-08", "2027-03-14"))).toEqual(["2027-03-08"]);
    expect(waiting(periodOf("2027-01-10", "2027-01-16"))).toEqual([]);
    const fasted = after(answerRamadan("2027-02-12", "fasted"));
    expect(waiting(periodOf("2027-02-12", null), "2027-02-13", fasted)).toEqual(["2027-02-13"]);
  });

  test("a period that began after Maghrib was prayed leaves that day's fast alone", () => {
    expect(waiting({ ...WEEK, firstPrayer: "isha" })).toEqual(daysThrough("2027-02-13", WEEK.end));
    expect(waiting({ ...WEEK, firstPrayer: "maghrib" })).toHaveLength(7);
  });
});

test.each([
  ["futureDate", periodOf("2027-03-21", null)],
  ["futureDate", periodOf("2027-03-19", "2027-03-21")],
  ["endBeforeStart", periodOf("2027-03-10", "2027-03-09")],
  ["endBeforeStart", periodOf(TODAY, TODAY, { firstPrayer: "asr", lastPrayer: "dhuhr" })],
  ["periodOverlap", periodOf("2027-02-18", "2027-02-20")],
  ["periodOverlap", periodOf("2027-02-01", null)],
  ["periodTooLong", periodOf("2026-01-01", "2026-04-01")],
])("a period is refused as %s (%#)", (refusal, period) => {
  expect(refusalOf(after(savePeriod(WEEK)), TODAY, savePeriod(period))).toBe(refusal);
});
