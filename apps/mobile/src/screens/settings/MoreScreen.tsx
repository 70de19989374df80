import { router } from "expo-router";
import type { ReactElement } from "react";

import { TimeRow } from "@/components/dates/TimeRow";
import { RowGroup, Section } from "@/components/kit/Card";
import { Segmented } from "@/components/kit/Choices";
import { Screen } from "@/components/kit/Screen";
import { LinkRow, PlainRow, SwitchRow } from "@/components/kit/SettingRow";
import { FontSizeRow } from "@/components/settings/FontSizeRow";
import { LanguageChoice } from "@/components/settings/LanguageChoice";
import { useWording } from "@/lib/i18n/useWording";
import { MAX_HIJRI_OFFSET, THEMES, type Settings } from "@/lib/rules/records";
import { changeReminder } from "@/lib/rules/reminders/choices";
import { changeSettings } from "@/lib/rules/settings";
import { useLedger, useToday } from "@/lib/store/hooks";
import { useStrayAnswers } from "@/screens/ramadan/useStrayAnswers";
import { usePerform } from "@/screens/usePerform";

import { useDeleteAll } from "./useDeleteAll";
import { useExport } from "./useExport";
import { useRestore } from "./useRestore";

const OFFSETS = Array.from(
  { length: 2 * MAX_HIJRI_OFFSET + 1 },
  (_, index) => index - MAX_HIJRI_OFFSET,
);
const DIGIT_STYLES = ["arabic", "latin"] as const;

export function MoreScreen(): ReactElement {
  const { t, digits, hijriDate, nearDate } = useWording();
  const today = useToday();
  const settings = useLedger((ledger) => ledger.settings);
  const exportedOn = useLedger(({ backup }) => backup.exportedOn);
  const ramadanTime = useLedger(({ reminders }) => reminders.ramadanConfirm.time);
  const perform = usePerform();
  const { moveCalendar } = useStrayAnswers();
  const exportData = useExport();
  const restore = useRestore();
  const deleteAll = useDeleteAll();

  const change = (changes: Partial<Settings>): void => void perform(changeSettings(changes));
  const signed = (offset: number): string =>
    `${["−", "", "+"][Math.sign(offset) + 1]}${digits(Math.abs(offset))}`;

  return (
    <Screen title={t("tabs.more")} subtitle={t("settings.subtitle")}>
      <RowGroup>
        <LinkRow
          icon="wallet-outline"
          label={t("zakat.title")}
          onPress={() => router.push("/zakat")}
        />
        <LinkRow
          icon="finger-print-outline"
          label={t("counter.title")}
          onPress={() => router.push("/counter")}
        />
        <LinkRow
          icon="library-outline"
          label={t("reference.title")}
          onPress={() => router.push("/reference")}
        />
        <LinkRow
          icon="leaf-outline"
          label={t("excused.title")}
          onPress={() => router.push("/excused")}
        />
      </RowGroup>

      <Section title={t("reminders.title")}>
        <RowGroup>
          <LinkRow
            icon="notifications-outline"
            label={t("settings.allReminders")}
            onPress={() => router.push("/reminders")}
          />
          <TimeRow
            label={t("settings.ramadanTime")}
            value={ramadanTime}
            onChange={(time) => perform(changeReminder("ramadanConfirm", { time }))}
          />
          <SwitchRow
            icon="eye-off-outline"
            label={t("settings.discreet")}
            caption={t("settings.discreetText")}
            on={settings.discreetNotifications}
            onChange={(discreetNotifications) => change({ discreetNotifications })}
          />
        </RowGroup>
      </Section>

      <Section title={t("settings.appearance")}>
        <RowGroup>
          <PlainRow icon="language-outline" label={t("settings.language")}>
            <LanguageChoice onChoose={(language) => change({ language })} />
          </PlainRow>
          {settings.language === "ar" && (
            <PlainRow icon="keypad-outline" label={t("settings.digits")}>
              <Segmented
                label={t("settings.digits")}
                options={DIGIT_STYLES}
                nameOf={(style) => t(`settings.digitStyles.${style}`)}
                value={settings.digits}
                onChoose={(style) => change({ digits: style })}
              />
            </PlainRow>
          )}
          <PlainRow icon="contrast-outline" label={t("settings.theme")}>
            <Segmented
              label={t("settings.theme")}
              options={THEMES}
              nameOf={(theme) => t(`settings.themes.${theme}`)}
              value={settings.theme}
              onChoose={(theme) => change({ theme })}
            />
          </PlainRow>
          <FontSizeRow scale={settings.fontScale} onChange={(fontScale) => change({ fontScale })} />
        </RowGroup>
      </Section>

      <Section title={t("settings.worship")}>
        <RowGroup>
          <PlainRow
            icon="calendar-outline"
            label={t("settings.hijriOffset")}
            caption={t("settings.todayIs", { date: hijriDate(today) })}
          >
            <Segmented
              label={t("settings.hijriOffset")}
              options={OFFSETS}
              nameOf={signed}
              value={settings.hijriOffset}
              onChoose={(hijriOffset) => moveCalendar(changeSettings({ hijriOffset }))}
            />
          </PlainRow>
          <SwitchRow
            icon="star-outline"
            label={t("settings.witr")}
            caption={t("settings.witrText")}
            on={settings.witr}
            onChange={(witr) => change({ witr })}
          />
          <SwitchRow
            icon="funnel-outline"
            label={t("settings.hideDisputed")}
            caption={t("settings.hideDisputedText")}
            on={settings.hideDisputed}
            onChange={(hideDisputed) => change({ hideDisputed })}
          />
        </RowGroup>
      </Section>

      <Section title={t("settings.data")}>
        <RowGroup>
          <LinkRow
            icon="share-outline"
            label={t("backup.export")}
            caption={
              exportedOn
                ? t("backup.lastExport", { date: nearDate(exportedOn, today) })
                : t("backup.neverExported")
            }
            onPress={exportData}
          />
          <LinkRow icon="download-outline" label={t("backup.import")} onPress={restore} />
          <LinkRow
            danger
            icon="trash-outline"
            label={t("settings.deleteAll")}
            onPress={deleteAll}
          />
        </RowGroup>
      </Section>

      <RowGroup>
        <LinkRow
          icon="information-circle-outline"
          label={t("about.title")}
          onPress={() => router.push("/about")}
        />
      </RowGroup>
    </Screen>
  );
}
