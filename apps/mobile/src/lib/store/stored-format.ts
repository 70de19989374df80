import * as z from "zod";

import type { HistoryMonth, Ledger } from "@/lib/rules/ledger";
import {
  dailyLogSchema,
  daySchema,
  dhikrProgressSchema,
  LIST_NAMES,
  prayerCountSchema,
  prayerEventSchema,
  prayerSchema,
  REMINDER_TYPES,
  reminderSchema,
  settingsSchema,
} from "@/lib/rules/records";

const STORE_VERSION = 1;
export const HEAD_KEY = "wafa/head";
const PAGE_PREFIX = "wafa/page/";

export function pageKey(id: number): string {
  return `${PAGE_PREFIX}${id}`;
}

export function pageIdsIn(keys: readonly string[]): number[] {
  return keys
    .filter((key) => key.startsWith(PAGE_PREFIX))
    .map((key) => Number(key.slice(PAGE_PREFIX.length)));
}

const versionSchema = z.object({ version: z.number() });

const headSchema = z
  .strictObject({
    version: z.literal(STORE_VERSION),
    settings: settingsSchema,
    reminders: z.record(z.enum(REMINDER_TYPES), reminderSchema),
    dhikrProgress: dhikrProgressSchema,
    backup: z.strictObject({
      exportedOn: daySchema.nullable(),
      changedSince: daySchema.nullable(),
    }),
    prayerTotals: z.record(
      prayerSchema,
      z.strictObject({ pending: prayerCountSchema, madeUp: z.int().min(0) }),
    ),
    monthlyChange: z.record(z.string(), z.tuple([z.int(), z.int()])),
    /** The pages of each shelf, in order. A shelf is one list of records, or one month of history. */
    shelves: z.record(z.string(), z.array(z.int())),
  })
  .refine(({ shelves, monthlyChange }) =>
    [...LIST_NAMES, ...Object.keys(monthlyChange)].every((name) => name in shelves),
  );

const monthSchema = z.object({
  dailyLogs: z.array(dailyLogSchema),
  prayerEvents: z.array(prayerEventSchema),
});

/** iOS moves a value between two files when it crosses 1,024 characters, which is not atomic. */
const MIN_HEAD_LENGTH = 1100;

export type Shelves = Record<string, number[]>;

export function headText(ledger: Ledger, shelves: Shelves): string {
  const { settings, reminders, dhikrProgress, backup, prayerTotals, monthlyChange } = ledger;
  const head = { settings, reminders, dhikrProgress, backup, prayerTotals, monthlyChange, shelves };
  return JSON.stringify({ version: STORE_VERSION, ...head }).padEnd(MIN_HEAD_LENGTH);
}

export class NewerStore extends Error {}

export function parseHead(text: string): z.infer<typeof headSchema> {
  const json: unknown = JSON.parse(text);
  if (versionSchema.parse(json).version > STORE_VERSION) throw new NewerStore();
  return headSchema.parse(json);
}

/** A month's shelf holds its logs and then its events. */
export function monthRecords({ dailyLogs, prayerEvents }: HistoryMonth): object[] {
  return [...dailyLogs, ...prayerEvents];
}

export function parseMonth(records: unknown[]): HistoryMonth {
  const logs = records.filter((record) => "prayers" in Object(record)).length;
  return monthSchema.parse({
    dailyLogs: records.slice(0, logs),
    prayerEvents: records.slice(logs),
  });
}
