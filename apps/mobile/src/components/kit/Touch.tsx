import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { TOUCH_TARGET } from "@/theme/scales";

type TouchProps = Omit<PressableProps, "style" | "children" | "onPress"> & {
  onPress(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
};

/** Everything that can be pressed is built on this, for its role, size and pressed look. */
export function Touch({
  role = "button",
  onPress,
  disabled,
  style,
  pressedStyle,
  ...rest
}: TouchProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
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
    userSelect: "none",
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
