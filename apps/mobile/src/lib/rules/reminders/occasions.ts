import { chosenDays, isOn, type MakeUpType } from "./choices";
import { addDays, daysThrough, type Day } from "../calendar/days";
import { reckoningOf } from "../calendar/hijri";
import { closedDays } from "../calendar/seasons";
import type { Time } from "../calendar/zone";
import { lastDayOf, periodOn } from "../excused/cover";
import { pendingFasts } from "../fasts/overview";
import { answersFrom } from "../fasts/ramadan";
import type { Ledger } from "../ledger";
import { sortedBy } from "../lists";
import { summariseDay } from "../prayers/daily-log";
import { trackedTotal } from "../prayers/progress";
import { REMINDER_TYPES, type Reminder, type ReminderType } from "../records";
import { comingDueDays } from "../zakat/dues";

/** A year, and the month that it takes for the last gap in it to be closed. */
const HORIZON_DAYS = 366 + 30;

/** A time at which a reminder would come if there were room for all of them. */
export type Occasion = {
  id: string;
  type: ReminderType;
  /** The day that it is about. */
  date: Day;
  /** The day on which it comes, which may be before that. */
  day: Day;
  time: Time;
};

/** A make-up reminder is silent while there is nothing to make up. */
export function isOwed(ledger: Ledger, type: MakeUpType): boolean {
  return (
    (type === "fastMakeup" ? pendingFasts(ledger.fastDebts) : trackedTotal(ledger, "pending")) > 0
  );
}

type Dates = Pick<Occasion, "date" | "day">;

function sameDay(date: Day): Dates {
  return { date, day: date };
}

/** Every occasion from `today` on, soonest first. Those earlier today are still included. */
export function listOccasions(ledger: Ledger, today: Day): Occasion[] {
  const reckoning = reckoningOf(ledger);
  const horizon = addDays(today, HORIZON_DAYS);
  const days = daysThrough(today, horizon);
  const closed = closedDays(today, horizon, reckoning);
  const periods = ledger.excusedPeriods.filter((period) => lastDayOf(period) >= today);

  function makeUps(reminder: Reminder, weeklyDays: readonly Day[]): Dates[] {
    return (reminder.mode === "dates" ? reminder.dates : chosenDays(reminder, weeklyDays))
      .filter((date) => !periodOn(periods, date))
      .map((date) => ({ date, day: reminder.eveningBefore ? addDays(date, -1) : date }));
  }

  const daily = (): Dates[] => days.slice(0, 2).map(sameDay);

  const datesOf: Record<ReminderType, (reminder: Reminder) => Dates[]> = {
    fastMakeup: (reminder) => {
      const open = days.filter((day) => !closed.has(day));
      return isOwed(ledger, "fastMakeup") ? makeUps(reminder, open) : [];
    },
    prayerMakeup: (reminder) => (isOwed(ledger, "prayerMakeup") ? makeUps(reminder, days) : []),
    prayerLog: () =>
      days
        .filter((day) =>
          day === today ? !summariseDay(ledger, day).complete : !periodOn(periods, day),
        )
        .map(sameDay),
    ramadanConfirm: () => {
      const answers = answersFrom(ledger, today);
      return days.filter((day) => closed.get(day) === "ramadan" && !answers.has(day)).map(sameDay);
    },
    zakat: () =>
      ledger.zakatDues.flatMap((due) =>
        comingDueDays(due, today, 2, reckoning)
          .filter((date, index) => index === 0 || date <= horizon)
          .flatMap((date) => [{ date, day: addDays(date, -due.leadDays) }, sameDay(date)]),
      ),
    morning: daily,
    evening: daily,
  };

  const byId = new Map<string, Occasion>();
  for (const type of REMINDER_TYPES) {
    const reminder = ledger.reminders[type];
    for (const { date, day } of isOn(reminder) ? datesOf[type](reminder) : []) {
      const id = day === date ? `${type}:${date}` : `${type}:${date}:${day}`;
      if (day >= today) byId.set(id, { id, type, date, day, time: reminder.time });
    }
  }
  return sortedBy([...byId.values()], ({ day, time }) => day + time);
}
