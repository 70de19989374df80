import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { space, type Space } from "@/theme/scales";

type StackProps = ViewProps & {
  gap?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
};

export function Column({
  gap = "none",
  align,
  justify,
  fill,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = "sm",
  align = "center",
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column {...rest} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

/** Lays its content out in a direction of its own. Browsers read `dir`, and phones the style. */
export function Directed({
  rightToLeft,
  style,
  ...rest
}: ViewProps & { rightToLeft: boolean }): ReactElement {
  const dir = rightToLeft ? "rtl" : "ltr";
  return <View {...rest} {...{ dir }} style={[{ direction: dir }, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", maxWidth: "100%" },
  wrap: { flexWrap: "wrap" },
});
