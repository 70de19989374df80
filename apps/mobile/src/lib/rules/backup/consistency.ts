import { excusedPrayers } from "../excused/cover";
import { periodsProblem } from "../excused/periods";
import { roomInYear } from "../fasts/debts";
import { isTooFar } from "../fasts/ramadan";
import { groupBy } from "../lists";
import { tally } from "../prayers/history";
import { PRAYERS, REMINDER_TYPES, type PrayerEvent } from "../records";
import { BackupFault, type Backup, type FaultCause, type Stepped } from "./format";
import { eachInSteps, spanning } from "./steps";

type ListKey = { [Key in keyof Backup]: Backup[Key] extends unknown[] ? Key : never }[keyof Backup];

/** Adds the key, and tells whether it was there already. */
function repeats<Key>(seen: Set<Key>, key: Key): boolean {
  return seen.size === seen.add(key).size;
}

function checkLists(backup: Backup): void {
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
      return key !== null && repeats(seen, key);
    });
    return seen;
  }

  for (const list of [
    "fastDebts",
    "zakatDues",
    "excusedPeriods",
    "counters",
    "reminders",
  ] as const) {
    distinct(list, ({ id }) => id);
  }
  for (const list of ["fastDebts", "ramadanDays"] as const) {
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

  // Each Zakat date lies on one chain with a start and an end, or an undo would break a link.
  const successorOf = new Map(backup.zakatDues.map(({ id, successorId }) => [id, successorId]));
  refuse(
    "danglingLink",
    "zakatDues",
    ({ successorId }) => successorId !== null && !successorOf.has(successorId),
  );
  const successors = distinct("zakatDues", ({ successorId }) => successorId);
  const chained = new Set([...successorOf.keys()].filter((id) => !successors.has(id)));
  for (const id of chained) chained.add(successorOf.get(id) ?? id);
  refuse("danglingLink", "zakatDues", ({ id }) => !chained.has(id));
}

/** A prayer marked missed has one event of its own, and at most one correction that excuses it. */
function* checkHistory({ dailyLogs, prayerEvents, excusedPeriods }: Backup): Stepped<void> {
  const dates = new Set<string>();
  const logOfMissed = new Map<string, number>();
  const checkLogs = eachInSteps(dailyLogs, ({ date, prayers }, index) => {
    if (repeats(dates, date)) throw new BackupFault("duplicate", `dailyLogs[${index}]`);
    for (const prayer of PRAYERS) {
      if (prayers[prayer] === "missed") logOfMissed.set(date + prayer, index);
    }
  });
  yield* spanning(0, 0.1, checkLogs);

  function fitsItsSource({ source, kind, count, date, prayer }: PrayerEvent): boolean {
    if (count !== 1 || !logOfMissed.has(date + prayer)) return false;
    if (source === "log") return kind === "missed";
    return kind === "correction" && excusedPrayers(excusedPeriods, date).includes(prayer);
  }
  const ids = new Set<string>();
  const sourced = new Set<string>();
  const checkEvents = eachInSteps(prayerEvents, (event, index) => {
    const { id, source, date, prayer } = event;
    if (repeats(ids, id) || (source && repeats(sourced, source + date + prayer))) {
      throw new BackupFault("duplicate", `prayerEvents[${index}]`);
    }
    if (source && !fitsItsSource(event)) {
      throw new BackupFault("danglingLink", `prayerEvents[${index}]`);
    }
  });
  yield* spanning(0.1, 1, checkEvents);

  for (const [missed, index] of logOfMissed) {
    if (!sourced.has(`log${missed}`)) throw new BackupFault("danglingLink", `dailyLogs[${index}]`);
  }
}

/** Throws where records that are each valid contradict one another. */
export function* checkConsistency(backup: Backup): Stepped<void> {
  checkLists(backup);
  yield* checkHistory(backup);
  const totals = tally(backup.prayerEvents);
  for (const prayer of PRAYERS) {
    const stated = backup.prayerCounters.find((counter) => counter.prayer === prayer)?.pending ?? 0;
    if (stated !== totals[prayer].pending) throw new BackupFault("mismatch", prayer);
  }
}
