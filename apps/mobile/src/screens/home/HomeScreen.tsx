import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { RowGroup } from "@/components/kit/Card";
import { Screen } from "@/components/kit/Screen";
import { LinkRow } from "@/components/kit/SettingRow";
import { Row } from "@/components/kit/Stack";
import { useOverlays } from "@/components/overlays/overlay-store";
import { useWording } from "@/lib/i18n/useWording";
import { isBackupStale } from "@/lib/rules/backup/freshness";
import { toHijri } from "@/lib/rules/calendar/hijri";
import { useLedger, useToday } from "@/lib/store/hooks";
import { ConfirmFastsNotice } from "@/screens/excused/ConfirmFastsNotice";
import { OpenPeriodNotice } from "@/screens/excused/OpenPeriodNotice";
import { AddFastSheet } from "@/screens/fasts/AddFastSheet";
import { AddPrayersSheet } from "@/screens/prayers/AddPrayersSheet";
import { RamadanCard } from "@/screens/ramadan/RamadanCard";
import { PermissionNotice } from "@/screens/reminders/PermissionNotice";
import { useExport } from "@/screens/settings/useExport";

import { MakeUpCard } from "./MakeUpCard";
import { Overview } from "./Overview";

export function HomeScreen(): ReactElement {
  const { t, bothDates, fullDate, hijriDate, reckoning } = useWording();
  const { open } = useOverlays();
  const today = useToday();
  const backupStale = useLedger(({ backup }, day) => isBackupStale(backup, day));
  const exportData = useExport();
  const heading = toHijri(today, reckoning)
    ? { title: hijriDate(today), subtitle: fullDate(today) }
    : { title: t("dates.today"), subtitle: bothDates(today) };

  return (
    <Screen {...heading}>
      <RamadanCard />
      <ConfirmFastsNotice />
      <OpenPeriodNotice />
      <PermissionNotice />
      <Overview />
      <MakeUpCard />
      <Row wrap>
        <Button
          grow
          look="outline"
          icon="add"
          label={t("fasts.add")}
          onPress={() => open(<AddFastSheet />)}
        />
        <Button
          grow
          look="outline"
          icon="add"
          label={t("prayers.add")}
          onPress={() => open(<AddPrayersSheet />)}
        />
      </Row>
      {backupStale && (
        <RowGroup>
          <LinkRow
            icon="share-outline"
            label={t("backup.export")}
            caption={t("backup.stale")}
            onPress={exportData}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
