import * as z from "zod";

import { monthOf, type Day, type Month } from "../calendar/days";
import { emptyLedger, type Ledger } from "../ledger";
import { groupBy, sortedBy } from "../lists";
import { writeMonths } from "../prayers/history";
import { dailyLogSchema, prayerEventSchema } from "../records";
import { checkConsistency } from "./consistency";
import { shapeFault, validated } from "./faults";
import {
  BACKUP_APP,
  BACKUP_VERSION,
  BackupFault,
  backupSchema,
  BATCH_SIZE,
  MAX_BACKUP_BYTES,
  type Backup,
  type Stepped,
} from "./format";

export function checkBackupSize(bytes: number): void {
  if (bytes > MAX_BACKUP_BYTES) throw new BackupFault("tooLarge");
}

const identitySchema = z.looseObject({ app: z.literal(BACKUP_APP) });

function* validate(json: unknown): Stepped<Backup> {
  const identity = identitySchema.safeParse(json);
  if (!identity.success) throw new BackupFault("otherApp");
  const { version } = identity.data;
  if (typeof version === "number" && version > BACKUP_VERSION) throw new BackupFault("newer");

  const file = validated(backupSchema, json);
  const total = file.dailyLogs.length + file.prayerEvents.length;
  let checked = 0;
  function* each<Item>(
    list: "dailyLogs" | "prayerEvents",
    schema: z.ZodType<Item>,
  ): Stepped<Item[]> {
    const items: Item[] = [];
    for (const record of file[list]) {
      items.push(validated(schema, record, [list, items.length]));
      if (++checked % BATCH_SIZE === 0) yield checked / total;
    }
    return items;
  }
  const dailyLogs = yield* each("dailyLogs", dailyLogSchema);
  const prayerEvents = yield* each("prayerEvents", prayerEventSchema);
  return { ...file, dailyLogs, prayerEvents };
}

function byMonth<Item extends { date: Day }>(records: readonly Item[]): Map<Month, Item[]> {
  return groupBy(records, ({ date }) => monthOf(date));
}

function toLedger(backup: Backup): Ledger {
  const { app, version, exportedOn, prayerCounters, reminders, dailyLogs, prayerEvents, ...rest } =
    backup;
  const ledger: Ledger = {
    ...emptyLedger(backup.settings.language),
    ...rest,
    backup: { exportedOn, changedSince: null },
  };
  for (const reminder of reminders) ledger.reminders[reminder.type] = reminder;

  const [logs, events] = [byMonth(dailyLogs), byMonth(prayerEvents)];
  const months = [...new Set([...logs.keys(), ...events.keys()])].map(
    (month) =>
      [
        month,
        {
          dailyLogs: sortedBy(logs.get(month) ?? [], ({ date }) => date),
          prayerEvents: sortedBy(events.get(month) ?? [], ({ date }) => date),
        },
      ] as const,
  );
  return writeMonths(ledger, Object.fromEntries(months));
}

/** The ledger that a backup file holds, with all of its history. Throws a `BackupFault`. */
export function* readBackup(bytes: Uint8Array): Stepped<Ledger> {
  checkBackupSize(bytes.length);
  let text: string | undefined;
  let backup: Backup;
  try {
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes).trim();
    backup = yield* validate(JSON.parse(text));
  } catch (error) {
    const fault =
      error instanceof BackupFault ? error : new BackupFault(text === "" ? "empty" : "notJson");
    throw (text && /^[[{]/.test(text) && fault.reason !== "newer" && shapeFault(text)) || fault;
  }
  checkConsistency(backup);
  return toLedger(backup);
}
