import { AccessibilityInfo, Platform } from "react-native";

import type { Message } from "./overlay-store";

const SHORT_MS = 4000;
const LONG_MS = 10_000;

/** How long a message stays. Null is until it is dismissed or another takes its place. */
export async function timeToRead({ undo, problem, detail }: Message): Promise<number | null> {
  const usual = undo || problem || detail ? LONG_MS : SHORT_MS;
  // A browser cannot tell whether a screen reader is on, and always says that one is.
  if (Platform.OS === "web") return usual;
  if (undo && (await AccessibilityInfo.isScreenReaderEnabled())) return null;
  return AccessibilityInfo.getRecommendedTimeoutMillis(usual);
}
