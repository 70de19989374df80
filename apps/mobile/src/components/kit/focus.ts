import { createContext } from "react";
import { AccessibilityInfo, Platform, type HostInstance } from "react-native";

/** Moves the keyboard's focus in a browser, and the screen reader's on a phone. */
export function moveFocus(view: HostInstance | null): void {
  if (!view?.isConnected) return;
  if (Platform.OS === "web") view.focus();
  else AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}

/** Notes the control in use, so that the focus can return to it once a sheet has closed. */
export const NoteFocusContext = createContext<(view: HostInstance | null) => void>(() => undefined);
