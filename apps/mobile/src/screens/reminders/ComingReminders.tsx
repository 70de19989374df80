import type { ReactElement } from "react";

import { Card, RowGroup, Section } from "@/components/kit/Card";
import type { IconName } from "@/components/kit/Icon";
import { PlainRow } from "@/components/kit/SettingRow";
import { Text } from "@/components/kit/Text";
import { useWording } from "@/lib/i18n/useWording";
import type { ReminderType } from "@/lib/rules/records";
import { useReminderStatus, useToday } from "@/lib/store/hooks";

export const REMINDER_ICONS: Record<ReminderType, IconName> = {
  fastMakeup: "moon-outline",
  prayerMakeup: "refresh-outline",
  prayerLog: "create-outline",
  ramadanConfirm: "help-circle-outline",
  zakat: "wallet-outline",
  morning: "sunny-outline",
  evening: "cloudy-night-outline",
};

const SHOWN = 3;

export function ComingReminders({
  only,
  whenNone,
}: {
  only?: ReminderType;
  whenNone: string;
}): ReactElement {
  const { t, list, nearDate, fullDate, time } = useWording();
  const today = useToday();
  const coming = useReminderStatus((status) =>
    status.coming.filter(({ type }) => !only || type === only).slice(0, SHOWN),
  );

  return (
    <Section title={t("reminders.coming")}>
      {coming.length > 0 ? (
        <RowGroup>
          {coming.map(({ id, type, day, time: at }) =>
            only ? (
              <PlainRow key={id} label={fullDate(day)} value={time(at)} />
            ) : (
              <PlainRow
                key={id}
                icon={REMINDER_ICONS[type]}
                label={t(`reminderTypes.${type}`)}
                caption={list([nearDate(day, today), time(at)])}
              />
            ),
          )}
        </RowGroup>
      ) : (
        <Card look="well">
          <Text variant="note" color="inkSoft">
            {whenNone}
          </Text>
        </Card>
      )}
    </Section>
  );
}
