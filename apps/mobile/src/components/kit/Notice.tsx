import type { ReactElement, ReactNode } from "react";

import type { ColorName } from "@/theme/colors";
import { useTheme } from "@/theme/useTheme";

import { Announcement } from "./Announcement";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { MaxScaleContext, Text } from "./Text";

const INK = { brand: "brand", gold: "goldInk", alert: "alert" } satisfies Record<string, ColorName>;

type NoticeProps = {
  icon: IconName;
  title: string;
  caption?: string;
  look?: keyof typeof INK;
  /** Its buttons. */
  children?: ReactNode;
};

export function Notice({
  icon,
  title,
  caption,
  look = "brand",
  children,
}: NoticeProps): ReactElement {
  const { cramped } = useTheme();
  const card = (
    <Card look={look} role={look === "alert" ? "alert" : undefined}>
      <Row gap="md" align="flex-start">
        {!cramped && <Icon name={icon} color={INK[look]} />}
        <Column fill>
          <Text variant="strong">{title}</Text>
          {caption ? (
            <Text variant="note" color="inkSoft">
              {caption}
            </Text>
          ) : null}
        </Column>
      </Row>
      {children ? (
        <Row wrap justify="center">
          {children}
        </Row>
      ) : null}
    </Card>
  );
  if (look !== "alert") return card;
  // An alert may be pinned above a screen.
  return (
    <MaxScaleContext value={1.5}>
      {card}
      <Announcement text={title} />
    </MaxScaleContext>
  );
}
