import { useState, type ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { Column } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { Tick } from "@/components/kit/Tick";
import { useClose } from "@/components/overlays/overlay-store";
import { Sheet } from "@/components/overlays/Sheet";
import { useWording } from "@/lib/i18n/useWording";
import type { Day } from "@/lib/rules/calendar/days";
import { confirmExcusedFasts } from "@/lib/rules/excused/periods";
import { answerRamadan } from "@/lib/rules/fasts/ramadan";
import { toggled } from "@/lib/rules/lists";
import type { ExcusedPeriod } from "@/lib/rules/records";
import { together } from "@/lib/rules/rule";
import { useAddDatedFasts } from "@/screens/fasts/useAddDatedFasts";
import { useSubmit } from "@/screens/usePerform";

export function ConfirmFastsSheet({
  period,
  days,
}: {
  period: ExcusedPeriod;
  days: readonly Day[];
}): ReactElement {
  const { t, fullDate, hijriDate } = useWording();
  const close = useClose();
  const addDatedFasts = useAddDatedFasts(useSubmit());
  const [fasted, setFasted] = useState<Day[]>([]);
  const missed = days.filter((day) => !fasted.includes(day));

  async function save(): Promise<void> {
    const rule = together(
      confirmExcusedFasts(period, missed),
      ...fasted.map((day) => answerRamadan(day, "fasted")),
    );
    const text =
      missed.length > 0
        ? t("fasts.added", { count: missed.length })
        : t("ramadan.restRecorded", { count: fasted.length });
    if (await addDatedFasts(rule, missed, text)) close();
  }

  return (
    <Sheet title={t("excused.confirmTitle")} subtitle={t("excused.confirmText")}>
      <Column gap="xs">
        {days.map((day) => (
          <Tick
            key={day}
            label={hijriDate(day)}
            checked={missed.includes(day)}
            onPress={() => setFasted(toggled(fasted, day))}
          >
            <Column fill>
              <Text variant="strong">{hijriDate(day)}</Text>
              <Text variant="label" color="inkSoft">
                {missed.includes(day) ? fullDate(day) : t("ramadan.answers.fasted")}
              </Text>
            </Column>
          </Tick>
        ))}
      </Column>
      <Button
        label={
          missed.length > 0 ? t("excused.confirm", { count: missed.length }) : t("common.save")
        }
        onPress={save}
      />
    </Sheet>
  );
}
