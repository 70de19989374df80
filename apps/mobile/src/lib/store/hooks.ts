import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { requiredContext } from "@/lib/required-context";
import type { Day, Month } from "@/lib/rules/calendar/days";
import type { Ledger } from "@/lib/rules/ledger";
import { loadedMonth } from "@/lib/rules/prayers/history";

import type { LedgerState } from "./ledger-store";
import type { ReminderStatus } from "./reminder-sync";
import type { Runtime } from "./runtime";

export const [RuntimeContext, useRuntime] = requiredContext<Runtime>("Runtime");

export function useLedgerState<Value>(select: (state: LedgerState) => Value): Value {
  return useStore(useRuntime().store, useShallow(select));
}

/** Draws again only when the selected value changes, compared one level deep. */
export function useLedger<Value>(select: (ledger: Ledger, today: Day) => Value): Value {
  return useLedgerState(({ ledger, today }) => select(ledger, today));
}

export function useToday(): Day {
  return useLedgerState(({ today }) => today);
}

export function useLoadMonth(month: Month | undefined): void {
  const { store } = useRuntime();
  const missing = useLedger((ledger) => (month && !loadedMonth(ledger, month) ? month : null));
  useEffect(() => {
    if (missing) void store.loadMonths([missing]);
  }, [store, missing]);
}

/** Like `useLedger`, for what needs a month of history. Undefined until that month has loaded. */
export function useLedgerMonth<Value>(
  month: Month,
  select: (ledger: Ledger) => Value,
): Value | undefined {
  useLoadMonth(month);
  return useLedger((ledger) => (loadedMonth(ledger, month) ? select(ledger) : undefined));
}

export function useReminderStatus<Value>(select: (status: ReminderStatus) => Value): Value {
  return useStore(useRuntime().reminders.status, useShallow(select));
}
