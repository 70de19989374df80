import { addDays, daysBetween, daysThrough, earlier, later, type Day } from "../calendar/days";
import { reckoningOf } from "../calendar/hijri";
import { latestRamadan } from "../calendar/seasons";
import { answerRamadan, answersFrom } from "../fasts/ramadan";
import type { FastingRecords, Ledger } from "../ledger";
import { sortedBy } from "../lists";
import { oneOfEachOwed } from "../prayers/counts";
import { marksOn, withEntry, withinBounds, withoutEvents } from "../prayers/history";
import { PRAYERS, type ExcusedPeriod, type FastDebt } from "../records";
import { together, type Refusal, type Rule } from "../rule";
import { excusedPrayers, lastDayOf, periodOn } from "./cover";

const MAX_PERIOD_DAYS = 90;

function daysOf(period: ExcusedPeriod): Day[] {
  return daysThrough(period.start, lastDayOf(period));
}

function lengthProblem({ start, end, firstPrayer, lastPrayer }: ExcusedPeriod): Refusal | null {
  if (end === null) return null;
  const backwards =
    end === start ? PRAYERS.indexOf(lastPrayer) < PRAYERS.indexOf(firstPrayer) : end < start;
  if (backwards) return "endBeforeStart";
  return daysBetween(start, end) >= MAX_PERIOD_DAYS ? "periodTooLong" : null;
}

/** What keeps these periods from standing together. */
export function periodsProblem(periods: readonly ExcusedPeriod[]): Refusal | null {
  let previous: ExcusedPeriod | undefined;
  for (const period of sortedBy(periods, ({ start }) => start)) {
    const overlaps = previous && period.start <= lastDayOf(previous);
    const problem = overlaps ? "periodOverlap" : lengthProblem(period);
    if (problem) return problem;
    previous = period;
  }
  return null;
}

/**
 * Replaces one period, or removes it. Only prayers that enter or leave it change: one that had
 * been made up before it was excused must not be taken off a later debt when the period is edited.
 */
function replacePeriod(id: string, replacement: readonly ExcusedPeriod[]): Rule {
  return (ledger, moment) => {
    const old = ledger.excusedPeriods.filter((period) => period.id === id);
    const others = ledger.excusedPeriods.filter((period) => period.id !== id);
    const excusedPeriods = sortedBy([...others, ...replacement], ({ start }) => start);
    const problem = periodsProblem(excusedPeriods);
    if (problem) return problem;

    let result: Ledger = { ...ledger, excusedPeriods };
    for (const date of old.flatMap(daysOf)) {
      const still = excusedPrayers(replacement, date);
      result = withoutEvents(
        result,
        date,
        ({ source, prayer }) => source === "excused" && !still.includes(prayer),
      );
    }
    for (const date of replacement.flatMap(daysOf)) {
      const marks = marksOn(result, date);
      const already = excusedPrayers(old, date);
      const missed = excusedPrayers(replacement, date).filter(
        (prayer) => marks[prayer] === "missed" && !already.includes(prayer),
      );
      const counts = oneOfEachOwed(result, missed);
      result = withEntry(result, { kind: "correction", date, source: "excused" }, counts, moment);
    }
    return withinBounds(result);
  };
}

/** Adds or changes a period. Prayers logged as missed in it are corrected, down to zero at most. */
export function savePeriod(period: ExcusedPeriod): Rule {
  return (ledger, moment) =>
    later(period.start, period.end ?? period.start) > moment.today
      ? "futureDate"
      : replacePeriod(period.id, [period])(ledger, moment);
}

/** The prayers that it excused are owed again. */
export function deletePeriod(id: string): Rule {
  return replacePeriod(id, []);
}

/** The period's days in Ramadan that have come and have no answer yet. */
export function unconfirmedFasts(ledger: FastingRecords, period: ExcusedPeriod, today: Day): Day[] {
  const last = earlier(lastDayOf(period), today);
  const ramadan = latestRamadan(last, reckoningOf(ledger));
  if (!ramadan || ramadan.last < period.start) return [];
  const answers = answersFrom(ledger, ramadan.first);
  // Where Maghrib was still prayed, that day's fast was complete before the period began.
  const first = period.firstPrayer === "isha" ? addDays(period.start, 1) : period.start;
  const days = daysThrough(later(first, ramadan.first), earlier(last, ramadan.last));
  return days.filter((day) => !answers.has(day));
}

/** A period that touches the latest Ramadan and has fasts waiting to be confirmed. */
export function periodToConfirm(ledger: FastingRecords, today: Day): ExcusedPeriod | undefined {
  const first = latestRamadan(today, reckoningOf(ledger))?.first ?? today;
  return ledger.excusedPeriods.find(
    (period) => lastDayOf(period) >= first && unconfirmedFasts(ledger, period, today).length > 0,
  );
}

export function confirmExcusedFasts(period: ExcusedPeriod, days: readonly Day[]): Rule {
  return together(...days.map((day) => answerRamadan(day, "missed", { reason: period.kind })));
}

/** The pending fasts that were confirmed from this period. */
export function fastsFromPeriod(debts: readonly FastDebt[], period: ExcusedPeriod): FastDebt[] {
  return debts.filter(
    ({ date, reason, status }) =>
      status === "pending" && reason === period.kind && date && periodOn([period], date),
  );
}
