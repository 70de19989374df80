import type { ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { Notice } from "@/components/kit/Notice";
import { useOverlays } from "@/components/overlays/overlay-store";
import { useWording } from "@/lib/i18n/useWording";
import { periodToConfirm, unconfirmedFasts } from "@/lib/rules/excused/periods";
import { fastingRecords } from "@/lib/rules/ledger";
import { useLedger, useToday } from "@/lib/store/hooks";

import { ConfirmFastsSheet } from "./ConfirmFastsSheet";

export function ConfirmFastsNotice(): ReactElement | null {
  const { t } = useWording();
  const { open } = useOverlays();
  const today = useToday();
  const records = useLedger(fastingRecords);
  const period = periodToConfirm(records, today);
  if (!period) return null;
  const days = unconfirmedFasts(records, period, today);

  return (
    <Notice
      look="gold"
      icon="moon-outline"
      title={t("excused.confirmTitle")}
      caption={t("excused.inRamadan", { count: days.length })}
    >
      <Button
        grow
        label={t("excused.review")}
        onPress={() => open(<ConfirmFastsSheet period={period} days={days} />)}
      />
    </Notice>
  );
}
