import { estimateBacklog, stretchBetween } from "./estimate";

const TWELVE_YEARS = { years: 12, months: 0, days: 0 };

test("twelve years are 4,252 days by the Hijri calendar, and 4,383 by the Gregorian", () => {
  expect(estimateBacklog(TWELVE_YEARS, "hijri", 0).owedDays).toBe(4252);
  expect(estimateBacklog(TWELVE_YEARS, "gregorian", 0).owedDays).toBe(4383);
});

test("excused days come off each whole month, in arithmetic that adds up", () => {
  expect(estimateBacklog({ years: 1, months: 2, days: 10 }, "hijri", 7)).toEqual({
    parts: { years: 354, months: 59, days: 10 },
    months: 14,
    excusedDays: 98,
    owedDays: 325,
  });
});

test("a date range counts both ends, and a calendar year has twelve months", () => {
  const year = stretchBetween("2026-01-01", "2026-12-31");
  expect(estimateBacklog(year, "gregorian", 5)).toMatchObject({ months: 12, owedDays: 305 });
});

test("an estimate is never below 0", () => {
  expect(estimateBacklog(TWELVE_YEARS, "hijri", 30).owedDays).toBe(0);
  expect(estimateBacklog(stretchBetween("2026-02-01", "2026-01-01"), "hijri", 0).owedDays).toBe(0);
});
