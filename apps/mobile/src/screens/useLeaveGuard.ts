import { usePreventRemove } from "expo-router";
import { useState } from "react";

import { useDiscardQuestion } from "@/components/overlays/useDiscardQuestion";

import { useUnsaved } from "./useUnsaved";

/** Asks before a screen is left with something unsaved. The result lifts the guard. */
export function useLeaveGuard(dirty: boolean): () => void {
  const mayDiscard = useDiscardQuestion();
  const [lifted, setLifted] = useState(false);
  const stopPreventing = usePreventRemove(dirty && !lifted, async ({ repeat }) => {
    if (!(await mayDiscard())) return;
    setLifted(true);
    repeat();
  });
  function lift(): void {
    setLifted(true);
    stopPreventing();
  }
  useUnsaved(dirty && !lifted, lift);
  return lift;
}
