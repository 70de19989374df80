import * as z from "zod";

import type { HistoryMonth, Ledger } from "@/lib/rules/ledger";
import { keyed } from "@/lib/rules/lists";
import {
  dailyLogSchema,
  daySchema,
  dhikrProgressSchema,
  LIST_NAMES,
  LIST_SCHEMAS,
  prayerCountSchema,
  prayerEventSchema,
  prayerSchema,
  REMINDER_TYPES,
  reminderSchema,
  settingsSchema,
} from "@/lib/rules/records";

const STORE_VERSION = 1;
const KEY_PREFIX = "wafa/";
export const HEAD_KEY = `${KEY_PREFIX}head`;

export function pageKey(id: number): string {
  return `${KEY_PREFIX}page/${id}`;
}

/** Ids count from 1. A key that is no page of this version gives 0. */
export function pageIdOf(key: string): number {
  return Number(/\/page\/(\d{1,15})$/.exec(key)?.[1] ?? 0);
}

export function keysBesideHead(keys: readonly string[]): string[] {
  return keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== HEAD_KEY);
}

/** The parts of a ledger that never grow, and so live in the head. */
const HEAD_SCHEMAS = {
  settings: settingsSchema,
  reminders: z.record(z.enum(REMINDER_TYPES), reminderSchema),
  dhikrProgress: dhikrProgressSchema,
  backup: z.strictObject({ exportedOn: daySchema.nullable(), changedSince: daySchema.nullable() }),
  prayerTotals: z.record(
    prayerSchema,
    z.strictObject({ pending: prayerCountSchema, madeUp: z.int().min(0) }),
  ),
};
const HEAD_FIELDS = Object.keys(HEAD_SCHEMAS) as (keyof typeof HEAD_SCHEMAS)[];

/** A shelf is a list of records, given as the ids of its pages in order. */
const shelfSchema = z.array(z.int().min(1));
export const SHELF_NAMES = [...LIST_NAMES, "months" as const];

const versionSchema = z.object({ version: z.number() });

const headSchema = z.strictObject({
  version: z.literal(STORE_VERSION),
  ...HEAD_SCHEMAS,
  shelves: z.record(z.enum(SHELF_NAMES), shelfSchema),
});
export type Shelves = z.infer<typeof headSchema>["shelves"];

/** The `months` shelf, which names the shelf of each month of history. */
export const monthIndexSchema = z.array(
  z.strictObject({
    month: z.string(),
    change: z.tuple([z.int(), z.int()]).readonly(),
    pages: shelfSchema.min(1),
  }),
);
export type MonthEntry = z.infer<typeof monthIndexSchema>[number];

const monthSchema = z.object({
  dailyLogs: z.array(dailyLogSchema),
  prayerEvents: z.array(prayerEventSchema),
});

/** iOS moves a value between two files when it crosses 1,024 characters, which is not atomic. */
const MIN_HEAD_LENGTH = 1100;

export function headText(ledger: Ledger, shelves: Shelves): string {
  const fields = keyed(HEAD_FIELDS, (name) => ledger[name]);
  return JSON.stringify({ version: STORE_VERSION, ...fields, shelves }).padEnd(MIN_HEAD_LENGTH);
}

export class NewerStore extends Error {}

export function parseHead(text: string): z.infer<typeof headSchema> {
  const json: unknown = JSON.parse(text);
  if (versionSchema.parse(json).version > STORE_VERSION) throw new NewerStore();
  return headSchema.parse(json);
}

export function parsePage(text: string | null): unknown[] {
  const records: unknown = JSON.parse(text ?? "null");
  if (!Array.isArray(records) || records.length === 0) throw new Error("A page is lost");
  return records;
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

/** What lies between the start and the end that two lists have in common. */
function changedStretch(before: readonly object[], after: readonly object[]): object[] {
  const start = before === after ? -1 : after.findIndex((item, index) => item !== before[index]);
  if (start < 0) return [];
  const shift = before.length - after.length;
  const last = after.findLastIndex((item, index) => item !== before[index + shift]);
  return after.slice(start, last + 1);
}

/** Throws if a change holds a value that would keep the next start from reading the store. */
export function checkStorable(before: Ledger, after: Ledger): void {
  for (const name of HEAD_FIELDS) {
    if (before[name] !== after[name]) HEAD_SCHEMAS[name].parse(after[name]);
  }
  for (const name of LIST_NAMES)
    LIST_SCHEMAS[name].parse(changedStretch(before[name], after[name]));
  for (const [month, records] of Object.entries(after.history)) {
    const old = before.history[month];
    if (old === records) continue;
    monthSchema.parse({
      dailyLogs: changedStretch(old?.dailyLogs ?? [], records.dailyLogs),
      prayerEvents: changedStretch(old?.prayerEvents ?? [], records.prayerEvents),
    });
  }
}
