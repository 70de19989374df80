import type { Day } from "../calendar/days";
import type { Ledger } from "../ledger";
import { keyed, sumOf } from "../lists";
import { readMonth } from "../prayers/history";
import { LIST_NAMES, PRAYERS } from "../records";
import { checkBackup } from "./check";
import { BACKUP_APP, BACKUP_VERSION, type Backup, type Stepped } from "./format";
import { checkBackupSize } from "./read";
import { inBatches, spanning } from "./steps";

function fieldsOf(ledger: Ledger, today: Day): Record<keyof Backup, unknown> {
  const months = Object.keys(ledger.monthlyChange)
    .sort()
    .map((month) => readMonth(ledger, month));
  return {
    app: BACKUP_APP,
    version: BACKUP_VERSION,
    exportedOn: today,
    settings: ledger.settings,
    reminders: Object.values(ledger.reminders),
    prayerCounters: PRAYERS.map((prayer) => ({
      prayer,
      pending: ledger.prayerTotals[prayer].pending,
    })),
    dhikrProgress: ledger.dhikrProgress,
    ...keyed(LIST_NAMES, (name) => ledger[name]),
    dailyLogs: months.flatMap(({ dailyLogs }) => dailyLogs),
    prayerEvents: months.flatMap(({ prayerEvents }) => prayerEvents),
  };
}

/** JSON with one record to a line. */
function* toText(backup: Backup): Stepped<string> {
  const encoder = new TextEncoder();
  const parts: string[] = [];
  let bytes = 0;
  function add(part: string): void {
    checkBackupSize((bytes += encoder.encode(part).length));
    parts.push(part);
  }
  function addLines(records: unknown[], start: number): void {
    const lines = records.map((record) => `\n    ${JSON.stringify(record)}`);
    add((start > 0 ? "," : "") + lines.join(","));
  }

  const total = sumOf(Object.values(backup), (value) => (Array.isArray(value) ? value.length : 0));
  let done = 0;
  for (const [name, value] of Object.entries(backup)) {
    add(`${parts.length > 0 ? "," : "{"}\n  "${name}": `);
    if (Array.isArray(value) && value.length > 0) {
      add("[");
      yield* spanning(done / total, (done + value.length) / total, inBatches(value, addLines));
      done += value.length;
      add("\n  ]");
    } else {
      add(JSON.stringify(value));
    }
  }
  add("\n}\n");
  return parts.join("");
}

/**
 * The whole ledger as a backup file. Every month of its history must be loaded. Throws a
 * `BackupFault` rather than write a file that would be refused.
 */
export function* writeBackup(ledger: Ledger, today: Day): Stepped<string> {
  const backup = yield* spanning(0, 0.6, checkBackup(fieldsOf(ledger, today)));
  return yield* spanning(0.6, 1, toText(backup));
}
