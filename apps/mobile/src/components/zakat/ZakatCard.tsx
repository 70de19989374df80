import type { ReactElement } from "react";

import { Button, IconButton } from "@/components/kit/Button";
import { Card } from "@/components/kit/Card";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import type { Wording } from "@/lib/i18n/wording";
import { daysBetween, type Day } from "@/lib/rules/calendar/days";
import type { DatedDue } from "@/lib/rules/zakat/dues";
import { useTheme } from "@/theme/useTheme";

/** The due date in its own calendar and in the other, and how far off it is. */
export function describeDue(
  { due, day, standing }: DatedDue,
  today: Day,
  { t, date, digits, hijriDate }: Wording,
): Record<"own" | "other" | "status", string> {
  if (!day)
    return {
      own: digits(due.dueDate),
      other: t("dates.hijriUnavailable"),
      status: t(`zakat.sections.${standing}`),
    };
  const [own, other] =
    due.calendar === "hijri" ? [hijriDate(day), date(day)] : [date(day), hijriDate(day)];
  const count = Math.abs(daysBetween(today, day));
  const key = count === 0 && standing !== "paid" ? "today" : standing;
  return {
    own,
    other,
    status: t(`zakat.status.${key}`, { count, date: date(due.paidOn ?? today) }),
  };
}

type ZakatCardProps = {
  dated: DatedDue;
  today: Day;
  onEdit(): void;
  onPay(): void;
  onUndoPay(): void;
  onAddToCalendar(): void;
};

export function ZakatCard({
  dated,
  today,
  onEdit,
  onPay,
  onUndoPay,
  onAddToCalendar,
}: ZakatCardProps): ReactElement {
  const wording = useWording();
  const { t, list } = wording;
  const { due, standing } = dated;
  const { own, other, status } = describeDue(dated, today, wording);
  const terms = [
    t(due.repeatYearly ? "zakat.yearly" : "zakat.once"),
    t(due.leadDays > 0 ? "zakat.lead" : "zakat.noLead", { count: due.leadDays }),
  ];
  const { cramped } = useTheme();
  const dates = (
    <Column>
      <Text variant="headline">{own}</Text>
      <Text variant="note" color="inkSoft">
        {other}
      </Text>
      {standing !== "paid" && (
        <Text variant="note" color="inkSoft">
          {list(terms)}
        </Text>
      )}
    </Column>
  );

  return (
    <Card look={standing === "overdue" ? "gold" : "paper"} role="group" aria-label={own}>
      <Row align={cramped ? "center" : "flex-start"}>
        <Column fill>
          <Text variant="label" color={standing === "overdue" ? "goldInk" : "brand"}>
            {status}
          </Text>
          {!cramped && dates}
        </Column>
        {standing === "paid" && (
          <IconButton
            icon="arrow-undo-outline"
            color="inkSoft"
            label={t("zakat.undoPaid")}
            onPress={onUndoPay}
          />
        )}
        <IconButton
          icon="create-outline"
          color="inkSoft"
          label={t("zakat.edit")}
          onPress={onEdit}
        />
      </Row>
      {cramped && dates}
      {due.note ? (
        <Card look="well">
          <Text variant="note">{due.note}</Text>
        </Card>
      ) : null}
      {standing !== "paid" && (
        <Row wrap>
          <Button grow icon="checkmark" label={t("zakat.markPaid")} onPress={onPay} />
          {(standing === "upcoming" || due.repeatYearly) && dated.day && (
            <Button
              grow
              look="outline"
              icon="calendar-outline"
              label={t("zakat.addToCalendar")}
              onPress={onAddToCalendar}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
