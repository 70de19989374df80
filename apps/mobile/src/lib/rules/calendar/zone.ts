import { learnFields } from "./date-fields";
import { DAY_MS, type Day } from "./days";

/** A wall-clock time, `HH:mm`. */
export type Time = string;

const MINUTE = 60_000;

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatIn(zone: string, instant: number): string {
  const formatter =
    formatters.get(zone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone: zone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      hour12: false,
    });
  formatters.set(zone, formatter);
  return formatter.format(instant);
}

const readFields = learnFields(formatIn("UTC", Date.UTC(2027, 1, 8, 9, 30)), [2027, 2, 8, 9, 30]);

function offsetAt(instant: number, zone: string): number {
  const text = formatIn(zone, instant);
  const [year = NaN, month = NaN, day, hour = NaN, minute] = readFields?.(text) ?? [];
  // Engines write midnight as 24, and an iPhone set to a 12-hour clock can override `hour12`.
  const half = /\b([AP])M\b/i.exec(text)?.[1]?.toUpperCase();
  const hourOfDay = half ? (hour % 12) + (half === "P" ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute) - Math.floor(instant / MINUTE) * MINUTE;
}

export function wallClock(instant: number, zone: string): { day: Day; time: Time } {
  const iso = new Date(instant + offsetAt(instant, zone)).toISOString();
  return { day: iso.slice(0, 10), time: iso.slice(11, 16) };
}

function findInstant(wall: number, zone: string): number {
  const before = offsetAt(wall - DAY_MS, zone);
  if (offsetAt(wall - before, zone) === before) return wall - before;
  const after = offsetAt(wall + DAY_MS, zone);
  return offsetAt(wall - after, zone) === after ? wall - after : wall - before;
}

// Each plan asks for much the same sixty times, and on Hermes `format` is a call into the system.
const instants = new Map<string, number>();

/** A repeated time gives its first occurrence. A skipped time moves forward with the clocks. */
export function instantOf(day: Day, time: Time, zone: string): number {
  const wall = `${day}T${time}:00Z`;
  const instant = instants.get(wall + zone) ?? findInstant(Date.parse(wall), zone);
  instants.set(wall + zone, instant);
  return instant;
}
