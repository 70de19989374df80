import { daysBetween, type Day } from "../calendar/days";
import type { Ledger } from "../ledger";
import { LIST_NAMES } from "../records";
import type { Rule } from "../rule";

const NUDGE_AFTER_DAYS = 90;

/** Settings and today's supplications are not worth a nudge; records are. */
function recordsDiffer(before: Ledger, after: Ledger): boolean {
  return [...LIST_NAMES, "monthlyChange" as const].some((name) => before[name] !== after[name]);
}

/** Notes the day of the first change that no export holds. */
export function noteChange(before: Ledger, after: Ledger, today: Day): Ledger {
  if (after.backup.changedSince || !recordsDiffer(before, after)) return after;
  return { ...after, backup: { ...after.backup, changedSince: today } };
}

export function noteExport(exported: Ledger): Rule {
  return (ledger, { today }) =>
    noteChange(exported, { ...ledger, backup: { exportedOn: today, changedSince: null } }, today);
}

export function isBackupStale({ changedSince }: Ledger["backup"], today: Day): boolean {
  return changedSince !== null && daysBetween(changedSince, today) >= NUDGE_AFTER_DAYS;
}
