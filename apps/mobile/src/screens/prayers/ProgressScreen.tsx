import { useState, type ReactElement } from "react";

import { Legend } from "@/components/dates/DayCell";
import { MonthCalendar } from "@/components/dates/MonthCalendar";
import { Button } from "@/components/kit/Button";
import { Card, Section } from "@/components/kit/Card";
import { Progress } from "@/components/kit/Progress";
import { Screen } from "@/components/kit/Screen";
import { Text } from "@/components/kit/Text";
import { useOverlays } from "@/components/overlays/overlay-store";
import { logMarks } from "@/components/prayers/day-marks";
import { RemainingChart } from "@/components/prayers/RemainingChart";
import { useWording } from "@/lib/i18n/useWording";
import { addDays, addMonths, daysThrough, earlier, monthOf } from "@/lib/rules/calendar/days";
import { keyed } from "@/lib/rules/lists";
import { trackedPrayers } from "@/lib/rules/prayers/counts";
import { summariseDay } from "@/lib/rules/prayers/daily-log";
import { remainingOverTime, trackedTotal } from "@/lib/rules/prayers/progress";
import { useLedger, useLedgerMonth, useToday } from "@/lib/store/hooks";

import { GoalProgress } from "./GoalProgress";
import { GoalSheet } from "./GoalSheet";
import { LogDaySheet } from "./LogDaySheet";

function LogCalendar(): ReactElement {
  const marks = logMarks(useWording());
  const { open } = useOverlays();
  const today = useToday();
  const [shown, setShown] = useState(today);
  const month = monthOf(shown);
  const days = daysThrough(`${month}-01`, earlier(today, addDays(`${addMonths(month, 1)}-01`, -1)));
  const states = useLedgerMonth(month, (ledger) =>
    keyed(days, (day) => summariseDay(ledger, day).state),
  );

  return (
    <MonthCalendar
      calendar="gregorian"
      shown={shown}
      onShow={setShown}
      today={today}
      max={today}
      lookOf={(day) => ({ mark: marks[states?.[day] ?? "empty"] })}
      onPress={(day) => open(<LogDaySheet firstShown={day} />)}
    >
      <Legend marks={Object.values(marks)} />
    </MonthCalendar>
  );
}

export function ProgressScreen(): ReactElement {
  const { t } = useWording();
  const { open } = useOverlays();
  const today = useToday();
  const ledger = useLedger((whole) => whole);
  const { dailyGoal } = ledger.settings;
  const done = trackedTotal(ledger, "madeUp");

  return (
    <Screen
      pushed
      title={t("progress.title")}
      subtitle={t("common.madeUpOf", { done, total: done + trackedTotal(ledger, "pending") })}
    >
      <Card look="hero">
        {dailyGoal ? (
          <GoalProgress goal={dailyGoal} />
        ) : (
          <Text color="inkSoft">{t("progress.goalText")}</Text>
        )}
        <Button
          look={dailyGoal ? "soft" : "solid"}
          icon="flag-outline"
          label={t(dailyGoal ? "progress.changeGoal" : "progress.setGoal")}
          onPress={() => open(<GoalSheet current={dailyGoal} />)}
        />
      </Card>
      <Section title={t("progress.byPrayer")}>
        <Card>
          {trackedPrayers(ledger.settings).map((prayer) => {
            const { madeUp, pending } = ledger.prayerTotals[prayer];
            return (
              <Progress
                key={prayer}
                named
                label={t(`prayers.names.${prayer}`)}
                done={madeUp}
                total={madeUp + pending}
              />
            );
          })}
        </Card>
      </Section>
      <Section title={t("progress.chart")}>
        <Card>
          <RemainingChart points={remainingOverTime(ledger, today)} />
        </Card>
      </Section>
      <Section title={t("log.title")}>
        <LogCalendar />
      </Section>
    </Screen>
  );
}
