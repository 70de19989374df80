import type { Ledger } from "../ledger";
import type { CalendarName, RamadanSighting } from "../records";
import { addDays, addMonths, daysBetween, partsOf, type DateParts, type Day } from "./days";
import { nearestMonthIndex, ummAlQuraStart } from "./umm-al-qura";

export const RAMADAN = 9;
export const SHAWWAL = 10;
export const DHU_AL_HIJJAH = 12;

/** How this user's Hijri calendar departs from Umm al-Qura. */
export type Reckoning = { offset: number; sightings: readonly RamadanSighting[] };

export function reckoningOf(ledger: Pick<Ledger, "settings" | "ramadanSightings">): Reckoning {
  return { offset: ledger.settings.hijriOffset, sightings: ledger.ramadanSightings };
}

/** A month of either calendar, laid out in civil days. */
export type MonthSpan = { year: number; month: number; first: Day; last: Day; length: number };

function yearAndMonth(index: number): { year: number; month: number } {
  return { year: Math.floor(index / 12), month: (index % 12) + 1 };
}

function hijriStart(index: number, { offset, sightings }: Reckoning): Day | null {
  const { year, month } = yearAndMonth(index);
  const sighting = sightings.find(({ hijriYear }) => hijriYear === year);
  if (sighting && month === RAMADAN) return sighting.start;
  if (sighting && month === SHAWWAL) return addDays(sighting.start, sighting.length);
  const start = ummAlQuraStart(index);
  return start && addDays(start, -offset);
}

function gregorianStart(index: number): Day {
  return `${addMonths("2000-01", index - 2000 * 12)}-01`;
}

/** A month below 1 or above 12 carries into the year. Null where Hijri dates are unavailable. */
export function monthSpan(
  calendar: CalendarName,
  year: number,
  month: number,
  reckoning: Reckoning,
): MonthSpan | null {
  const startOf = calendar === "hijri" ? hijriStart : gregorianStart;
  const index = year * 12 + month - 1;
  const first = startOf(index, reckoning);
  const next = startOf(index + 1, reckoning);
  if (!first || !next) return null;
  const length = daysBetween(first, next);
  return { ...yearAndMonth(index), first, last: addDays(next, -1), length };
}

export function toHijri(day: Day, reckoning: Reckoning): DateParts | null {
  const nearest = nearestMonthIndex(day);
  for (const index of [nearest, nearest - 1]) {
    const start = hijriStart(index, reckoning);
    // A late local Ramadan stretches Sha'ban, whose extra day still reads as the 30th.
    if (start && start <= day) {
      return { ...yearAndMonth(index), day: Math.min(30, daysBetween(start, day) + 1) };
    }
  }
  return null;
}

export function dateIn(calendar: CalendarName, day: Day, reckoning: Reckoning): DateParts | null {
  return calendar === "hijri" ? toHijri(day, reckoning) : partsOf(day);
}

/** A day that its month lacks falls on the month's last day. */
export function civilDay(
  calendar: CalendarName,
  { year, month, day }: DateParts,
  reckoning: Reckoning,
): Day | null {
  const span = monthSpan(calendar, year, month, reckoning);
  return span && addDays(span.first, Math.min(day, span.length) - 1);
}
