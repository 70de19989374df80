import { useEffect, useState } from "react";

import { periodAt } from "@/lib/content/periods";
import type { Period } from "@/lib/content/types";
import type { Clock } from "@/lib/device/clock";
import { useServices } from "@/lib/device/useServices";
import { wallClock } from "@/lib/rules/calendar/zone";

function suitedNow(clock: Clock): { period: Period; halfDay: string } {
  const { day, time } = wallClock(clock.now(), clock.zone());
  return { period: periodAt(time), halfDay: day + periodAt(time) };
}

/** The period that suits the hour. A choice holds until the app is opened in another half-day. */
export function usePeriod(): [Period, (period: Period) => void] {
  const { clock } = useServices();
  const [shown, setShown] = useState(() => suitedNow(clock));
  useEffect(
    () =>
      clock.onOpening(() => {
        const suited = suitedNow(clock);
        setShown((old) => (old.halfDay === suited.halfDay ? old : suited));
      }),
    [clock],
  );
  return [shown.period, (period) => setShown({ ...suitedNow(clock), period })];
}
