import { useState, type ReactElement } from "react";

import { CalendarCard } from "@/components/dates/CalendarCard";
import { DateField } from "@/components/dates/DateField";
import { Legend, type DayMark } from "@/components/dates/DayCell";
import { MonthGrid } from "@/components/dates/MonthGrid";
import { Button } from "@/components/kit/Button";
import { Card, Section } from "@/components/kit/Card";
import { Segmented } from "@/components/kit/Choices";
import { Notice } from "@/components/kit/Notice";
import { Screen } from "@/components/kit/Screen";
import { Text } from "@/components/kit/Text";
import { useOverlays } from "@/components/overlays/overlay-store";
import { useWording } from "@/lib/i18n/useWording";
import { addDays, daysThrough, earlier, type Day } from "@/lib/rules/calendar/days";
import type { MonthSpan } from "@/lib/rules/calendar/hijri";
import { latestRamadan, ramadanOf } from "@/lib/rules/calendar/seasons";
import { periodOn } from "@/lib/rules/excused/cover";
import {
  answerRamadan,
  answersFrom,
  setSighting,
  sightingOf,
  sightingRange,
  type Answer,
} from "@/lib/rules/fasts/ramadan";
import { fastingRecords } from "@/lib/rules/ledger";
import { HIJRI_YEARS, type RamadanSighting } from "@/lib/rules/records";
import { together } from "@/lib/rules/rule";
import { useLedger, useToday } from "@/lib/store/hooks";
import { ConfirmFastsNotice } from "@/screens/excused/ConfirmFastsNotice";
import { useLinkParameter } from "@/screens/useLinkParameter";
import { usePerform } from "@/screens/usePerform";

import { AnswerSheet } from "./AnswerSheet";
import { strayDays, useStrayAnswers } from "./useStrayAnswers";

/** How long before it begins a Ramadan can be opened, to set its local start. */
const DAYS_AHEAD = 7;

const LOOKS = {
  fasted: { icon: "checkmark", tone: "brand" },
  missed: { icon: "remove-circle-outline", tone: "goldInk" },
  unanswered: { icon: "ellipse-outline", tone: "inkSoft" },
} as const;

function Sighting({ ramadan }: { ramadan: MonthSpan }): ReactElement {
  const { t, list, date } = useWording();
  const today = useToday();
  const strays = useLedger((ledger) => strayDays(ledger, ramadan.year));
  const { moveCalendar, remove } = useStrayAnswers();
  const change = (changes: Partial<RamadanSighting>): void =>
    void moveCalendar(setSighting({ ...sightingOf(ramadan), ...changes }), ramadan.year);

  return (
    <Section title={t("ramadan.sighting")}>
      <Card>
        <Text variant="note" color="inkSoft">
          {t("ramadan.sightingText")}
        </Text>
        <DateField
          {...sightingRange(ramadan.year)}
          label={t("ramadan.firstDay")}
          value={ramadan.first}
          today={today}
          onChange={(start) => change({ start })}
        />
        <Segmented
          label={t("ramadan.length")}
          options={[29, 30]}
          nameOf={(count) => t("units.days", { count })}
          value={ramadan.length}
          onChoose={(length) => change({ length })}
        />
      </Card>
      {strays.length > 0 && (
        <Notice
          look="gold"
          icon="calendar-outline"
          title={t("ramadan.strayTitle")}
          caption={t("ramadan.strayText", { dates: list(strays.map(date)) })}
        >
          <Button
            grow
            look="outline"
            label={t("ramadan.strayRemove")}
            onPress={() => remove(strays)}
          />
        </Notice>
      )}
    </Section>
  );
}

export function RamadanScreen({ dayToAnswer }: { dayToAnswer?: Day }): ReactElement {
  const { t, range, month, number, reckoning } = useWording();
  const { open } = useOverlays();
  const perform = usePerform();
  const today = useToday();
  const records = useLedger(fastingRecords);
  const [yearsBack, setYearsBack] = useState(0);
  const ask = (day: Day): void => void open(<AnswerSheet day={day} />);
  useLinkParameter("day", dayToAnswer, (day) => {
    // A prompt can outlive its day's place in Ramadan, when the sighting is changed afterwards.
    const itsRamadan = latestRamadan(day, reckoning);
    if (itsRamadan && day <= earlier(today, itsRamadan.last)) ask(day);
  });

  const newest = latestRamadan(addDays(today, DAYS_AHEAD), reckoning);
  const ramadan = newest && ramadanOf(newest.year - yearsBack, reckoning);
  if (!ramadan)
    return <Screen pushed title={t("ramadan.title")} subtitle={t("dates.hijriUnavailable")} />;

  const answers = answersFrom(records, ramadan.first);
  const answerOf = (day: Day): Answer => answers.get(day) ?? "unanswered";
  const markOf = (answer: Answer): DayMark => ({
    ...LOOKS[answer],
    label: t(`ramadan.answers.${answer}`),
  });
  const passed = daysThrough(ramadan.first, earlier(today, ramadan.last));
  const legend = (["fasted", "missed", "unanswered"] as const).map((answer) => ({
    ...markOf(answer),
    label: t("common.named", {
      action: markOf(answer).label,
      name: number(passed.filter((day) => answerOf(day) === answer).length),
    }),
  }));
  const rest = passed.filter(
    (day) => day < today && !answers.has(day) && !periodOn(records.excusedPeriods, day),
  );
  const fastedTheRest = (): void =>
    void perform(together(...rest.map((day) => answerRamadan(day, "fasted"))), {
      text: t("ramadan.restRecorded", { count: rest.length }),
    });

  return (
    <Screen pushed title={t("ramadan.title")} subtitle={range(ramadan.first, ramadan.last)}>
      <ConfirmFastsNotice />
      <CalendarCard
        heading={
          <Text role="heading" aria-level={2} variant="heading" centered>
            {month("hijri", ramadan)}
          </Text>
        }
        previous={{
          label: t("ramadan.previous"),
          disabled: ramadan.year <= HIJRI_YEARS.first,
          onPress: () => setYearsBack(yearsBack + 1),
        }}
        next={{
          label: t("ramadan.next"),
          disabled: yearsBack === 0,
          onPress: () => setYearsBack(yearsBack - 1),
        }}
      >
        <MonthGrid
          month={ramadan}
          calendar="hijri"
          today={today}
          lookOf={(day) =>
            day > today
              ? { disabled: true }
              : { mark: answers.has(day) ? markOf(answerOf(day)) : undefined }
          }
          onPress={ask}
        />
        <Legend marks={legend} />
      </CalendarCard>
      {rest.length > 0 && (
        <Button
          look="outline"
          icon="checkmark-done"
          label={t("ramadan.fastedTheRest", { count: rest.length })}
          onPress={fastedTheRest}
        />
      )}
      <Sighting ramadan={ramadan} />
    </Screen>
  );
}
