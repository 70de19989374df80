import * as z from "zod";

import { FIRST_DAY, LAST_DAY, partsOf } from "./calendar/days";

// The one description of what Wafa keeps. Stored data, backups and forms all validate against it.

export const MAX_PRAYER_COUNT = 99_999;
export const MAX_DAILY_GOAL = 500;
export const MAX_TALLY = 9_999_999;
export const MAX_LEAD_DAYS = 30;
export const MAX_NOTE_LENGTH = 200;
export const MAX_NAME_LENGTH = 40;
export const MAX_REMINDER_DATES = 366;
export const MAX_HIJRI_OFFSET = 2;
export const FONT_SCALE = { min: 0.8, max: 2, step: 0.1 };
/** The Hijri years that overlap the days that Wafa stores. */
export const HIJRI_YEARS = { first: 1338, last: 1575 };

const id = z.string().min(1).max(64);
export const daySchema = z.iso
  .date("date")
  .refine((value) => value >= FIRST_DAY && value <= LAST_DAY, { error: "date" });
const timestampSchema = z.iso.datetime("date").max(40);
const hijriYear = z.int().min(HIJRI_YEARS.first, "date").max(HIJRI_YEARS.last, "date");

export const REASONS = [
  "illness",
  "travel",
  "menstruation",
  "postnatal",
  "pregnancy",
  "nursing",
  "other",
] as const;
export type Reason = (typeof REASONS)[number];

const fastDebtSchema = z
  .strictObject({
    id,
    /** Null for "Earlier years". */
    hijriYear: hijriYear.nullable(),
    date: daySchema.nullable(),
    reason: z.enum(REASONS).nullable(),
    status: z.enum(["pending", "madeUp", "fidya"]),
    /** The day it was made up, or settled by fidya. */
    madeUpOn: daySchema.nullable(),
    createdAt: timestampSchema,
  })
  .refine((debt) => (debt.status === "pending") === (debt.madeUpOn === null), {
    path: ["madeUpOn"],
  });
export type FastDebt = z.infer<typeof fastDebtSchema>;

const ramadanDaySchema = z
  .strictObject({
    date: daySchema,
    hijriYear,
    dayNumber: z.int().min(1).max(30),
    answer: z.enum(["fasted", "missed", "unanswered"]),
    fastDebtId: id.nullable(),
  })
  .refine((entry) => (entry.answer === "missed") === (entry.fastDebtId !== null), {
    path: ["fastDebtId"],
  });
export type RamadanDay = z.infer<typeof ramadanDaySchema>;

const ramadanSightingSchema = z.strictObject({
  hijriYear,
  start: daySchema,
  length: z.int().min(29).max(30),
});
export type RamadanSighting = z.infer<typeof ramadanSightingSchema>;

/** In the order of the day. */
export const PRAYERS = ["fajr", "dhuhr", "asr", "maghrib", "isha", "witr"] as const;
export const prayerSchema = z.enum(PRAYERS);
export type Prayer = (typeof PRAYERS)[number];

const dailyPrayerSchema = prayerSchema.exclude(["witr"]);
export const DAILY_PRAYERS = dailyPrayerSchema.options;

export const prayerCountSchema = z.int().min(0).max(MAX_PRAYER_COUNT);

export const prayerEventSchema = z.strictObject({
  id,
  prayer: prayerSchema,
  /** A correction lowers what is owed without counting as progress. */
  kind: z.enum(["missed", "madeUp", "correction"]),
  count: prayerCountSchema.min(1),
  date: daySchema,
  createdAt: timestampSchema,
  /** Shared by the events of one action, which are shown and undone together. */
  entryId: id.optional(),
  /** Set where the daily log or an excused period wrote the event. */
  source: z.enum(["log", "excused"]).optional(),
});
export type PrayerEvent = z.infer<typeof prayerEventSchema>;

const markSchema = z.enum(["prayed", "missed", "unset"]);
export type Mark = z.infer<typeof markSchema>;

export const dailyLogSchema = z.strictObject({
  date: daySchema,
  prayers: z.partialRecord(prayerSchema, markSchema),
});
export type DailyLog = z.infer<typeof dailyLogSchema>;

export const PERIOD_KINDS = ["menstruation", "postnatal"] as const;

const excusedPeriodSchema = z.strictObject({
  id,
  kind: z.enum(PERIOD_KINDS),
  start: daySchema,
  /** The first prayer that is excused on the first day. */
  firstPrayer: dailyPrayerSchema,
  /** Null while the period goes on. */
  end: daySchema.nullable(),
  /** The last prayer that is excused on the last day. */
  lastPrayer: dailyPrayerSchema,
});
export type ExcusedPeriod = z.infer<typeof excusedPeriodSchema>;

