import * as z from "zod";

import {
  daySchema,
  dhikrProgressSchema,
  LIST_SCHEMAS,
  prayerCountSchema,
  prayerSchema,
  reminderSchema,
  settingsSchema,
  type DailyLog,
  type PrayerEvent,
} from "../records";

export const BACKUP_APP = "wafa";
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

/** Work that pauses now and then to report the share of it that is done, from 0 to 1. */
export type Stepped<Result> = Generator<number, Result, void>;

/** The history is validated apart from the rest, a batch at a time. */
export const backupSchema = z.strictObject({
  app: z.literal(BACKUP_APP),
  version: z.literal(BACKUP_VERSION),
  exportedOn: daySchema,
  settings: settingsSchema,
  reminders: z.array(reminderSchema),
  prayerCounters: z.array(z.strictObject({ prayer: prayerSchema, pending: prayerCountSchema })),
  dhikrProgress: dhikrProgressSchema,
  ...LIST_SCHEMAS,
  dailyLogs: z.array(z.unknown()),
  prayerEvents: z.array(z.unknown()),
});

export type Backup = Omit<z.infer<typeof backupSchema>, "dailyLogs" | "prayerEvents"> & {
  dailyLogs: DailyLog[];
  prayerEvents: PrayerEvent[];
};

export type FaultCause =
  | "badValue"
  | "count"
  | "danglingLink"
  | "date"
  | "duplicate"
  | "empty"
  | "longText"
  | "mismatch"
  | "missingField"
  | "newer"
  | "notJson"
  | "otherApp"
  | "tooDeep"
  | "tooLarge"
  | "truncated"
  | "unknownField";

export class BackupFault extends Error {
  constructor(
    readonly reason: FaultCause,
    /** The place in the file, such as `fastDebts[3].date`. */
    readonly where = "",
  ) {
    super(`Invalid backup: ${reason} ${where}`);
  }
}
