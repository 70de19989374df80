import { daysThrough, type Day } from "./days";
import {
  civilDay,
  DHU_AL_HIJJAH,
  monthSpan,
  RAMADAN,
  SHAWWAL,
  toHijri,
  type MonthSpan,
  type Reckoning,
} from "./hijri";

export function ramadanOf(hijriYear: number, reckoning: Reckoning): MonthSpan | null {
  return monthSpan("hijri", hijriYear, RAMADAN, reckoning);
}

/** The latest Ramadan that has begun by the given day. */
export function latestRamadan(day: Day, reckoning: Reckoning): MonthSpan | null {
  const hijri = toHijri(day, reckoning);
  return hijri && ramadanOf(hijri.month < RAMADAN ? hijri.year - 1 : hijri.year, reckoning);
}

export function nextRamadan(day: Day, reckoning: Reckoning): MonthSpan | null {
  const latest = latestRamadan(day, reckoning);
  return latest && ramadanOf(latest.year + 1, reckoning);
}

/** Both Eids and the three days of Tashriq. */
function forbiddenDays(year: number, reckoning: Reckoning): Day[] {
  return [
    { year, month: SHAWWAL, day: 1 },
    ...[10, 11, 12, 13].map((day) => ({ year, month: DHU_AL_HIJJAH, day })),
  ].flatMap((date) => civilDay("hijri", date, reckoning) ?? []);
}

export type Closure = "ramadan" | "forbidden";

/** The days on which no fast can be made up, in the Hijri years that a stretch of days touches. */
export function closedDays(first: Day, last: Day, reckoning: Reckoning): Map<Day, Closure> {
  const closed = new Map<Day, Closure>();
  const [from, to] = [toHijri(first, reckoning), toHijri(last, reckoning)];
  if (!from || !to) return closed;
  for (let year = from.year; year <= to.year; year++) {
    const ramadan = ramadanOf(year, reckoning);
    if (!ramadan) continue;
    for (const day of daysThrough(ramadan.first, ramadan.last)) closed.set(day, "ramadan");
    for (const day of forbiddenDays(year, reckoning)) closed.set(day, "forbidden");
  }
  return closed;
}
