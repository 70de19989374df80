import { excusedPrayers } from "../excused/cover";
import { periodsProblem } from "../excused/periods";
import { roomInYear } from "../fasts/debts";
import { isTooFar } from "../fasts/ramadan";
import { groupBy } from "../lists";
import { tally } from "../prayers/history";
import { PRAYERS, REMINDER_TYPES } from "../records";
import { BackupFault, type Backup, type FaultCause } from "./format";

type ListKey = { [Key in keyof Backup]: Backup[Key] extends unknown[] ? Key : never }[keyof Backup];

/** Throws where records that are each valid contradict one another. */
export function checkConsistency(backup: Backup): void {
  function refuse<Key extends ListKey>(
    cause: FaultCause,
    list: Key,
    isWrong: (record: Backup[Key][number]) => boolean,
  ): void {
    const index = backup[list].findIndex(isWrong);
    if (index >= 0) throw new BackupFault(cause, `${list}[${index}]`);
  }

  /** The keys of a list's records, each of which may occur only once. Null is no key. */
  function distinct<Key extends ListKey>(
    list: Key,
    keyOf: (record: Backup[Key][number]) => string | number | null,
  ): Set<string | number> {
    const seen = new Set<string | number>();
    refuse("duplicate", list, (record) => {
      const key = keyOf(record);
      return key !== null && seen.size === seen.add(key).size;
    });
    return seen;
  }

  for (const list of [
    "fastDebts",
    "prayerEvents",
    "excusedPeriods",
    "counters",
    "reminders",
  ] as const) {
    distinct(list, ({ id }) => id);
  }
  for (const list of ["fastDebts", "ramadanDays", "dailyLogs"] as const) {
    distinct(list, ({ date }) => date);
  }
  distinct("ramadanSightings", ({ hijriYear }) => hijriYear);
  distinct("dhikrProgress", ({ date, supplicationId }) => date + supplicationId);
  distinct("prayerCounters", ({ prayer }) => prayer);
  if (distinct("reminders", ({ type }) => type).size < REMINDER_TYPES.length) {
    throw new BackupFault("missingField", "reminders");
  }

  const debtDates = new Map(backup.fastDebts.map(({ id, date }) => [id, date]));
  refuse(
    "danglingLink",
    "ramadanDays",
    ({ date, fastDebtId }) => fastDebtId !== null && debtDates.get(fastDebtId) !== date,
  );
  for (const [year, debts] of groupBy(backup.fastDebts, ({ hijriYear }) => hijriYear)) {
    if (roomInYear(debts, year) < 0) throw new BackupFault("count", "fastDebts");
  }
  refuse("date", "ramadanSightings", isTooFar);
  if (periodsProblem(backup.excusedPeriods)) throw new BackupFault("date", "excusedPeriods");

  const zakatIds = distinct("zakatDues", ({ id }) => id);
  refuse(
    "danglingLink",
    "zakatDues",
    ({ id, successorId }) =>
      successorId !== null && (successorId === id || !zakatIds.has(successorId)),
  );

  // A prayer marked missed has one event of its own, and at most one correction that excuses it.
  const markedMissed = new Set(
    backup.dailyLogs.flatMap(({ date, prayers }) =>
      PRAYERS.filter((prayer) => prayers[prayer] === "missed").map((prayer) => date + prayer),
    ),
  );
  const sourced = distinct("prayerEvents", ({ source, date, prayer }) =>
    source ? source + date + prayer : null,
  );
  refuse("danglingLink", "prayerEvents", ({ source, kind, count, date, prayer }) => {
    if (!source) return false;
    if (count !== 1 || !markedMissed.has(date + prayer)) return true;
    if (source === "log") return kind !== "missed";
    return kind !== "correction" || !excusedPrayers(backup.excusedPeriods, date).includes(prayer);
  });
  refuse("danglingLink", "dailyLogs", ({ date, prayers }) =>
    PRAYERS.some((prayer) => prayers[prayer] === "missed" && !sourced.has(`log${date}${prayer}`)),
  );

  const totals = tally(backup.prayerEvents);
  for (const prayer of PRAYERS) {
    const stated = backup.prayerCounters.find((counter) => counter.prayer === prayer)?.pending ?? 0;
    if (stated !== totals[prayer].pending) throw new BackupFault("mismatch", prayer);
  }
}
