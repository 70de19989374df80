import { weekdayOf, type Day } from "../calendar/days";
import { keyed } from "../lists";
import { MAX_REMINDER_DATES, REMINDER_TYPES, type Reminder, type ReminderType } from "../records";
import type { Rule } from "../rule";
import { changeSettings } from "../settings";

export type MakeUpType = Extract<ReminderType, "fastMakeup" | "prayerMakeup">;

export function isMakeUpType(type: unknown): type is MakeUpType {
  return type === "fastMakeup" || type === "prayerMakeup";
}

export function isOn({ enabled, mode }: Pick<Reminder, "enabled" | "mode">): boolean {
  return enabled && mode !== "off";
}

export function chosenDays(
  { mode, weekdays, dates }: Pick<Reminder, "mode" | "weekdays" | "dates">,
  days: readonly Day[],
): readonly Day[] {
  if (mode === "dates") return days.filter((day) => dates.includes(day));
  return mode === "weekdays" ? days.filter((day) => weekdays.includes(weekdayOf(day))) : days;
}

type Choices = Partial<Omit<Reminder, "id" | "type" | "scheduledIds">>;

const AFTERNOON = "15:00";
const EVENING = "20:00";

export function changeReminder(type: ReminderType, choices: Choices): Rule {
  return (ledger, { today }) => {
    const old = ledger.reminders[type];
    if (choices.dates?.some((day) => day < today && !old.dates.includes(day))) return "pastDate";
    const reminder = { ...old, ...choices };
    reminder.dates = [...new Set(reminder.dates)].filter((day) => day >= today).sort();
    if (reminder.dates.length > MAX_REMINDER_DATES) return "tooManyDates";

    // The switch and the mode are two ways to say the same thing.
    if (choices.mode) reminder.enabled = choices.mode !== "off";
    else if (choices.enabled && old.mode === "off") {
      reminder.mode = isMakeUpType(type) ? "weekdays" : "daily";
    }
    if (choices.eveningBefore && !choices.time && old.time < AFTERNOON) reminder.time = EVENING;
    return { ...ledger, reminders: { ...ledger.reminders, [type]: reminder } };
  };
}

export function dismissReminderOffer(type: MakeUpType): Rule {
  return (ledger, moment) => {
    const offeredReminders = [...new Set([...ledger.settings.offeredReminders, type])];
    return changeSettings({ offeredReminders })(ledger, moment);
  };
}

/** Notes what the system holds. A notification's id starts with its type. */
export function recordScheduled(ids: readonly string[]): Rule {
  return (ledger) => {
    // A run that ends just after Delete all must not put a key back in storage.
    if (!ledger.settings.onboarded) return ledger;
    const reminders = keyed(REMINDER_TYPES, (type) => {
      const old = ledger.reminders[type];
      const scheduledIds = ids.filter((id) => id.startsWith(`${type}:`)).sort();
      return scheduledIds.join() === old.scheduledIds.join() ? old : { ...old, scheduledIds };
    });
    const same = REMINDER_TYPES.every((type) => reminders[type] === ledger.reminders[type]);
    return same ? ledger : { ...ledger, reminders };
  };
}
