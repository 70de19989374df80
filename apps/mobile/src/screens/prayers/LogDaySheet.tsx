import { useState, type ReactElement } from "react";

import { DateField } from "@/components/dates/DateField";
import { Button } from "@/components/kit/Button";
import { Column } from "@/components/kit/Stack";
import { useClose } from "@/components/overlays/overlay-store";
import { MarkRow } from "@/components/prayers/MarkRow";
import { useWording } from "@/lib/i18n/useWording";
import { monthOf, type Day } from "@/lib/rules/calendar/days";
import { excusedPrayers } from "@/lib/rules/excused/cover";
import { keyed } from "@/lib/rules/lists";
import { trackedPrayers } from "@/lib/rules/prayers/counts";
import { logDay } from "@/lib/rules/prayers/daily-log";
import { marksOn, type Marks } from "@/lib/rules/prayers/history";
import type { Mark, Prayer } from "@/lib/rules/records";
import { useLedger, useLedgerMonth, useToday } from "@/lib/store/hooks";
import { FormSheet } from "@/screens/FormSheet";
import { useSubmit } from "@/screens/usePerform";

export function LogDaySheet({ firstShown }: { firstShown: Day }): ReactElement {
  const { t } = useWording();
  const close = useClose();
  const submit = useSubmit();
  const today = useToday();
  const [day, setDay] = useState(firstShown);
  const [changes, setChanges] = useState<Marks>({});
  const saved = useLedgerMonth(monthOf(day), (ledger) => marksOn(ledger, day));
  const prayers = useLedger(({ settings }) => trackedPrayers(settings));
  const excused = useLedger(({ excusedPeriods }) => excusedPrayers(excusedPeriods, day));

  const markOf = (prayer: Prayer): Mark => changes[prayer] ?? saved?.[prayer] ?? "unset";
  const due = prayers.filter((prayer) => !excused.includes(prayer));
  // One tap never takes back a prayer that was marked missed.
  const unmarked = due.filter((prayer) => markOf(prayer) === "unset");
  const anyMissed = due.some((prayer) => markOf(prayer) === "missed");

  async function save(marks: Marks): Promise<void> {
    if (await submit(logDay(day, marks), { text: t("log.saved") })) close();
  }

  return (
    <FormSheet title={t("log.logDay")} dirty={Object.keys(changes).length > 0}>
      <DateField label={t("dates.date")} value={day} today={today} max={today} onChange={setDay} />
      <Column gap="xs">
        {prayers.map((prayer) => (
          <MarkRow
            key={prayer}
            prayer={prayer}
            mark={excused.includes(prayer) ? "excused" : markOf(prayer)}
            onChange={(mark) => setChanges({ ...changes, [prayer]: mark })}
          />
        ))}
      </Column>
      <Column gap="sm">
        <Button
          look="soft"
          icon="checkmark-done"
          label={t(anyMissed ? "log.prayedRest" : "log.prayedAll")}
          disabled={!saved || unmarked.length === 0}
          onPress={() => save({ ...changes, ...keyed(unmarked, () => "prayed" as const) })}
        />
        <Button
          label={t("common.save")}
          disabled={!saved || Object.keys(changes).length === 0}
          onPress={() => save(changes)}
        />
      </Column>
    </FormSheet>
  );
}
