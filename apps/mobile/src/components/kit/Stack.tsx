import { createContext, type ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { space, type Space } from "@/theme/scales";

type StackProps = ViewProps & {
  gap?: Space;
  /** Between the lines of a row that wraps, where that differs. */
  lineGap?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
};

/**
 * On a phone, the name of the group that a control stands in. VoiceOver never reads a group's own
 * label, and TalkBack may read it in place of the text inside, so each control says it instead.
 */
export const GroupNameContext = createContext<string | null>(null);

export function Column({
  gap = "none",
  lineGap = gap,
  align,
  justify,
  fill,
  style,
  ...rest
}: StackProps): ReactElement {
  const isGroup = rest.role === "group" || rest.role === "radiogroup";
  const handedDown = isGroup && Platform.OS !== "web" && rest["aria-label"];
  const view = (
    <View
      {...rest}
      aria-label={handedDown ? undefined : rest["aria-label"]}
      style={[
        {
          columnGap: space[gap],
          rowGap: space[lineGap],
          alignItems: align,
          justifyContent: justify,
        },
        fill && styles.fill,
        style,
      ]}
    />
  );
  return handedDown ? <GroupNameContext value={handedDown}>{view}</GroupNameContext> : view;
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
