import type { Day } from "../calendar/days";
import type { Ledger } from "../ledger";
import { keyed, sumOf } from "../lists";
import { readMonth } from "../prayers/history";
import { LIST_NAMES, PRAYERS } from "../records";
import { BACKUP_APP, BACKUP_VERSION, BATCH_SIZE, type Stepped } from "./format";

/** The whole ledger as JSON, one record to a line. Every month of its history must be loaded. */
export function* writeBackup(ledger: Ledger, today: Day): Stepped<string> {
  const months = Object.keys(ledger.monthlyChange)
    .sort()
    .map((month) => readMonth(ledger, month));
  const opening = {
    app: BACKUP_APP,
    version: BACKUP_VERSION,
    exportedOn: today,
    settings: ledger.settings,
  };
  const lists: Record<string, readonly object[]> = {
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

  const fields = Object.entries(opening).map(
    ([name, value]) => `  "${name}": ${JSON.stringify(value)}`,
  );
  const total = sumOf(Object.values(lists), ({ length }) => length);
  let written = 0;
  for (const [name, records] of Object.entries(lists)) {
    const lines: string[] = [];
    for (const record of records) {
      lines.push(JSON.stringify(record));
      if (++written % BATCH_SIZE === 0) yield written / total;
    }
    fields.push(`  "${name}": [${lines.length > 0 ? `\n    ${lines.join(",\n    ")}\n  ` : ""}]`);
  }
  return `{\n${fields.join(",\n")}\n}\n`;
}
