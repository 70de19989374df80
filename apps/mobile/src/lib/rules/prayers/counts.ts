import type { Day } from "../calendar/days";
import { excusedPrayers } from "../excused/cover";
import type { Ledger } from "../ledger";
import { keyed } from "../lists";
import { DAILY_PRAYERS, PRAYERS, type Prayer, type Settings } from "../records";
import type { Rule } from "../rule";
import {
  entriesOf,
  eventsOn,
  withEntry,
  withinBounds,
  withMarks,
  withoutEvents,
  type PrayerCounts,
} from "./history";

/** The prayers that are shown. Witr keeps its records while it is off. */
export function trackedPrayers({ witr }: Pick<Settings, "witr">): readonly Prayer[] {
  return witr ? PRAYERS : DAILY_PRAYERS;
}

export function addMissedPrayers(counts: PrayerCounts): Rule {
  return (ledger, moment) =>
    withinBounds(withEntry(ledger, { kind: "missed", date: moment.today }, counts, moment));
}

/** One of each of the prayers that is still owed. */
export function oneOfEachOwed(ledger: Ledger, prayers: readonly Prayer[]): PrayerCounts {
  return keyed(prayers, (prayer) => Math.min(1, ledger.prayerTotals[prayer].pending));
}

export function makeUpPrayers(prayers: readonly Prayer[]): Rule {
  return (ledger, moment) => {
    const counts = oneOfEachOwed(ledger, prayers);
    const next = withEntry(ledger, { kind: "madeUp", date: moment.today }, counts, moment);
    return next === ledger ? "nothingOwed" : next;
  };
}

/** Takes one off without counting it as progress. At zero it does nothing. */
export function correctPrayer(prayer: Prayer): Rule {
  return (ledger, moment) => {
    const counts = oneOfEachOwed(ledger, [prayer]);
    return withEntry(ledger, { kind: "correction", date: moment.today }, counts, moment);
  };
}

export function undoEntry({ id, date }: { id: string; date: Day }): Rule {
  return (ledger) => {
    const entry = entriesOf(eventsOn(ledger, date)).find((other) => other.id === id);
    if (!entry) return "changedSince";
    const removed = withoutEvents(ledger, date, (event) => entry.events.includes(event));
    if (!entry.source) return withinBounds(removed);

    // A logged prayer and the correction that excuses it stand or fall with their period.
    const prayers = entry.events.map(({ prayer }) => prayer);
    const excused = excusedPrayers(ledger.excusedPeriods, date);
    if (prayers.some((prayer) => excused.includes(prayer))) return "excused";
    return withinBounds(
      withMarks(
        removed,
        date,
        keyed(prayers, () => "unset" as const),
      ),
    );
  };
}
