import { useEffect, useRef, type ReactElement } from "react";
import { Platform, type HostInstance } from "react-native";

import { moveFocus } from "@/components/kit/focus";
import { Text } from "@/components/kit/Text";
import { ENTER_MS } from "@/theme/motion";

/** A phone's screen reader cannot rest on a sheet as a whole, so it is sent to the title. */
export function OverlayTitle({ children }: { children: string }): ReactElement {
  const title = useRef<HostInstance>(null);
  useEffect(() => {
    if (Platform.OS === "web") return;
    // It passes over whatever is still off screen or transparent.
    const timer = setTimeout(() => moveFocus(title.current), ENTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Text ref={title} role="heading" aria-level={2} variant="headline">
      {children}
    </Text>
  );
}
