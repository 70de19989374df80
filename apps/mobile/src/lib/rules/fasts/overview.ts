import { addDays, daysBetween, daysThrough, type Day } from "../calendar/days";
import type { Reckoning } from "../calendar/hijri";
import { closedDays, nextRamadan, type Closure } from "../calendar/seasons";
import { groupBy, sumOf, sortedBy } from "../lists";
import type { FastDebt, Reminder } from "../records";
import { chosenDays, isOn } from "../reminders/choices";

export function pendingFasts(debts: readonly FastDebt[]): number {
  return sumOf(debts, ({ status }) => Number(status === "pending"));
}

export type FastYear = {
  hijriYear: number | null;
  debts: FastDebt[];
  madeUp: number;
  fidya: number;
};

/** The newest year first and "Earlier years" last. Within a year, dated days come first. */
export function fastsByYear(debts: readonly FastDebt[]): FastYear[] {
  return [...groupBy(debts, ({ hijriYear }) => hijriYear)]
    .map(([hijriYear, group]) => ({
      hijriYear,
      debts: sortedBy(group, ({ date }) => date ?? "undated"),
      madeUp: sumOf(group, ({ status }) => Number(status === "madeUp")),
      fidya: sumOf(group, ({ status }) => Number(status === "fidya")),
    }))
    .sort((a, b) => (b.hijriYear ?? 0) - (a.hijriYear ?? 0));
}

export function oldestPendingFast(debts: readonly FastDebt[]): FastDebt | undefined {
  return fastsByYear(debts.filter(({ status }) => status === "pending")).at(-1)?.debts[0];
}

export type Caution = Closure | "secondFast";

/** Why a fast made up on this day is probably a mistake. */
export function cautionFor(
  debts: readonly FastDebt[],
  day: Day,
  reckoning: Reckoning,
): Caution | null {
  const second = debts.some(({ status, madeUpOn }) => status === "madeUp" && madeUpOn === day);
  return closedDays(day, day, reckoning).get(day) ?? (second ? "secondFast" : null);
}

export type Outlook = {
  daysUntilRamadan: number;
  /** From tomorrow on, since today's fast would have had to begin before dawn. */
  openDays: number;
  /** How many of those the make-up reminder names, or null while it is off. */
  chosenDays: number | null;
};

export function outlookBeforeRamadan(
  reminder: Reminder,
  today: Day,
  reckoning: Reckoning,
): Outlook | null {
  const ramadan = nextRamadan(today, reckoning);
  if (!ramadan) return null;
  const closed = closedDays(today, ramadan.first, reckoning);
  const open = daysThrough(addDays(today, 1), ramadan.first).filter((day) => !closed.has(day));
  return {
    daysUntilRamadan: daysBetween(today, ramadan.first),
    openDays: open.length,
    chosenDays: isOn(reminder) ? chosenDays(reminder, open).length : null,
  };
}
