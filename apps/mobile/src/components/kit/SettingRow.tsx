import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useWording } from "@/lib/i18n/useWording";
import { corner, space } from "@/theme/scales";
import { themedStyles, useTheme } from "@/theme/useTheme";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touch } from "./Touch";

type Labelled = {
  icon?: IconName;
  label: string;
  caption?: string;
  value?: string;
  danger?: boolean;
};

function RowText({
  icon,
  label,
  caption,
  value,
  danger,
  children,
}: Labelled & { children?: ReactNode }): ReactElement {
  const { cramped } = useTheme();
  const note = caption ? (
    <Text variant="note" color="inkSoft">
      {caption}
    </Text>
  ) : null;
  return (
    <>
      <Row gap={cramped ? "xs" : "md"}>
        {icon && !cramped && <Icon name={icon} color={danger ? "alert" : "brand"} />}
        <Column fill>
          <Row wrap justify="space-between" lineGap="none">
            <Text variant="strong" color={danger ? "alert" : "ink"}>
              {label}
            </Text>
            {value ? (
              <Text variant="note" color="inkSoft">
                {value}
              </Text>
            ) : null}
          </Row>
          {!cramped && note}
        </Column>
        {children}
      </Row>
      {cramped && note}
    </>
  );
}

export function LinkRow({ onPress, ...text }: Labelled & { onPress(): void }): ReactElement {
  const styles = useStyles();
  const { list } = useWording();
  const spoken = list([text.label, text.value ?? "", text.caption ?? ""].filter(Boolean));
  return (
    <Touch aria-label={spoken} onPress={onPress} style={styles.row} pressedStyle={styles.pressed}>
      <RowText {...text}>
        <Icon name="chevron-forward" size={18} color="inkSoft" />
      </RowText>
    </Touch>
  );
}

type SwitchRowProps = Labelled & { on: boolean; onChange(on: boolean): void };

/** The switch is drawn, since the system's own would not follow a live change of direction. */
export function SwitchRow({ on, onChange, ...text }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="switch"
      aria-checked={on}
      aria-label={text.label}
      accessibilityHint={text.caption}
      onPress={() => onChange(!on)}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <RowText {...text}>
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.thumb, on && styles.thumbOn]} />
        </View>
      </RowText>
    </Touch>
  );
}

/** A row that is not itself pressed. Its control, if it has one, goes under the label. */
export function PlainRow({ children, ...text }: Labelled & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" justify="center" style={styles.row}>
      <View>
        <RowText {...text} />
      </View>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    borderColor: colors.rule,
    borderTopWidth: 1,
    minHeight: 58,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pressed: { backgroundColor: colors.brandTint },
  track: {
    alignItems: "flex-start",
    backgroundColor: colors.well,
    borderColor: colors.edge,
    borderRadius: corner.pill,
    borderWidth: 1.5,
    height: 30,
    justifyContent: "center",
    paddingHorizontal: 4,
    width: 50,
  },
  trackOn: {
    alignItems: "flex-end",
    backgroundColor: colors.brand,
    borderColor: colors.brand,
    paddingHorizontal: 2,
  },
  thumb: { backgroundColor: colors.edge, borderRadius: corner.pill, height: 18, width: 18 },
  thumbOn: { backgroundColor: colors.onBrand, height: 23, width: 23 },
}));
