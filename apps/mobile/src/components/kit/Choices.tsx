import type { ReactElement } from "react";
import { View } from "react-native";

import { corner, space } from "@/theme/scales";
import { themedStyles, useTheme } from "@/theme/useTheme";

import { Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touch } from "./Touch";

type ChoiceProps<Value> = {
  label: string;
  options: readonly Value[];
  nameOf(option: NoInfer<Value>): string;
  onChoose(option: NoInfer<Value>): void;
};

/** One of a few choices, side by side. Its label is only spoken. */
export function Segmented<Value extends string | number>({
  label,
  options,
  nameOf,
  value,
  onChoose,
}: ChoiceProps<Value> & { value: string | number | null }): ReactElement {
  const styles = useStyles();
  const { cramped } = useTheme();
  return (
    <Row
      wrap
      gap={cramped ? "xs" : "none"}
      align="stretch"
      role="radiogroup"
      aria-label={label}
      style={!cramped && styles.segments}
    >
      {options.map((option) => (
        <Touch
          key={option}
          role="radio"
          aria-checked={option === value}
          aria-label={nameOf(option)}
          onPress={() => onChoose(option)}
          style={[
            styles.segment,
            cramped ? styles.apart : styles.even,
            option === value && styles.chosen,
          ]}
        >
          <Text variant="action" color={option === value ? "onBrand" : "ink"} centered>
            {nameOf(option)}
          </Text>
        </Touch>
      ))}
    </Row>
  );
}

/** Pills under a label. Given a list as its value, it lets several be chosen. */
export function Chips<Value extends string | number>({
  label,
  options,
  nameOf,
  value,
  onChoose,
}: ChoiceProps<Value> & { value: Value | readonly Value[] | null }): ReactElement {
  const styles = useStyles();
  const several = Array.isArray(value);
  return (
    <Column>
      <Text variant="label" color="inkSoft">
        {label}
      </Text>
      <Row wrap role={several ? "group" : "radiogroup"} aria-label={label} lineGap="none">
        {options.map((option) => {
          const chosen = several ? value.includes(option) : option === value;
          return (
            <Touch
              key={option}
              role={several ? "checkbox" : "radio"}
              aria-checked={chosen}
              aria-label={nameOf(option)}
              onPress={() => onChoose(option)}
              style={styles.chipTarget}
            >
              <View style={[styles.chip, chosen && styles.chosen]}>
                {several && chosen && <Icon name="checkmark" size={16} color="onBrand" />}
                <Text variant="action" color={chosen ? "onBrand" : "ink"} centered>
                  {nameOf(option)}
                </Text>
              </View>
            </Touch>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  segments: {
    backgroundColor: colors.well,
    borderColor: colors.rule,
    borderRadius: corner.tile,
    borderWidth: 1,
    padding: 2,
  },
  segment: {
    borderRadius: corner.row,
    flexGrow: 1,
    maxWidth: "100%",
    padding: space.xs,
  },
  even: { flexBasis: 0 },
  // Segments that may wrap each get an edge of their own.
  apart: { backgroundColor: colors.well, borderColor: colors.edge, borderWidth: 1 },
  chipTarget: { maxWidth: "100%", paddingVertical: space.xs },
  chip: {
    alignItems: "center",
    backgroundColor: colors.paper,
    borderColor: colors.edge,
    borderRadius: corner.hero,
    borderWidth: 1,
    flexDirection: "row",
    gap: space.xs,
    justifyContent: "center",
    minHeight: 40,
    paddingHorizontal: 14,
  },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
}));
