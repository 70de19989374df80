import type { ComponentProps, ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { corner, shadow, space } from "@/theme/scales";
import { themedStyles } from "@/theme/useTheme";

import { Column } from "./Stack";
import { Text } from "./Text";

type CardProps = ComponentProps<typeof Column> & {
  look?: "paper" | "tray" | "well" | "hero" | "brand" | "gold" | "alert";
};

export function Card({ look = "paper", gap = "md", style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return <Column {...rest} gap={gap} style={[styles.card, styles[look], style]} />;
}

/** A paper list. Each row draws the line above itself, and the first is tucked out of sight. */
export function RowGroup({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card role={label ? "group" : undefined} aria-label={label} style={styles.group}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Text role="heading" aria-level={2} variant="heading" color="brand" style={styles.heading}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderColor: colors.rule, borderRadius: corner.group, borderWidth: 1, padding: space.lg },
  paper: { backgroundColor: colors.paper, boxShadow: shadow.card },
  hero: { backgroundColor: colors.paper, boxShadow: shadow.card, borderRadius: corner.hero },
  tray: { backgroundColor: colors.tray, padding: space.sm },
  well: { backgroundColor: colors.well, padding: space.md },
  brand: { backgroundColor: colors.brandTint, borderColor: colors.edge },
  gold: { backgroundColor: colors.goldTint, borderColor: colors.gold, borderStartWidth: 4 },
  alert: { backgroundColor: colors.alertTint, borderColor: colors.alert },
  group: { overflow: "hidden", padding: 0 },
  rows: { marginTop: -1 },
  heading: { marginTop: space.xs, paddingHorizontal: space.xs },
}));
