import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type HostInstance } from "react-native";

import { moveFocus, NoteFocusContext } from "@/components/kit/focus";

/** False under a sheet or a dialog, and in one that is closing. */
export const OnTopContext = createContext(true);

/**
 * What lies under a sheet or a dialog is out of reach of touch, keyboard and screen reader.
 * Once it is uncovered, the focus returns to where it was.
 */
export function Plane({
  active,
  children,
}: {
  active: boolean;
  children: ReactNode;
}): ReactElement {
  const lastUsed = useRef<HostInstance>(null);
  function note(view: HostInstance | null): void {
    lastUsed.current = view;
  }

  useEffect(() => {
    if (active) moveFocus(lastUsed.current);
  }, [active]);

  return (
    <View
      collapsable={false}
      aria-hidden={!active}
      {...{ inert: !active }}
      onFocus={({ target }) => typeof target === "object" && note(target)}
      style={[StyleSheet.absoluteFill, !active && styles.untouchable]}
    >
      <OnTopContext value={active}>
        <NoteFocusContext value={note}>{children}</NoteFocusContext>
      </OnTopContext>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
