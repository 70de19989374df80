import type { Day } from "../calendar/days";
import { excusedPrayers } from "../excused/cover";
import type { Ledger } from "../ledger";
import { keyed } from "../lists";
import { PRAYERS } from "../records";
import type { Rule } from "../rule";
import { trackedPrayers } from "./counts";
import { marksOn, withEntry, withinBounds, withMarks, withoutEvents, type Marks } from "./history";

/** A prayer marked missed has exactly one debt, which goes when the mark does. */
export function logDay(date: Day, marks: Marks): Rule {
  return (ledger, moment) => {
    if (date > moment.today) return "futureDate";
    const old = marksOn(ledger, date);
    const excused = excusedPrayers(ledger.excusedPeriods, date);
    const changed = PRAYERS.filter(
      (prayer) =>
        marks[prayer] && marks[prayer] !== (old[prayer] ?? "unset") && !excused.includes(prayer),
    );
    if (changed.length === 0) return ledger;

    const marked = withMarks(
      ledger,
      date,
      keyed(changed, (prayer) => marks[prayer]),
    );
    const cleared = withoutEvents(
      marked,
      date,
      ({ source, prayer }) => source === "log" && changed.includes(prayer),
    );
    const missed = keyed(changed, (prayer) => Number(marks[prayer] === "missed"));
    return withinBounds(
      withEntry(cleared, { kind: "missed", date, source: "log" }, missed, moment),
    );
  };
}

export type DayState = "excused" | "missed" | "prayed" | "partial" | "empty";

export function summariseDay(ledger: Ledger, date: Day): { state: DayState; complete: boolean } {
  const marks = marksOn(ledger, date);
  const excused = excusedPrayers(ledger.excusedPeriods, date);
  // Days logged before Witr was turned on stay complete, so it counts only when missed.
  const due = trackedPrayers(ledger.settings)
    .filter((prayer) => !excused.includes(prayer) && (prayer !== "witr" || marks.witr === "missed"))
    .map((prayer) => marks[prayer] ?? "unset");
  const complete = !due.includes("unset");
  if (due.length === 0) return { state: "excused", complete };
  if (due.includes("missed")) return { state: "missed", complete };
  if (complete) return { state: "prayed", complete };
  return { state: due.includes("prayed") ? "partial" : "empty", complete };
}
