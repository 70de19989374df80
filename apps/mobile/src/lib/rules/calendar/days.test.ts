import { addDays, addMonths, daysBetween, daysThrough, weekdayOf } from "./days";

test.each([
  ["2027-12-31", 1, "2028-01-01"],
  ["2028-03-01", -1, "2028-02-29"],
  ["2027-03-27", 2, "2027-03-29"],
  ["1920-01-01", 366, "1921-01-01"],
])("%s and %d days is %s", (from, days, to) => {
  expect([addDays(from, days), daysBetween(from, to)]).toEqual([to, days]);
});

test("a stretch of days includes both ends, and is empty backwards", () => {
  expect(daysThrough("2027-02-28", "2027-03-01")).toEqual(["2027-02-28", "2027-03-01"]);
  expect(daysThrough("2027-03-05", "2027-03-01")).toEqual([]);
});

test("weekdays count from Sunday", () => {
  expect(["2027-01-10", "2027-01-07", "1969-12-31"].map(weekdayOf)).toEqual([0, 4, 3]);
});

test("months carry into years", () => {
  expect([addMonths("2027-01", -1), addMonths("2027-12", 2)]).toEqual(["2026-12", "2028-02"]);
});
