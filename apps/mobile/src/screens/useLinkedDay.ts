import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { Day } from "@/lib/rules/calendar/days";

/** Acts once on a day that a link carries, and clears it so that the same link works again. */
export function useLinkedDay(
  parameter: string,
  day: Day | undefined,
  onDay: (day: Day) => void,
): void {
  const act = useEffectEvent(onDay);
  useEffect(() => {
    if (!day) return;
    act(day);
    router.setParams({ [parameter]: undefined });
  }, [parameter, day]);
}
