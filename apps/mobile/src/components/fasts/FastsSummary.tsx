import type { ReactElement } from "react";

import { Card } from "@/components/kit/Card";
import { Icon } from "@/components/kit/Icon";
import { Progress } from "@/components/kit/Progress";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import type { Outlook } from "@/lib/rules/fasts/overview";
import { useTheme } from "@/theme/useTheme";

type FastsSummaryProps = { pending: number; total: number; outlook: Outlook | null };

export function FastsSummary({ pending, total, outlook }: FastsSummaryProps): ReactElement {
  const { t, number } = useWording();
  const { cramped } = useTheme();

  function verdictOn({ openDays, chosenDays }: Outlook): string {
    if (openDays < pending) return t("fasts.outlook.tooFew", { count: openDays });
    if (chosenDays === null) return t("fasts.outlook.unplanned");
    return chosenDays >= pending
      ? t("fasts.outlook.enough")
      : t("fasts.outlook.short", { count: pending - chosenDays });
  }

  return (
    <Card look="hero" gap="sm">
      <Row
        wrap
        align="baseline"
        accessible
        role="heading"
        aria-level={2}
        aria-label={t("common.named", { action: t("fasts.remaining"), name: number(pending) })}
      >
        <Text variant="hero">{number(pending)}</Text>
        <Text color="inkSoft">{t(pending > 0 ? "fasts.leftToMakeUp" : "fasts.allSettled")}</Text>
      </Row>
      <Progress label={t("fasts.statuses.madeUp")} done={total - pending} total={total} />
      {pending > 0 && outlook && (
        <Row gap="md">
          {!cramped && <Icon name="moon-outline" color="goldInk" />}
          <Column fill>
            <Text variant="action">
              {t("fasts.outlook.until", { count: outlook.daysUntilRamadan })}
            </Text>
            <Text variant="note" color="inkSoft">
              {verdictOn(outlook)}
            </Text>
          </Column>
        </Row>
      )}
    </Card>
  );
}
