import { learnFields } from "./date-fields";
import { addDays, daysBetween, type Day } from "./days";

export const LUNAR_MONTH_DAYS = 29.530588;

/** Months are counted as `year * 12 + month - 1`. The anchor is 1 Ramadan 1448. */
const ANCHOR = { index: 1448 * 12 + 8, start: "2027-02-08" };

function createReader(): ((day: Day) => number[]) | null {
  try {
    // Hermes on Android throws on the `calendar` option, but takes the calendar in the locale.
    const formatter = new Intl.DateTimeFormat("en-US-u-ca-islamic-umalqura-nu-latn", {
      timeZone: "UTC",
      year: "numeric",
      month: "numeric",
      day: "numeric",
    });
    const format = (day: Day): string => formatter.format(Date.parse(`${day}T12:00:00Z`));
    // No tabular Islamic calendar has a 30 Sha'ban, so this date also catches a substitute.
    const read = learnFields(format("2027-02-07"), [1448, 8, 30]);
    return read && ((day) => read(format(day)));
  } catch {
    return null;
  }
}

const readHijri = createReader();
const starts = new Map<number, Day | null>();

/** Null on a device whose calendar cannot be trusted. */
export function ummAlQuraStart(monthIndex: number): Day | null {
  if (readHijri && !starts.has(monthIndex)) {
    const distance = Math.round((monthIndex - ANCHOR.index) * LUNAR_MONTH_DAYS);
    const middle = addDays(ANCHOR.start, distance + 14);
    const [year = NaN, month = NaN, day = NaN] = readHijri(middle);
    starts.set(monthIndex, year * 12 + month - 1 === monthIndex ? addDays(middle, 1 - day) : null);
  }
  return starts.get(monthIndex) ?? null;
}

/** The month whose start lies nearest to the day: the day's own month, or the one after. */
export function nearestMonthIndex(day: Day): number {
  return ANCHOR.index + Math.round(daysBetween(ANCHOR.start, day) / LUNAR_MONTH_DAYS);
}
