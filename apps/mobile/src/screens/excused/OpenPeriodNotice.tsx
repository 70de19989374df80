import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { Notice } from "@/components/kit/Notice";
import { useOverlays } from "@/components/overlays/overlay-store";
import { useWording } from "@/lib/i18n/useWording";
import { earlier } from "@/lib/rules/calendar/days";
import { lastDayOf } from "@/lib/rules/excused/cover";
import { useLedger, useToday } from "@/lib/store/hooks";

import { PeriodSheet } from "./PeriodSheet";

export function OpenPeriodNotice(): ReactElement | null {
  const { t, date } = useWording();
  const { open } = useOverlays();
  const today = useToday();
  const period = useLedger(({ excusedPeriods }) => excusedPeriods.find(({ end }) => end === null));
  if (!period) return null;
  const stage = lastDayOf(period) < today ? "lapsed" : "open";
  const ended = { ...period, end: earlier(today, lastDayOf(period)) };

  return (
    <Notice
      icon="leaf-outline"
      title={t(`excused.${stage}Title`, { date: date(period.start) })}
      caption={t(`excused.${stage}Text`)}
    >
      <Button
        grow
        look="outline"
        label={t("excused.end")}
        onPress={() => open(<PeriodSheet period={ended} />)}
      />
    </Notice>
  );
}
