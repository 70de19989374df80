import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod";

import { CalendarChoice, DateField } from "@/components/dates/DateField";
import { Button } from "@/components/kit/Button";
import { Card, Section } from "@/components/kit/Card";
import { Segmented } from "@/components/kit/Choices";
import { FormField } from "@/components/kit/FormField";
import { Screen } from "@/components/kit/Screen";
import { Column, Row } from "@/components/kit/Stack";
import { Text } from "@/components/kit/Text";
import { Arithmetic } from "@/components/prayers/Arithmetic";
import { PrayerChips } from "@/components/prayers/PrayerChips";
import { optionalNumber } from "@/lib/i18n/field-schemas";
import { useWording } from "@/lib/i18n/useWording";
import type { Day } from "@/lib/rules/calendar/days";
import { keyed, toggled } from "@/lib/rules/lists";
import { addMissedPrayers, trackedPrayers } from "@/lib/rules/prayers/counts";
import { estimateBacklog, stretchBetween } from "@/lib/rules/prayers/estimate";
import type { CalendarName } from "@/lib/rules/records";
import { useLedger, useToday } from "@/lib/store/hooks";
import { useLeaveGuard } from "@/screens/useLeaveGuard";
import { useSubmit } from "@/screens/usePerform";
import { useTheme } from "@/theme/useTheme";

const WAYS = ["length", "dates"] as const;
const UNITS = ["years", "months", "days"] as const;
const FIELDS = [...UNITS, "excused"] as const;
const MOST = { years: 100, months: 1200, days: 36_500, excused: 15 };

export function BacklogScreen(): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { cramped } = useTheme();
  const submit = useSubmit();
  const today = useToday();
  const prayers = useLedger(({ settings }) => trackedPrayers(settings));
  const [way, setWay] = useState<(typeof WAYS)[number]>("length");
  const [calendar, setCalendar] = useState<CalendarName>("hijri");
  const [first, setFirst] = useState<Day | null>(null);
  const [last, setLast] = useState<Day | null>(null);
  const [chosen, setChosen] = useState(prayers);

  const fields = keyed(FIELDS, (name) =>
    optionalNumber(wording, { min: 0, max: MOST[name] }).transform((value) => value ?? 0),
  );
  const { control, formState } = useForm({
    resolver: zodResolver(z.object(fields)),
    mode: "onChange",
    defaultValues: keyed(FIELDS, () => ""),
  });
  const typed = useWatch({ control });
  const liftGuard = useLeaveGuard(formState.isDirty || first !== null);

  const range = first && last ? stretchBetween(first, last) : undefined;
  const stretch = way === "dates" ? range : z.object(fields).safeParse(typed).data;
  const excused = fields.excused.safeParse(typed.excused).data;
  const sums = stretch &&
    excused !== undefined && {
      stretch,
      excusedPerMonth: excused,
      estimate: estimateBacklog(stretch, way === "dates" ? "gregorian" : calendar, excused),
    };
  const owedDays = sums ? sums.estimate.owedDays : 0;

  async function save(): Promise<void> {
    const text = t("prayers.added", { count: owedDays * chosen.length });
    if (!(await submit(addMissedPrayers(keyed(chosen, () => owedDays)), { text }))) return;
    liftGuard();
    router.dismissTo("/prayers");
  }

  const Fields = cramped ? Column : Row;
  return (
    <Screen pushed title={t("backlog.title")} subtitle={t("backlog.subtitle")}>
      <Segmented
        label={t("fasts.way")}
        options={WAYS}
        nameOf={(name) => t(`backlog.ways.${name}`)}
        value={way}
        onChoose={setWay}
      />
      <Card>
        {way === "length" ? (
          <>
            <Fields gap="sm" align="stretch">
              {UNITS.map((unit) => (
                <Column key={unit} fill={!cramped}>
                  <FormField
                    numeric
                    control={control}
                    name={unit}
                    label={t(`backlog.units.${unit}`)}
                  />
                </Column>
              ))}
            </Fields>
            <CalendarChoice value={calendar} onChoose={setCalendar} />
          </>
        ) : (
          <>
            <DateField
              label={t("dates.firstDay")}
              value={first}
              today={today}
              max={last ?? today}
              around={last ?? today}
              onChange={setFirst}
            />
            <DateField
              label={t("dates.lastDay")}
              value={last}
              today={today}
              min={first ?? undefined}
              max={today}
              onChange={setLast}
            />
          </>
        )}
        <FormField
          numeric
          control={control}
          name="excused"
          label={t("backlog.excused")}
          hint={t("backlog.excusedHint")}
        />
        <PrayerChips
          label={t("prayers.which")}
          options={prayers}
          value={chosen}
          onChoose={(prayer) => setChosen(toggled(chosen, prayer))}
        />
      </Card>
      <Section title={t("backlog.arithmetic")}>
        {sums && owedDays > 0 ? (
          <Arithmetic {...sums} prayersADay={chosen.length} />
        ) : (
          <Card look="well">
            <Text variant="note" color="inkSoft">
              {t("backlog.waiting")}
            </Text>
          </Card>
        )}
      </Section>
      <Button label={t("backlog.save")} disabled={owedDays * chosen.length === 0} onPress={save} />
    </Screen>
  );
}
