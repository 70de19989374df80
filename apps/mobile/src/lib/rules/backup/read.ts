import { monthOf, type Day, type Month } from "../calendar/days";
import { emptyLedger, type HistoryMonth, type Ledger } from "../ledger";
import { groupBy, sortedBy } from "../lists";
import { checkBackup } from "./check";
import { shapeFault } from "./faults";
import { BackupFault, MAX_BACKUP_BYTES, type Backup, type Stepped } from "./format";
import { spanning } from "./steps";
import { writeMonths } from "../prayers/history";

/** The share of an import's reading that is done after each of its stages. */
const DONE = { decoding: 0.05, parsing: 0.3, checking: 0.9 };

export function checkBackupSize(bytes: number): void {
  if (bytes > MAX_BACKUP_BYTES) throw new BackupFault("tooLarge");
}

function* parse(bytes: Uint8Array): Stepped<Backup> {
  let text: string | undefined;
  try {
    // As a stream, a file cut in the middle of a letter still decodes, and is found to be cut.
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true }).trim();
    yield DONE.decoding;
    const json: unknown = JSON.parse(text);
    yield DONE.parsing;
    return yield* spanning(DONE.parsing, DONE.checking, checkBackup(json));
  } catch (error) {
    const fault =
      error instanceof BackupFault ? error : new BackupFault(text === "" ? "empty" : "notJson");
    if (!text || fault.reason === "newer") throw fault;
    throw (yield* spanning(DONE.checking, 1, shapeFault(text))) ?? fault;
  }
}

function byMonth<Item extends { date: Day }>(records: readonly Item[]): Map<Month, Item[]> {
  return groupBy(records, ({ date }) => monthOf(date));
}

function* toLedger(backup: Backup): Stepped<Ledger> {
  const { app, version, exportedOn, prayerCounters, reminders, dailyLogs, prayerEvents, ...rest } =
    backup;
  const ledger: Ledger = {
    ...emptyLedger(backup.settings.language),
    ...rest,
    backup: { exportedOn, changedSince: null },
  };
  for (const reminder of reminders) ledger.reminders[reminder.type] = reminder;

  const [logs, events] = [byMonth(dailyLogs), byMonth(prayerEvents)];
  const months = [...new Set([...logs.keys(), ...events.keys()])].sort();
  const history: Record<Month, HistoryMonth> = {};
  for (const [index, month] of months.entries()) {
    yield index / months.length;
    history[month] = {
      dailyLogs: sortedBy(logs.get(month) ?? [], ({ date }) => date),
      prayerEvents: sortedBy(events.get(month) ?? [], ({ date }) => date),
    };
  }
  return writeMonths(ledger, history);
}

/** The ledger that a backup file holds, with all of its history. Throws a `BackupFault`. */
export function* readBackup(bytes: Uint8Array): Stepped<Ledger> {
  checkBackupSize(bytes.length);
  yield 0;
  return yield* spanning(DONE.checking, 1, toLedger(yield* parse(bytes)));
}
