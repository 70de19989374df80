import type { Day, Month } from "./calendar/days";
import { keyed } from "./lists";
import {
  PRAYERS,
  REMINDER_TYPES,
  type DailyLog,
  type DhikrProgress,
  type Language,
  type Lists,
  type Prayer,
  type PrayerEvent,
  type Reminder,
  type ReminderType,
  type Settings,
} from "./records";

/** Both lists are in order of date. */
export type HistoryMonth = {
  prayerEvents: readonly PrayerEvent[];
  dailyLogs: readonly DailyLog[];
};

export type PrayerTotal = { pending: number; madeUp: number };

/** Everything that Wafa knows about its user. It is never changed in place. */
export type Ledger = Lists & {
  settings: Settings;
  reminders: Record<ReminderType, Reminder>;
  /** One day's counts only. */
  dhikrProgress: readonly DhikrProgress[];
  /** The day of the last export, and of the first change that it does not hold. */
  backup: { exportedOn: Day | null; changedSince: Day | null };
  /** The sums of the whole history, so that no screen has to load it. */
  prayerTotals: Record<Prayer, PrayerTotal>;
  /** Names every month that has history, with the net change in what is owed. */
  monthlyChange: Record<Month, readonly [daily: number, witr: number]>;
  /** The months of history that are in memory. */
  history: Record<Month, HistoryMonth>;
};

export type FastingRecords = Pick<
  Ledger,
  "settings" | "fastDebts" | "ramadanDays" | "ramadanSightings" | "excusedPeriods"
>;

/** The part that questions about fasts read. Counting a prayer or a supplication leaves it alone. */
export function fastingRecords({
  settings,
  fastDebts,
  ramadanDays,
  ramadanSightings,
  excusedPeriods,
}: Ledger): FastingRecords {
  return { settings, fastDebts, ramadanDays, ramadanSightings, excusedPeriods };
}

const REMINDER_DEFAULTS: Record<ReminderType, Partial<Reminder> & Pick<Reminder, "time">> = {
  fastMakeup: { time: "09:00", mode: "off", weekdays: [1, 4] },
  prayerMakeup: { time: "20:30", mode: "off", weekdays: [0, 1, 2, 3, 4, 5, 6] },
  prayerLog: { time: "21:30" },
  ramadanConfirm: { time: "20:00", enabled: true },
  zakat: { time: "09:00", enabled: true, mode: "dates" },
  morning: { time: "06:30" },
  evening: { time: "17:00" },
};

export function emptyLedger(language: Language): Ledger {
  return {
    settings: {
      language,
      digits: "arabic",
      theme: "system",
      fontScale: 1,
      hijriOffset: 0,
      onboarded: false,
      witr: false,
      dailyGoal: null,
      discreetNotifications: false,
      hideDisputed: false,
      offeredReminders: [],
      reviewedRamadan: null,
    },
    reminders: keyed(REMINDER_TYPES, (type) => ({
      id: type,
      type,
      mode: "daily",
      weekdays: [],
      dates: [],
      eveningBefore: false,
      enabled: false,
      scheduledIds: [],
      ...REMINDER_DEFAULTS[type],
    })),
    dhikrProgress: [],
    backup: { exportedOn: null, changedSince: null },
    fastDebts: [],
    ramadanDays: [],
    ramadanSightings: [],
    excusedPeriods: [],
    zakatDues: [],
    counters: [],
    prayerTotals: keyed(PRAYERS, () => ({ pending: 0, madeUp: 0 })),
    monthlyChange: {},
    history: {},
  };
}
