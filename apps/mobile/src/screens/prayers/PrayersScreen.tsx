import { router } from "expo-router";
import type { ReactElement } from "react";

import { DayCell } from "@/components/dates/DayCell";
import { Button, IconButton } from "@/components/kit/Button";
import { Card, RowGroup, Section } from "@/components/kit/Card";
import { Screen } from "@/components/kit/Screen";
import { LinkRow } from "@/components/kit/SettingRow";
import { Shortcuts } from "@/components/kit/Shortcuts";
import { Row } from "@/components/kit/Stack";
import { useOverlays } from "@/components/overlays/overlay-store";
import { logMarks } from "@/components/prayers/day-marks";
import { PrayerRow } from "@/components/prayers/PrayerRow";
import { useWording } from "@/lib/i18n/useWording";
import { addDays, daysThrough, type Day } from "@/lib/rules/calendar/days";
import { trackedPrayers } from "@/lib/rules/prayers/counts";
import { summariseDay } from "@/lib/rules/prayers/daily-log";
import { useLedger, useToday } from "@/lib/store/hooks";
import { ReminderOffer } from "@/screens/reminders/ReminderOffer";
import { useLinkParameter } from "@/screens/useLinkParameter";

import { AddPrayersSheet } from "./AddPrayersSheet";
import { LogDaySheet } from "./LogDaySheet";
import { usePrayerActions } from "./usePrayerActions";

const STRIP_DAYS = 5;

function Counters(): ReactElement {
  const prayers = useLedger(({ settings }) => trackedPrayers(settings));
  const totals = useLedger(({ prayerTotals }) => prayerTotals);
  const { step, makeUp } = usePrayerActions();
  return (
    <RowGroup>
      {prayers.map((prayer) => (
        <PrayerRow
          key={prayer}
          prayer={prayer}
          pending={totals[prayer].pending}
          onStep={step}
          onMakeUp={makeUp}
        />
      ))}
    </RowGroup>
  );
}

function RecentDays({ onLog }: { onLog(day: Day): void }): ReactElement {
  const wording = useWording();
  const today = useToday();
  const days = daysThrough(addDays(today, 1 - STRIP_DAYS), today);
  const states = useLedger((ledger) => days.map((day) => summariseDay(ledger, day).state));
  const marks = logMarks(wording);
  return (
    <Card look="tray" gap="sm">
      <Row gap="none">
        {days.map((day, index) => (
          <DayCell
            key={day}
            named
            day={day}
            today={today}
            calendar="gregorian"
            mark={marks[states[index] ?? "empty"]}
            onPress={onLog}
          />
        ))}
      </Row>
      <Button
        look="outline"
        icon="create-outline"
        label={wording.t("log.logDay")}
        onPress={() => onLog(today)}
      />
    </Card>
  );
}

export function PrayersScreen({ dayToLog }: { dayToLog?: Day }): ReactElement {
  const { t } = useWording();
  const { open } = useOverlays();
  const today = useToday();
  const log = (day: Day): void => void open(<LogDaySheet firstShown={day} />);
  useLinkParameter("log", dayToLog, (day) => day <= today && log(day));

  return (
    <Screen
      title={t("tabs.prayers")}
      subtitle={t("prayers.subtitle")}
      actions={
        <IconButton
          look="solid"
          icon="add"
          label={t("prayers.add")}
          onPress={() => open(<AddPrayersSheet />)}
        />
      }
    >
      <Counters />
      <ReminderOffer type="prayerMakeup" />
      <Shortcuts
        links={[
          { icon: "list-outline", label: t("history.title"), href: "/history" },
          { icon: "stats-chart-outline", label: t("progress.title"), href: "/progress" },
          {
            icon: "notifications-outline",
            label: t("reminders.reminder"),
            href: "/reminders/prayers",
          },
        ]}
      />
      <Section title={t("log.title")}>
        <RecentDays onLog={log} />
      </Section>
      <RowGroup>
        <LinkRow
          icon="calculator-outline"
          label={t("backlog.title")}
          onPress={() => router.push("/backlog")}
        />
        <LinkRow
          icon="leaf-outline"
          label={t("excused.title")}
          onPress={() => router.push("/excused")}
        />
      </RowGroup>
    </Screen>
  );
}
