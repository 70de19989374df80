import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/**
 * Has a phone read text out as it appears or changes. iOS has no live regions, and on Android
 * `Text` ignores `aria-live`. A browser goes by the role of what is drawn.
 */
export function Announcement({ text }: { text: string }): null {
  useEffect(() => {
    if (Platform.OS !== "web")
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
  return null;
}
