import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/kit/Button";
import { Card } from "@/components/kit/Card";
import { Column, Row } from "@/components/kit/Stack";
import { space, TOUCH_TARGET } from "@/theme/scales";
import { useTheme } from "@/theme/useTheme";

type Turn = { label: string; disabled?: boolean; onPress(): void };

type CalendarCardProps = { heading: ReactNode; previous: Turn; next: Turn; children: ReactNode };

/** A card of pages. On a narrow phone it reaches the edges, to keep seven days wide enough. */
export function CalendarCard({
  heading,
  previous,
  next,
  children,
}: CalendarCardProps): ReactElement {
  const { width } = useTheme();
  const narrow = width < 7 * TOUCH_TARGET + 2 * space.lg + 2;
  return (
    <Card gap="xs" style={[styles.card, narrow && styles.edgeToEdge]}>
      <Row gap="none">
        <IconButton icon="chevron-back" {...previous} />
        <Column fill>{heading}</Column>
        <IconButton icon="chevron-forward" {...next} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: space.xs },
  edgeToEdge: {
    borderEndWidth: 0,
    borderRadius: 0,
    borderStartWidth: 0,
    marginHorizontal: -space.lg,
  },
});
