import { daysBetween, type Day } from "../calendar/days";
import { LUNAR_MONTH_DAYS } from "../calendar/umm-al-qura";
import type { CalendarName } from "../records";

const MONTH_DAYS: Record<CalendarName, number> = {
  hijri: LUNAR_MONTH_DAYS,
  gregorian: 365.2425 / 12,
};

export type Stretch = { years: number; months: number; days: number };

/** The days in each part of a stretch. Each is rounded by itself, so the sum shown adds up. */
function stretchInDays({ years, months, days }: Stretch, calendar: CalendarName): Stretch {
  return {
    years: Math.round(years * 12 * MONTH_DAYS[calendar]),
    months: Math.round(months * MONTH_DAYS[calendar]),
    days,
  };
}

/** Both ends count. */
export function stretchBetween(first: Day, last: Day): Stretch {
  return { years: 0, months: 0, days: Math.max(0, daysBetween(first, last) + 1) };
}

export type Estimate = { parts: Stretch; months: number; excusedDays: number; owedDays: number };

export function estimateBacklog(
  stretch: Stretch,
  calendar: CalendarName,
  excusedPerMonth: number,
): Estimate {
  const parts = stretchInDays(stretch, calendar);
  const days = parts.years + parts.months + parts.days;
  // Only whole months are excused, so an estimate errs towards what is owed.
  const months =
    stretch.years * 12 + stretch.months + Math.floor((stretch.days + 1) / MONTH_DAYS[calendar]);
  const excusedDays = Math.min(days, months * excusedPerMonth);
  return { parts, months, excusedDays, owedDays: days - excusedDays };
}
