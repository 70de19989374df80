import { addDays, daysBetween, type Day } from "../calendar/days";
import { RAMADAN, reckoningOf, toHijri, type MonthSpan, type Reckoning } from "../calendar/hijri";
import { latestRamadan, ramadanOf } from "../calendar/seasons";
import type { Ledger } from "../ledger";
import { groupBy } from "../lists";
import type { RamadanDay, RamadanSighting, Reason } from "../records";
import type { Rule } from "../rule";
import { addFastOn, debtOn, withAnswer, withoutFasts } from "./debts";

export type Answer = RamadanDay["answer"];
type Answers = Pick<Ledger, "fastDebts" | "ramadanDays">;

/** The answered days from `first` on. A dated debt says "missed", however it was added. */
export function answersFrom({ fastDebts, ramadanDays }: Answers, first: Day): Map<Day, Answer> {
  const answers = new Map<Day, Answer>();
  for (const { date, answer } of ramadanDays) {
    if (date >= first && answer !== "unanswered") answers.set(date, answer);
  }
  for (const { date } of fastDebts) if (date && date >= first) answers.set(date, "missed");
  return answers;
}

export function answerOn(ledger: Answers, date: Day): Answer {
  return answersFrom(ledger, date).get(date) ?? "unanswered";
}

type AnswerOptions = {
  reason?: Reason;
  /** The user has agreed to lose a debt that was already made up. */
  dropSettled?: boolean;
};

export function answerRamadan(date: Day, answer: Answer, options: AnswerOptions = {}): Rule {
  return (ledger, moment) => {
    if (answerOn(ledger, date) === answer) return ledger;
    if (answer !== "unanswered") {
      if (date > moment.today) return "futureDate";
      if (toHijri(date, reckoningOf(ledger))?.month !== RAMADAN) return "notRamadan";
    }
    if (answer === "missed") return addFastOn(date, options.reason ?? null)(ledger, moment);
    const debt = debtOn(ledger.fastDebts, date);
    if (debt && debt.status !== "pending" && !options.dropSettled) return "settledAlready";
    const cleared = debt ? withoutFasts(ledger, [debt.id]) : ledger;
    return withAnswer(cleared, { date, answer, fastDebtId: null });
  };
}

/** One day more than the largest offset, so that "not started here" works at any offset. */
const MAX_SIGHTING_SHIFT = 3;

/** The days on which a year's Ramadan may start locally. */
export function sightingRange(hijriYear: number): { min: Day; max: Day } | null {
  const first = ramadanOf(hijriYear, { offset: 0, sightings: [] })?.first;
  if (!first) return null;
  return { min: addDays(first, -MAX_SIGHTING_SHIFT), max: addDays(first, MAX_SIGHTING_SHIFT) };
}

export function isTooFar({ hijriYear, start }: RamadanSighting): boolean {
  const range = sightingRange(hijriYear);
  return range !== null && (start < range.min || start > range.max);
}

export function setSighting(sighting: RamadanSighting): Rule {
  return (ledger) => {
    if (isTooFar(sighting)) return "sightingTooFar";
    const others = ledger.ramadanSightings.filter((old) => old.hijriYear !== sighting.hijriYear);
    const ramadanDays = ledger.ramadanDays.map((entry) => {
      if (entry.hijriYear !== sighting.hijriYear) return entry;
      const dayNumber = daysBetween(sighting.start, entry.date) + 1;
      return dayNumber >= 1 && dayNumber <= sighting.length ? { ...entry, dayNumber } : entry;
    });
    return { ...ledger, ramadanDays, ramadanSightings: [...others, sighting] };
  };
}

export function sightingOf({ year, first, length }: MonthSpan): RamadanSighting {
  return { hijriYear: year, start: first, length };
}

/** Answers that a changed offset or sighting has left outside Ramadan. */
export function strayAnswers(days: readonly RamadanDay[], reckoning: Reckoning): RamadanDay[] {
  return [...groupBy(days, ({ hijriYear }) => hijriYear)].flatMap(([year, entries]) => {
    const ramadan = ramadanOf(year, reckoning);
    return entries.filter(({ date }) => ramadan && (date < ramadan.first || date > ramadan.last));
  });
}

const REVIEW_DAYS = 30;

/** The Ramadan that has just ended, from the day after Eid, for someone who recorded any of it. */
export function ramadanToReview(
  ledger: Pick<Ledger, "settings" | "ramadanSightings" | "ramadanDays">,
  today: Day,
): number | null {
  const ramadan = latestRamadan(today, reckoningOf(ledger));
  if (!ramadan || ledger.settings.reviewedRamadan === ramadan.year) return null;
  const sinceEid = daysBetween(ramadan.last, today) - 1;
  if (sinceEid < 1 || sinceEid > REVIEW_DAYS) return null;
  return ledger.ramadanDays.some(({ hijriYear }) => hijriYear === ramadan.year)
    ? ramadan.year
    : null;
}
