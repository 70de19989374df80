import type { Day } from "./calendar/days";
import { withRecord } from "./lists";
import { MAX_TALLY, type Counter, type DhikrProgress } from "./records";
import type { Rule } from "./rule";

/** Yesterday's counts read as zero, so midnight needs no write. */
export function recitedCount(
  progress: readonly DhikrProgress[],
  supplicationId: string,
  today: Day,
): number {
  const entry = progress.find(
    (item) => item.supplicationId === supplicationId && item.date === today,
  );
  return entry?.count ?? 0;
}

export function countRecitation(supplication: { id: string; target: number }, step: 1 | -1): Rule {
  return (ledger, { today }) => {
    const count = recitedCount(ledger.dhikrProgress, supplication.id, today) + step;
    if (count < 0 || (step > 0 && count > supplication.target)) return ledger;
    const others = ledger.dhikrProgress.filter(
      (item) => item.date === today && item.supplicationId !== supplication.id,
    );
    const entry = { date: today, supplicationId: supplication.id, count };
    return { ...ledger, dhikrProgress: [...others, entry] };
  };
}

/** The counter that is always there. It is stored once it has been used. */
export const FREE_COUNTER: Counter = { id: "free", name: "", count: 0, target: null };

export function counterById(counters: readonly Counter[], id: string): Counter | undefined {
  return [...counters, FREE_COUNTER].find((counter) => counter.id === id);
}

function changeCounter(id: string, change: (counter: Counter) => Partial<Counter>): Rule {
  return (ledger) => {
    const counter = counterById(ledger.counters, id);
    if (!counter) return "changedSince";
    return { ...ledger, counters: withRecord(ledger.counters, { ...counter, ...change(counter) }) };
  };
}

export function addToCounter(id: string, amount: number): Rule {
  return changeCounter(id, ({ count }) => ({
    count: Math.max(0, Math.min(MAX_TALLY, count + amount)),
  }));
}

export function resetCounter(id: string): Rule {
  return changeCounter(id, () => ({ count: 0 }));
}

export function saveCounter(draft: Omit<Counter, "count">): Rule {
  return (ledger) => {
    const count = counterById(ledger.counters, draft.id)?.count ?? 0;
    return { ...ledger, counters: withRecord(ledger.counters, { ...draft, count }) };
  };
}

export function deleteCounter(id: string): Rule {
  return (ledger) => ({ ...ledger, counters: ledger.counters.filter((item) => item.id !== id) });
}
