import { applyRules, ledgerAfter, TODAY } from "@test/support/rules";

import { addMissedPrayers, correctPrayer, makeUpPrayers } from "./counts";
import { finishDate, madeUpOn, remainingOverTime } from "./progress";

test("21,260 owed at 10 a day from 7 January 2027 end on 1 November 2032", () => {
  expect(finishDate(21_260, 10, 0, TODAY)).toBe("2032-11-01");
});

test("the finish date holds still while today's goal is met, and comes nearer beyond it", () => {
  const afterDoing = (done) => finishDate(21_260 - done, 10, done, TODAY);
  expect([4, 10, 20].map(afterDoing)).toEqual(["2032-11-01", "2032-11-01", "2032-10-31"]);
  expect(finishDate(3, 10, 0, TODAY)).toBe(TODAY);
});

const makeUp = makeUpPrayers(["fajr"]);
const started = ledgerAfter("2026-06-10", addMissedPrayers({ fajr: 100, witr: 50 }));
const lastMonth = applyRules(started, "2026-12-20", makeUp);
const ledger = applyRules(lastMonth, TODAY, makeUp, makeUp, correctPrayer("fajr"));

test("today's progress counts today's make-ups, and no correction", () => {
  expect(madeUpOn(ledger, TODAY)).toBe(2);
});

test("the chart needs no old month in memory, and leaves out a hidden Witr", () => {
  const { "2026-06": _, ...history } = ledger.history;
  expect(remainingOverTime({ ...ledger, history }, TODAY)).toEqual([
    { day: "2026-06-28", remaining: 100 },
    { day: "2026-12-20", remaining: 99 },
    { day: TODAY, remaining: 96 },
  ]);
});