export const CALENDARS = ["hijri", "gregorian"] as const;
export type CalendarName = (typeof CALENDARS)[number];

const hijriDate = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|30)$/)
  .refine((value) => hijriYear.safeParse(partsOf(value).year).success);

const zakatDueSchema = z
  .strictObject({
    id,
    calendar: z.enum(CALENDARS),
    /** `YYYY-MM-DD` in the record's own calendar. */
    dueDate: z.string(),
    /** The day of the month that was asked for, which a short month may lack. */
    originalDay: z.int().min(1).max(31),
    repeatYearly: z.boolean(),
    leadDays: z.int().min(0).max(MAX_LEAD_DAYS),
    note: z.string().max(MAX_NOTE_LENGTH),
    status: z.enum(["upcoming", "paid"]),
    paidOn: daySchema.nullable(),
    successorId: id.nullable(),
  })
  .refine(
    (due) => (due.calendar === "hijri" ? hijriDate : daySchema).safeParse(due.dueDate).success,
    {
      path: ["dueDate"],
      error: "date",
    },
  )
  .refine(
    ({ dueDate, originalDay }) => {
      const shortBy = originalDay - partsOf(dueDate).day;
      return shortBy === 0 || (shortBy === 1 && originalDay >= 29);
    },
    { path: ["originalDay"] },
  )
  .refine((due) => (due.status === "upcoming") === (due.paidOn === null), { path: ["paidOn"] });
export type ZakatDue = z.infer<typeof zakatDueSchema>;

export const REMINDER_TYPES = [
  "fastMakeup",
  "prayerMakeup",
  "prayerLog",
  "ramadanConfirm",
  "zakat",
  "morning",
  "evening",
] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export const reminderSchema = z.strictObject({
  id,
  type: z.enum(REMINDER_TYPES),
  mode: z.enum(["daily", "weekdays", "dates", "off"]),
  /** 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  dates: z.array(daySchema).max(MAX_REMINDER_DATES),
  time: z.iso.time({ precision: -1 }),
  /** Comes on the day before each chosen day. */
  eveningBefore: z.boolean(),
  enabled: z.boolean(),
  scheduledIds: z.array(id).max(64),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const dhikrProgressSchema = z
  .array(z.strictObject({ date: daySchema, supplicationId: id, count: z.int().min(0).max(1000) }))
  .max(200);
export type DhikrProgress = z.infer<typeof dhikrProgressSchema>[number];

const counterSchema = z.strictObject({
  id,
  name: z.string().max(MAX_NAME_LENGTH),
  count: z.int().min(0).max(MAX_TALLY),
  target: z.int().min(1).max(MAX_TALLY).nullable(),
});
export type Counter = z.infer<typeof counterSchema>;

export const LANGUAGES = ["ar", "en"] as const;
export type Language = (typeof LANGUAGES)[number];
export const THEMES = ["system", "light", "dark"] as const;

export const settingsSchema = z.strictObject({
  language: z.enum(LANGUAGES),
  /** How numbers are written in Arabic. */
  digits: z.enum(["arabic", "latin"]),
  theme: z.enum(THEMES),
  fontScale: z.number().min(FONT_SCALE.min).max(FONT_SCALE.max),
  hijriOffset: z.int().min(-MAX_HIJRI_OFFSET).max(MAX_HIJRI_OFFSET),
  onboarded: z.boolean(),
  witr: z.boolean(),
  dailyGoal: z.int().min(1).max(MAX_DAILY_GOAL).nullable(),
  discreetNotifications: z.boolean(),
  hideDisputed: z.boolean(),
  /** What has been offered once already, and is not offered again. */
  offeredReminders: z.array(z.enum(REMINDER_TYPES)).max(REMINDER_TYPES.length),
  reviewedRamadan: hijriYear.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** The lists of records that stay in memory. They grow by tens of records a year. */
export const LIST_SCHEMAS = {
  fastDebts: z.array(fastDebtSchema),
  ramadanDays: z.array(ramadanDaySchema),
  ramadanSightings: z.array(ramadanSightingSchema),
  excusedPeriods: z.array(excusedPeriodSchema),
  zakatDues: z.array(zakatDueSchema),
  counters: z.array(counterSchema),
};
export type ListName = keyof typeof LIST_SCHEMAS;
export const LIST_NAMES = Object.keys(LIST_SCHEMAS) as ListName[];
export type Lists = { [Name in ListName]: Readonly<z.infer<(typeof LIST_SCHEMAS)[Name]>> };
