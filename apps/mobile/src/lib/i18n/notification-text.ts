import type { Channel, NotifierLabels, ScheduledNotification } from "@/lib/device/notifier";
import { CHANNELS } from "@/lib/device/notifier";
import { daysBetween, type Day } from "@/lib/rules/calendar/days";
import { keyed } from "@/lib/rules/lists";
import type { ReminderType } from "@/lib/rules/records";
import type { PlannedReminder } from "@/lib/rules/reminders/plan";

import type { Wording } from "./wording";

const ROUTING: Record<ReminderType, (date: Day) => [channel: Channel, destination: string]> = {
  fastMakeup: () => ["makeUp", "/fasts"],
  prayerMakeup: () => ["makeUp", "/prayers"],
  prayerLog: (date) => ["prayerLog", `/prayers?log=${date}`],
  ramadanConfirm: (date) => ["ramadan", `/ramadan?day=${date}`],
  zakat: () => ["zakat", "/zakat"],
  morning: () => ["supplications", "/supplications?period=morning"],
  evening: () => ["supplications", "/supplications?period=evening"],
};

type Text = Pick<ScheduledNotification, "title" | "body">;
type Context = { wording: Wording; pendingFasts: number; discreet: boolean };

function textOf({ type, date, day }: PlannedReminder, context: Context): Text {
  const { t, hijriDate, fullDate } = context.wording;
  if (context.discreet) return { title: t("common.appName"), body: t("notifications.discreet") };
  const daysAhead = daysBetween(day, date);
  switch (type) {
    case "fastMakeup":
      return {
        title: t(daysAhead ? "notifications.fastTomorrow" : "reminderTypes.fastMakeup"),
        body: t("notifications.fastMakeup", { count: context.pendingFasts }),
      };
    case "ramadanConfirm":
      return { title: hijriDate(date), body: t("notifications.ramadanConfirm") };
    case "zakat":
      return {
        title: t("reminderTypes.zakat"),
        body: t(daysAhead ? "notifications.zakatSoon" : "notifications.zakat", {
          count: daysAhead,
        }),
      };
    case "prayerLog":
      return {
        title: t("reminderTypes.prayerLog"),
        body: t("notifications.prayerLog", { date: fullDate(date) }),
      };
    default:
      return { title: t(`reminderTypes.${type}`), body: t(`notifications.${type}`) };
  }
}

export function notificationFor(
  reminder: PlannedReminder,
  context: Context,
): ScheduledNotification {
  const { id, type, date, time, fireAt, daily } = reminder;
  const [channel, destination] = ROUTING[type](date);
  // Yes and No make no sense without the question, which a discreet notification leaves out.
  const asks = type === "ramadanConfirm" && !context.discreet;
  const details = { channel, date, destination, asks, ...(daily && { dailyAt: time }) };
  return { id, fireAt, ...textOf(reminder, context), details };
}

export function testNotification(fireAt: number, date: Day, { t }: Wording): ScheduledNotification {
  return {
    id: "test",
    fireAt,
    title: t("common.appName"),
    body: t("notifications.test"),
    details: { channel: "makeUp", date, destination: "/reminders", asks: false },
  };
}

export function notifierLabels({ t }: Wording): NotifierLabels {
  return {
    channels: keyed(CHANNELS, (channel) => t(`notifications.channels.${channel}`)),
    yes: t("common.yes"),
    no: t("common.no"),
  };
}
