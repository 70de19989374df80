import { addDays, addMonths, earlier, monthOf, type Day, type Month } from "../calendar/days";
import type { Ledger, PrayerTotal } from "../ledger";
import { groupBy, sumOf } from "../lists";
import { trackedPrayers } from "./counts";
import { eventsOn, readMonth, tally } from "./history";

export function trackedTotal(
  { settings, prayerTotals }: Pick<Ledger, "settings" | "prayerTotals">,
  sum: keyof PrayerTotal,
): number {
  return sumOf(trackedPrayers(settings), (prayer) => prayerTotals[prayer][sum]);
}

export function madeUpOn(ledger: Ledger, day: Day): number {
  return trackedTotal({ ...ledger, prayerTotals: tally(eventsOn(ledger, day)) }, "madeUp");
}

/** The day of the last make-up, if the goal is met today and on every day after. */
export function finishDate(pending: number, goal: number, doneToday: number, today: Day): Day {
  const afterToday = Math.max(0, pending - Math.max(0, goal - doneToday));
  return addDays(today, Math.ceil(afterToday / goal));
}

/** The months that are always in memory. */
export function recentMonths(today: Day): [Month, Month] {
  return [addMonths(monthOf(today), -1), monthOf(today)];
}

export type Remaining = { day: Day; remaining: number };

/**
 * What was owed over time, oldest first: at the end of each older month, then day by day through
 * the recent ones. It needs no old history in memory, and always ends on today's count.
 */
export function remainingOverTime(ledger: Ledger, today: Day): Remaining[] {
  const recent = recentMonths(today);
  const older = Object.entries(ledger.monthlyChange)
    .filter(([month]) => month < recent[0])
    .map(([month, [daily, witr]]) => ({
      day: `${month}-28`,
      change: daily + (ledger.settings.witr ? witr : 0),
    }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
  const events = recent.flatMap((month) => readMonth(ledger, month).prayerEvents);
  const days = [...groupBy(events, ({ date }) => earlier(date, today))].map(([day, group]) => ({
    day,
    change: trackedTotal({ ...ledger, prayerTotals: tally(group) }, "pending"),
  }));

  let remaining = 0;
  const points = [...older, ...days]
    .filter(({ day }) => day < today)
    .map(({ day, change }) => ({ day, remaining: Math.max(0, (remaining += change)) }));
  return [...points, { day: today, remaining: trackedTotal(ledger, "pending") }];
}
