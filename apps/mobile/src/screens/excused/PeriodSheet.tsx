import { useEffect, useState, type ReactElement } from "react";

import { DateField } from "@/components/dates/DateField";
import { Button } from "@/components/kit/Button";
import { Card, RowGroup } from "@/components/kit/Card";
import { Segmented } from "@/components/kit/Choices";
import { SwitchRow } from "@/components/kit/SettingRow";
import { Text } from "@/components/kit/Text";
import { useClose, useOverlays } from "@/components/overlays/overlay-store";
import { PrayerChips } from "@/components/prayers/PrayerChips";
import { useWording } from "@/lib/i18n/useWording";
import { earlier } from "@/lib/rules/calendar/days";
import { lastDayOf } from "@/lib/rules/excused/cover";
import { savePeriod, unconfirmedFasts } from "@/lib/rules/excused/periods";
import { trackedTotal } from "@/lib/rules/prayers/progress";
import { DAILY_PRAYERS, PERIOD_KINDS, type ExcusedPeriod } from "@/lib/rules/records";
import { isRefusal, type Refusal } from "@/lib/rules/rule";
import { useRuntime, useToday } from "@/lib/store/hooks";
import type { Change } from "@/lib/store/ledger-store";
import { FormSheet } from "@/screens/FormSheet";
import { useSubmit } from "@/screens/usePerform";

import { ConfirmFastsSheet } from "./ConfirmFastsSheet";

/** What saving the period would change, or why it cannot be saved. */
function Preview({ period }: { period: ExcusedPeriod }): ReactElement | null {
  const { t } = useWording();
  const { store } = useRuntime();
  const today = useToday();
  const [outcome, setOutcome] = useState<Change | Refusal | null>(null);
  useEffect(() => void store.preview(savePeriod(period)).then(setOutcome), [store, period]);

  if (!outcome) return null;
  if (isRefusal(outcome))
    return (
      <Text role="alert" variant="note" color="alert">
        {t(`refusals.${outcome}`)}
      </Text>
    );
  const prayers = trackedTotal(outcome.after, "pending") - trackedTotal(outcome.before, "pending");
  const fasts = unconfirmedFasts(outcome.after, period, today).length;
  return (
    <Card look="well" gap="xs" aria-live="polite">
      <Text variant="label" color="brand">
        {t("excused.preview")}
      </Text>
      <Text variant="note">{t("excused.notOwed")}</Text>
      {prayers !== 0 && (
        <Text variant="note">
          {t(prayers < 0 ? "excused.corrected" : "excused.owedAgain", { count: Math.abs(prayers) })}
        </Text>
      )}
      {fasts > 0 && <Text variant="note">{t("excused.inRamadan", { count: fasts })}</Text>}
    </Card>
  );
}

export function PeriodSheet({ period }: { period?: ExcusedPeriod }): ReactElement {
  const { t } = useWording();
  const { services } = useRuntime();
  const { open } = useOverlays();
  const close = useClose();
  const submit = useSubmit();
  const today = useToday();
  const [initial] = useState(
    (): ExcusedPeriod =>
      period ?? {
        id: services.system.newId(),
        kind: "menstruation",
        start: today,
        firstPrayer: "fajr",
        end: null,
        lastPrayer: "isha",
      },
  );
  const [draft, setDraft] = useState(initial);
  const change = (changes: Partial<ExcusedPeriod>): void => setDraft({ ...draft, ...changes });

  async function save(): Promise<void> {
    const after = await submit(savePeriod(draft), { text: t("excused.saved") });
    if (!after) return;
    close();
    const days = unconfirmedFasts(after, draft, today);
    if (days.length > 0) open(<ConfirmFastsSheet period={draft} days={days} />);
  }

  return (
    <FormSheet title={t("excused.title")} dirty={draft !== initial}>
      <Segmented
        label={t("excused.kind")}
        options={PERIOD_KINDS}
        nameOf={(kind) => t(`fasts.reasons.${kind}`)}
        value={draft.kind}
        onChoose={(kind) => change({ kind })}
      />
      <DateField
        label={t("dates.firstDay")}
        value={draft.start}
        today={today}
        max={today}
        onChange={(start) => change({ start })}
      />
      <PrayerChips
        label={t("excused.firstPrayer")}
        options={DAILY_PRAYERS}
        value={draft.firstPrayer}
        onChoose={(firstPrayer) => change({ firstPrayer })}
      />
      <RowGroup>
        <SwitchRow
          label={t("excused.ended")}
          on={draft.end !== null}
          onChange={(ended) => change({ end: ended ? earlier(today, lastDayOf(draft)) : null })}
        />
      </RowGroup>
      {draft.end !== null && (
        <>
          <DateField
            label={t("dates.lastDay")}
            value={draft.end}
            today={today}
            min={draft.start}
            max={today}
            onChange={(end) => change({ end })}
          />
          <PrayerChips
            label={t("excused.lastPrayer")}
            options={DAILY_PRAYERS}
            value={draft.lastPrayer}
            onChoose={(lastPrayer) => change({ lastPrayer })}
          />
        </>
      )}
      <Preview period={draft} />
      <Button label={t("common.save")} onPress={save} />
    </FormSheet>
  );
}
