import { useState, type ReactElement } from "react";

import { MonthCalendar } from "@/components/dates/MonthCalendar";
import { TimeRow } from "@/components/dates/TimeRow";
import { Card, RowGroup } from "@/components/kit/Card";
import { Chips, Segmented } from "@/components/kit/Choices";
import { Screen } from "@/components/kit/Screen";
import { SwitchRow } from "@/components/kit/SettingRow";
import { useWording } from "@/lib/i18n/useWording";
import { toggled } from "@/lib/rules/lists";
import type { Reminder } from "@/lib/rules/records";
import {
  changeReminder,
  dismissReminderOffer,
  isOn,
  type MakeUpType,
} from "@/lib/rules/reminders/choices";
import { isOwed } from "@/lib/rules/reminders/occasions";
import { together } from "@/lib/rules/rule";
import { useLedger, useToday } from "@/lib/store/hooks";
import { usePerform } from "@/screens/usePerform";

import { ComingReminders } from "./ComingReminders";
import { PermissionNotice } from "./PermissionNotice";

const MODES = ["off", "weekdays", "dates"] as const;

export function MakeUpReminderScreen({ type }: { type: MakeUpType }): ReactElement {
  const { t, weekday, weekdays } = useWording();
  const perform = usePerform();
  const today = useToday();
  const reminder = useLedger(({ reminders }) => reminders[type]);
  const owed = useLedger((ledger) => isOwed(ledger, type));
  const [shown, setShown] = useState(today);
  const mode = isOn(reminder) ? reminder.mode : "off";
  const change = (choices: Partial<Reminder>): void =>
    void perform(together(changeReminder(type, choices), dismissReminderOffer(type)));

  return (
    <Screen pushed title={t(`reminderTypes.${type}`)} subtitle={t(`reminders.about.${type}`)}>
      <Segmented
        label={t("reminders.reminder")}
        options={MODES}
        nameOf={(name) => t(`reminders.modes.${name}`)}
        value={mode}
        onChoose={(next) => change({ mode: next })}
      />
      {mode === "weekdays" && (
        <Card>
          <Chips
            label={t("reminders.weekdays")}
            options={weekdays}
            nameOf={(index) => weekday(index)}
            value={reminder.weekdays}
            onChoose={(index) => change({ weekdays: toggled(reminder.weekdays, index) })}
          />
        </Card>
      )}
      {mode === "dates" && (
        <MonthCalendar
          calendar="gregorian"
          shown={shown}
          onShow={setShown}
          today={today}
          min={today}
          lookOf={(day) => ({ chosen: reminder.dates.includes(day) })}
          onPress={(day) => change({ dates: toggled(reminder.dates, day) })}
        />
      )}
      {mode !== "off" && (
        <>
          <RowGroup>
            <TimeRow
              label={t("dates.time")}
              value={reminder.time}
              onChange={(time) => change({ time })}
            />
            {type === "fastMakeup" && (
              <SwitchRow
                icon="cloudy-night-outline"
                label={t("reminders.eveningBefore")}
                caption={t("reminders.eveningBeforeText")}
                on={reminder.eveningBefore}
                onChange={(eveningBefore) => change({ eveningBefore })}
              />
            )}
          </RowGroup>
          <PermissionNotice />
        </>
      )}
      <ComingReminders
        only={type}
        whenNone={t(
          mode === "off"
            ? "reminders.isOff"
            : owed
              ? "reminders.noDayChosen"
              : "reminders.nothingOwed",
        )}
      />
    </Screen>
  );
}
