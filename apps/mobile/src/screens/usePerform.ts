import { useRef } from "react";

import { absorbSecondTap, useOverlays } from "@/components/overlays/overlay-store";
import { useWording } from "@/lib/i18n/useWording";
import type { Ledger } from "@/lib/rules/ledger";
import { isRefusal, reversal, type Rule } from "@/lib/rules/rule";
import { useRuntime } from "@/lib/store/hooks";

/** What to say once it is done. It comes with an Undo, which by default reverses the action. */
type Report = { text: string; detail?: string; undo?: Rule };

export type Perform = (
  rule: Rule,
  report?: Report | ((after: Ledger) => Report),
) => Promise<Ledger | null>;

/**
 * Applies a rule for the user. It resolves to the new ledger, or says why not and gives null.
 * A double tap on a reported action counts as one, unless the user is `counting` with their taps.
 */
export function usePerform({ counting }: { counting?: boolean } = {}): Perform {
  const { store } = useRuntime();
  const { say, state } = useOverlays();
  const { t } = useWording();

  return async (rule, report) => {
    if (report && !counting) absorbSecondTap();
    const result = await store.act(rule);
    if (isRefusal(result)) {
      say({ text: t(`refusals.${result}`), problem: true });
      return null;
    }
    const { before, after } = result;
    if (report) {
      const { undo = reversal(before, after), ...words } =
        typeof report === "function" ? report(after) : report;
      const takeBack = async (): Promise<void> => {
        const undone = await store.act(undo);
        say(
          isRefusal(undone)
            ? { text: t(`refusals.${undone}`), problem: true }
            : { text: t("common.undone") },
        );
      };
      say({ ...words, undo: after === before ? undefined : takeBack });
    } else if (state.getState().message) {
      // The message on show is about an older action, and its Undo would now mislead.
      say(null);
    }
    return after;
  };
}

/** Like `usePerform`, for a form: it is saved once, however often its button is pressed. */
export function useSubmit(): Perform {
  const perform = usePerform();
  const submitted = useRef(false);
  return async (rule, report) => {
    if (submitted.current) return null;
    submitted.current = true;
    const after = await perform(rule, report);
    submitted.current = after !== null;
    return after;
  };
}
