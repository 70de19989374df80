import { addDays, type Day } from "../calendar/days";
import { PRAYERS, type ExcusedPeriod, type Prayer } from "../records";

/**
 * How long a period with no end is taken to last, so that a forgotten one does not silence
 * reminders for good. These are generous bounds for the app, not a ruling: an end can be set later.
 */
const OPEN_PERIOD_DAYS: Record<ExcusedPeriod["kind"], number> = {
  menstruation: 15,
  postnatal: 60,
};

export function lastDayOf({ kind, start, end }: ExcusedPeriod): Day {
  return end ?? addDays(start, OPEN_PERIOD_DAYS[kind] - 1);
}

export function periodOn(periods: readonly ExcusedPeriod[], day: Day): ExcusedPeriod | undefined {
  return periods.find((period) => period.start <= day && day <= lastDayOf(period));
}

export function excusedPrayers(periods: readonly ExcusedPeriod[], day: Day): Prayer[] {
  const period = periodOn(periods, day);
  if (!period) return [];
  const from = day === period.start ? PRAYERS.indexOf(period.firstPrayer) : 0;
  // Witr goes with Isha.
  const endsEarly = day === period.end && period.lastPrayer !== "isha";
  return PRAYERS.slice(from, endsEarly ? PRAYERS.indexOf(period.lastPrayer) + 1 : undefined);
}
