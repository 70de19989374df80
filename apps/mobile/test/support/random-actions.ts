import * as fc from "fast-check";

import { addDays, type Day } from "@/lib/rules/calendar/days";
import type { Ledger } from "@/lib/rules/ledger";
import { isRefusal, reversal, type Rule } from "@/lib/rules/rule";

import { arbitraryAction, type Action } from "./random-rules";
import { momentOn, onboardedLedger } from "./rules";

/** `undo` counts back through the accepted actions: 0 is the latest. */
type Step = Action | { wait: number } | { undo: number };
export type Life = { firstDay: Day; steps: Step[] };
export type Lived = { ledger: Ledger; today: Day };

/** A day back is what a journey west over the date line does. */
const wait = fc.record({ wait: fc.constantFrom(1, 1, 1, 1, 2, 3, 7, 12, 30, 354, -1) });
const undo = fc.record({ undo: fc.constantFrom(0, 0, 0, 1, 1, 2, 5) });

/** Lives begin near Ramadan or the end of a month, where most of the rules meet. */
export const arbitraryLife: fc.Arbitrary<Life> = fc.record({
  firstDay: fc.constantFrom("2027-01-07", "2027-02-06", "2027-02-20", "2027-03-08", "2027-12-30"),
  steps: fc.array(
    fc.oneof(
      { arbitrary: arbitraryAction, weight: 8 },
      { arbitrary: wait, weight: 1 },
      { arbitrary: undo, weight: 1 },
    ),
    { maxLength: 120, size: "max" },
  ),
});

/**
 * Plays a life into a ledger that has all of its history in memory. A refused action changes
 * nothing. `afterStep` sees the outcome of each accepted action and of each wait.
 */
export function playLife(
  { firstDay, steps }: Life,
  afterStep?: (after: Lived, before: Lived) => void,
): Lived {
  const undos: Rule[] = [];
  let lived: Lived = { ledger: onboardedLedger(), today: firstDay };
  for (const step of steps) {
    const before = lived;
    if ("wait" in step) {
      lived = { ...before, today: addDays(before.today, step.wait) };
    } else {
      const rule = "undo" in step ? undos.at(-1 - step.undo) : step.rule;
      const ledger = rule?.(before.ledger, momentOn(before.today));
      if (!ledger || isRefusal(ledger) || ledger === before.ledger) continue;
      undos.push(reversal(before.ledger, ledger));
      lived = { ...before, ledger };
    }
    afterStep?.(lived, before);
  }
  return lived;
}
