import type { ReactElement, ReactNode } from "react";

import { useWording } from "@/lib/i18n/useWording";
import { corner, space } from "@/theme/scales";
import { TYPE_STYLES } from "@/theme/typography";
import { themedStyles, useTheme } from "@/theme/useTheme";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touch } from "./Touch";

/** What the page, the tray and two tiles take from the screen's width. */
const MARGINS = 110;
/** The average width of a figure's digits and separators. */
const DIGIT_WIDTH = 0.57 * TYPE_STYLES.hero.size;

export function TileTray({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card look="tray">
      <Row wrap align="stretch">
        {children}
      </Row>
    </Card>
  );
}

type TileProps = {
  icon: IconName;
  label: string;
  /** A number is set as a large figure. */
  value: number | string;
  caption?: string;
  gold?: boolean;
  onPress(): void;
};

export function Tile({ icon, label, value, caption, gold, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  const { cramped, width } = useTheme();
  const { t, list, number } = useWording();
  const text = typeof value === "number" ? number(value) : value;
  // A long figure is set smaller rather than broken over two lines.
  const fit = (width - MARGINS) / 2 / (text.length * DIGIT_WIDTH);
  return (
    <Touch
      aria-label={t("common.named", {
        action: label,
        name: list(caption ? [text, caption] : [text]),
      })}
      onPress={onPress}
      style={[styles.tile, cramped && styles.wide, gold && styles.gold]}
    >
      <Row gap="xs">
        <Icon name={icon} size={18} />
        <Text variant="label" color="inkSoft">
          {label}
        </Text>
      </Row>
      <Column>
        {typeof value === "number" ? (
          <Text variant="hero" maxScale={cramped ? undefined : fit}>
            {text}
          </Text>
        ) : (
          <Text variant="heading">{text}</Text>
        )}
        {caption ? (
          <Text variant="caption" color="inkSoft">
            {caption}
          </Text>
        ) : null}
      </Column>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    backgroundColor: colors.paper,
    borderColor: colors.rule,
    borderRadius: corner.tile,
    borderWidth: 1,
    flexBasis: "45%",
    flexGrow: 1,
    gap: space.xs,
    justifyContent: "flex-start",
    minHeight: 92,
    padding: space.md,
  },
  gold: { backgroundColor: colors.goldTint, borderColor: colors.gold },
  wide: { flexBasis: "100%" },
}));
