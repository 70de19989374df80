import type { Day } from "./calendar/days";
import type { Ledger } from "./ledger";

/** What a rule may know of the world. */
export type Moment = { today: Day; timestamp: string; newId(): string };

/** Why a rule changed nothing. Each has a sentence in the catalogues. */
export type Refusal =
  | "alreadyRecorded"
  | "beforeDebt"
  | "belowZero"
  | "changedSince"
  | "earlierYearsFull"
  | "endBeforeStart"
  | "excused"
  | "futureDate"
  | "hijriUnavailable"
  | "notRamadan"
  | "nothingOwed"
  | "pastDate"
  | "periodOverlap"
  | "periodTooLong"
  | "settledAlready"
  | "sightingTooFar"
  | "successorPaid"
  | "tooManyDates"
  | "tooManyPrayers"
  | "unreadable"
  | "yearFull";

/** One thing that the user does, as a pure function. */
export type Rule = (ledger: Ledger, moment: Moment) => Ledger | Refusal;

export function isRefusal(result: object | Refusal): result is Refusal {
  return typeof result === "string";
}

/** All of the rules, or none if one refuses. */
export function together(...rules: Rule[]): Rule {
  return (ledger, moment) =>
    rules.reduce<Ledger | Refusal>(
      (result, rule) => (isRefusal(result) ? result : rule(result, moment)),
      ledger,
    );
}

function takeBack<Fields extends object>(
  before: Fields,
  after: Fields,
  now: Fields,
): Fields | null {
  const restored = { ...now };
  for (const key of Object.keys({ ...before, ...after }) as (keyof Fields)[]) {
    if (before[key] === after[key]) continue;
    if (now[key] !== after[key]) return null;
    if (key in before) restored[key] = before[key];
    else delete restored[key];
  }
  return restored;
}

/** Excused days decide which logged prayers are owed, so the two count as one thing. */
function prayersDiffer(a: Ledger, b: Ledger): boolean {
  return a.prayerTotals !== b.prayerTotals || a.excusedPeriods !== b.excusedPeriods;
}

/** Undoes any action, as long as nothing that it touched has changed again. */
export function reversal(before: Ledger, after: Ledger): Rule {
  return (now) => {
    if (prayersDiffer(before, after) && prayersDiffer(after, now)) return "changedSince";
    // Other months may have been loaded since, so history is compared month by month.
    const history = takeBack(before.history, after.history, now.history);
    const restored =
      history && takeBack({ ...before, history }, { ...after, history }, { ...now, history });
    return restored ?? "changedSince";
  };
}
