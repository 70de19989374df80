import { addDays, type Day } from "../calendar/days";
import { instantOf, wallClock } from "../calendar/zone";
import type { Ledger } from "../ledger";
import { summariseDay } from "../prayers/daily-log";
import { trackedTotal } from "../prayers/progress";
import { REMINDER_TYPES } from "../records";
import { isMakeUpType } from "./choices";
import { listOccasions, type Occasion } from "./occasions";

/** iOS keeps 64 notifications for an app. */
export const BUDGET = 60;

const RAMADAN_START_DAYS = 7;
const LONGEST_SILENCE_DAYS = 30;

export type PlannedReminder = Occasion & {
  fireAt: number;
  /** The system repeats it each day at its time, from one slot. */
  daily: boolean;
};

/** The rest of a Ramadan that has begun, or the first days of the next. */
function ramadanClaim(occasions: readonly Occasion[], today: Day): Occasion[] {
  const prompts = occasions.filter(({ type }) => type === "ramadanConfirm");
  const hasBegun = prompts[0] && prompts[0].day <= addDays(today, 1);
  if (!hasBegun) return prompts.slice(0, RAMADAN_START_DAYS);
  const monthEnd = addDays(today, 30);
  const left = prompts.filter(({ day }) => day <= monthEnd).length;
  // One more reaches the first day of next year's.
  return prompts.slice(0, left + 1);
}

/** The fewest reminders, near enough, that leave no month of the coming year silent. */
function monthlyClaim(
  occasions: readonly Occasion[],
  claimed: ReadonlySet<Occasion>,
  today: Day,
): Occasion[] {
  const picks: Occasion[] = [];
  const yearEnd = addDays(today, 366);
  for (let heard = today; heard < yearEnd;) {
    const deadline = addDays(heard, LONGEST_SILENCE_DAYS);
    const lastWeek = addDays(deadline, -6);
    const ahead = occasions.filter(({ day }) => day > heard);
    const inTime = ahead.filter(({ day }) => day <= deadline).reverse();
    const latest = inTime.filter(({ day }) => day >= lastWeek);
    // Types are listed by importance, so a debt is mentioned before the daily log is.
    const weightiest = REMINDER_TYPES.map((type) =>
      latest.find((occasion) => occasion.type === type),
    ).find(Boolean);
    const pick =
      inTime.find((occasion) => claimed.has(occasion)) ?? weightiest ?? inTime[0] ?? ahead[0];
    if (!pick) break;
    picks.push(pick);
    heard = pick.day;
  }
  return picks;
}

/** The occasions that are still to come, whether or not there is a slot for them yet. */
export function comingOccasions(ledger: Ledger, now: number, zone: string): Occasion[] {
  if (!ledger.settings.onboarded) return [];
  const today = wallClock(now, zone).day;
  return listOccasions(ledger, today).filter(
    ({ day, time }) => day > today || instantOf(day, time, zone) > now,
  );
}

/** Every reminder that should be scheduled at `now`, soonest first, in at most `budget` slots. */
export function planReminders(
  ledger: Ledger,
  now: number,
  zone: string,
  budget = BUDGET,
): PlannedReminder[] {
  const today = wallClock(now, zone).day;
  const coming = comingOccasions(ledger, now, zone);
  const isDaily = ({ type }: Occasion): boolean => type === "morning" || type === "evening";
  const occasions = coming.filter((occasion) => !isDaily(occasion));

  const claimed = new Set<Occasion>();
  function claim(wanted: readonly Occasion[]): void {
    for (const occasion of wanted) if (claimed.size < budget) claimed.add(occasion);
  }
  claim(occasions.filter(({ type }) => type === "zakat"));
  claim(ramadanClaim(occasions, today));
  claim(monthlyClaim(occasions, claimed, today));
  // The next of each type, so that the daily ones cannot crowd out a weekly one.
  claim(REMINDER_TYPES.flatMap((type) => coming.find((next) => next.type === type) ?? []));
  // Chosen dates may be months off, so they leave half of the room to the next few days.
  claim(
    occasions
      .filter(({ type }) => isMakeUpType(type) && ledger.reminders[type].mode === "dates")
      .slice(0, Math.ceil((budget - claimed.size) / 2)),
  );
  claim(occasions);

  return [...claimed]
    .map((occasion) => ({
      ...occasion,
      id: isDaily(occasion) ? `${occasion.type}:daily` : occasion.id,
      fireAt: instantOf(occasion.day, occasion.time, zone),
      daily: isDaily(occasion),
    }))
    .sort((a, b) => a.fireAt - b.fireAt);
}

/** All that the plan reads from a ledger. While these stay the same, a tap needs no new plan. */
export function planInputs(ledger: Ledger, today: Day): unknown[] {
  return [
    ledger.settings.onboarded,
    ledger.settings.hijriOffset,
    ledger.ramadanSightings,
    ledger.ramadanDays,
    ledger.excusedPeriods,
    ledger.zakatDues,
    ledger.fastDebts,
    trackedTotal(ledger, "pending") > 0,
    summariseDay(ledger, today).complete,
    ...Object.values(ledger.reminders).flatMap(({ scheduledIds, ...choices }) =>
      Object.values<unknown>(choices),
    ),
  ];
}
