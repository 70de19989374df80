import { use, useRef, type ReactElement, type ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from "react-native";

import { TOUCH_TARGET } from "@/theme/scales";

import { NoteFocusContext } from "./focus";
import { GroupNameContext } from "./Stack";

type TouchProps = Omit<PressableProps, "style" | "children" | "onPress"> & {
  onPress(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
};

/** Everything that can be pressed is built on this, for its role, size and pressed look. */
export function Touch({
  role = "button",
  "aria-label": label,
  onPress,
  disabled,
  style,
  pressedStyle,
  ...rest
}: TouchProps): ReactElement {
  const view = useRef<ViewInstance>(null);
  const noteFocus = use(NoteFocusContext);
  const group = use(GroupNameContext);

  function press(): void {
    noteFocus(view.current);
    onPress();
  }

  return (
    <Pressable
      {...rest}
      ref={view}
      role={role}
      aria-label={group && label && !label.includes(group) ? `${group}: ${label}` : label}
      disabled={disabled}
      // A phone shows a press at once. A browser would wait 50 ms, and draw it as the finger lifts.
      {...{ delayPressIn: 0 }}
      onPress={press}
      onKeyDown={(event) => {
        // In a browser, Pressable answers to Space only on a button.
        if (role === "button" || disabled || event.nativeEvent.key !== " ") return;
        event.preventDefault();
        if (!event.nativeEvent.repeat) press();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: "center",
    // The focus ring is drawn inside, where a list's edge cannot cut it off.
    outlineOffset: -2,
    userSelect: "none",
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
