import type { ReactElement } from "react";

import { IconButton } from "@/components/kit/Button";
import type { IconName } from "@/components/kit/Icon";
import { RecordRow } from "@/components/kit/RecordRow";
import { SwipeRow, type SwipeAction } from "@/components/kit/SwipeRow";
import { Tick } from "@/components/kit/Tick";
import { useWording } from "@/lib/i18n/useWording";
import type { FastDebt } from "@/lib/rules/records";

type FastRowProps = {
  debt: FastDebt;
  title: string;
  onStatus(debt: FastDebt, status: FastDebt["status"], options: { atOnce: boolean }): void;
  onDelete(debt: FastDebt): void;
  onOpen(debt: FastDebt, title: string): void;
};

export function FastRow({ debt, title, onStatus, onDelete, onOpen }: FastRowProps): ReactElement {
  const { t, date } = useWording();
  const pending = debt.status === "pending";
  const toggle = (atOnce: boolean): void =>
    onStatus(debt, pending ? "madeUp" : "pending", { atOnce });
  const forward: SwipeAction = {
    icon: pending ? "checkmark" : "arrow-undo",
    label: t(pending ? "fasts.markMadeUp" : "fasts.markPending"),
    run: () => toggle(true),
  };
  const backward: SwipeAction = {
    icon: "trash-outline",
    label: t("common.delete"),
    danger: true,
    run: () => onDelete(debt),
  };

  const day = debt.madeUpOn ?? debt.date;
  const standing = day
    ? t(`fasts.standing.${debt.status}`, { date: date(day) })
    : t("fasts.statuses.pending");
  const captions: { icon: IconName; text: string }[] = [
    { icon: pending ? "hourglass-outline" : "checkmark-circle-outline", text: standing },
  ];
  if (debt.reason)
    captions.push({ icon: "pricetag-outline", text: t(`fasts.reasons.${debt.reason}`) });

  return (
    <SwipeRow forward={forward} backward={backward}>
      <RecordRow
        title={title}
        captions={captions}
        actions={[forward, backward]}
        onPress={() => onOpen(debt, title)}
        leading={
          <Tick
            label={t("common.named", { action: t("fasts.statuses.madeUp"), name: title })}
            checked={!pending}
            onPress={() => toggle(false)}
          />
        }
        trailing={
          <IconButton
            icon="trash-outline"
            color="inkSoft"
            label={t("common.named", { action: backward.label, name: title })}
            onPress={backward.run}
          />
        }
      />
    </SwipeRow>
  );
}
