import type { Time } from "@/lib/rules/calendar/zone";

import type { Period } from "./types";

export const PERIODS: readonly Period[] = ["morning", "evening"];

/** Wafa knows no prayer times, so these hours stand in for a little before dawn and for Asr. */
export function periodAt(time: Time): Period {
  return time >= "03:00" && time < "15:00" ? "morning" : "evening";
}
