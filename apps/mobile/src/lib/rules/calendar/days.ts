import dayjs, { extend } from "dayjs";
import utc from "dayjs/plugin/utc";

extend(utc);

/** A civil date, `YYYY-MM-DD`. It belongs to no time zone, and sorts as text. */
export type Day = string;
/** A Gregorian month, `YYYY-MM`. */
export type Month = string;

/** The days that Wafa stores. They lie well inside the Umm al-Qura table. */
export const FIRST_DAY: Day = "1920-01-01";
export const LAST_DAY: Day = "2149-12-31";

export const DAY_MS = 86_400_000;

// A bare date parses as midnight UTC, where all days are equally long. One reminder plan does
// these sums a thousand times, so they build no dayjs object.
export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Every day from `first` to `last`, both included. */
export function daysThrough(first: Day, last: Day): Day[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  return monthOf(dayjs.utc(`${month}-01`).add(months, "month").toISOString());
}

export function earlier(a: Day, b: Day): Day {
  return a < b ? a : b;
}

export function later(a: Day, b: Day): Day {
  return a > b ? a : b;
}

/** A date in either calendar. Months count from 1. */
export type DateParts = { year: number; month: number; day: number };

export function partsOf(date: string): DateParts {
  const [year = NaN, month = NaN, day = NaN] = date.split("-").map(Number);
  return { year, month, day };
}

export function joinParts({ year, month, day }: DateParts): string {
  return [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
}
