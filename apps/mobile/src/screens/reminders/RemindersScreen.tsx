import { router } from "expo-router";
import type { ReactElement } from "react";

import { TimeRow } from "@/components/dates/TimeRow";
import { Button } from "@/components/kit/Button";
import { RowGroup, Section } from "@/components/kit/Card";
import { Notice } from "@/components/kit/Notice";
import { Screen } from "@/components/kit/Screen";
import { LinkRow, SwitchRow } from "@/components/kit/SettingRow";
import { useOverlays } from "@/components/overlays/overlay-store";
import { useWording } from "@/lib/i18n/useWording";
import { REMINDER_TYPES, type Reminder } from "@/lib/rules/records";
import { changeReminder, isMakeUpType, isOn } from "@/lib/rules/reminders/choices";
import { useLedger, useReminderStatus, useRuntime } from "@/lib/store/hooks";
import { usePerform } from "@/screens/usePerform";

import { ComingReminders, REMINDER_ICONS } from "./ComingReminders";
import { PermissionNotice } from "./PermissionNotice";
import { MAKE_UP_ROUTES } from "./ReminderOffer";

function ReminderRows({ reminder }: { reminder: Reminder }): ReactElement {
  const { t, list, weekday, weekdays } = useWording();
  const perform = usePerform();
  const { type } = reminder;
  const name = t(`reminderTypes.${type}`);
  const chosen = weekdays.filter((index) => reminder.weekdays.includes(index));
  const weekly =
    chosen.length === weekdays.length
      ? t("reminders.everyDay")
      : list(chosen.map((index) => weekday(index, "short")));

  return (
    <RowGroup label={name}>
      <SwitchRow
        icon={REMINDER_ICONS[type]}
        label={name}
        caption={t(`reminders.about.${type}`)}
        on={isOn(reminder)}
        onChange={(enabled) => perform(changeReminder(type, { enabled }))}
      />
      {isOn(reminder) && isMakeUpType(type) && (
        <LinkRow
          icon="calendar-outline"
          label={t("reminders.days")}
          value={reminder.mode === "dates" ? t("reminders.modes.dates") : weekly}
          onPress={() => router.push(MAKE_UP_ROUTES[type])}
        />
      )}
      {isOn(reminder) && (
        <TimeRow
          label={t("dates.time")}
          value={reminder.time}
          onChange={(time) => perform(changeReminder(type, { time }))}
        />
      )}
    </RowGroup>
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useWording();
  const { say } = useOverlays();
  const { reminders: sync, services } = useRuntime();
  const reminders = useLedger((ledger) => ledger.reminders);
  const { permission, punctual, failed } = useReminderStatus((status) => status);

  async function sendTest(): Promise<void> {
    await sync.sendTest();
    const problem = sync.status.getState().failed;
    say({ text: t(problem ? "permission.failedTitle" : "reminders.testSent"), problem });
  }

  return (
    <Screen pushed title={t("reminders.title")} subtitle={t("reminders.subtitle")}>
      <PermissionNotice />
      {!punctual && (
        <Notice
          icon="alarm-outline"
          title={t("permission.lateTitle")}
          caption={t("permission.lateText")}
        >
          <Button
            grow
            label={t("permission.allowExact")}
            onPress={() =>
              services.notifier.requestPunctuality().then(sync.run, services.system.openSettings)
            }
          />
        </Notice>
      )}
      {failed && (
        <Notice
          look="alert"
          icon="alert-circle-outline"
          title={t("permission.failedTitle")}
          caption={t("permission.failedText")}
        >
          <Button grow look="outline" label={t("common.retry")} onPress={sync.run} />
        </Notice>
      )}
      {services.system.pausesUnusedApps && (
        <Notice
          icon="bed-outline"
          title={t("permission.pausedTitle")}
          caption={t("permission.pausedText")}
        >
          <Button
            grow
            look="outline"
            label={t("permission.openAppInfo")}
            onPress={services.system.openSettings}
          />
        </Notice>
      )}
      <ComingReminders whenNone={t("reminders.none")} />
      <Button
        look="outline"
        icon="paper-plane-outline"
        label={t("reminders.test")}
        disabled={permission !== "granted"}
        onPress={sendTest}
      />
      <Section title={t("settings.allReminders")}>
        {REMINDER_TYPES.map((type) => (
          <ReminderRows key={type} reminder={reminders[type]} />
        ))}
      </Section>
    </Screen>
  );
}
