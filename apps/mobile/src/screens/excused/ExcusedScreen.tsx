import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button, IconButton } from "@/components/kit/Button";
import { RowGroup } from "@/components/kit/Card";
import { EmptyState } from "@/components/kit/EmptyState";
import { RecordRow } from "@/components/kit/RecordRow";
import { ListScreen } from "@/components/kit/Screen";
import { LinkRow } from "@/components/kit/SettingRow";
import { useOverlays } from "@/components/overlays/overlay-store";
import { useConfirm } from "@/components/overlays/useConfirm";
import { useWording } from "@/lib/i18n/useWording";
import { daysBetween } from "@/lib/rules/calendar/days";
import { deletePeriod, fastsFromPeriod } from "@/lib/rules/excused/periods";
import { deleteFasts } from "@/lib/rules/fasts/debts";
import { fastingRecords } from "@/lib/rules/ledger";
import type { ExcusedPeriod } from "@/lib/rules/records";
import { together } from "@/lib/rules/rule";
import { useLedger, useToday } from "@/lib/store/hooks";
import { usePerform } from "@/screens/usePerform";

import { ConfirmFastsNotice } from "./ConfirmFastsNotice";
import { OpenPeriodNotice } from "./OpenPeriodNotice";
import { PeriodSheet } from "./PeriodSheet";

export function ExcusedScreen(): ReactElement {
  const { t, nearDate, range } = useWording();
  const { open } = useOverlays();
  const confirm = useConfirm();
  const perform = usePerform();
  const today = useToday();
  const { excusedPeriods: periods, fastDebts: debts } = useLedger(fastingRecords);

  async function remove(period: ExcusedPeriod): Promise<void> {
    const ids = fastsFromPeriod(debts, period).map(({ id }) => id);
    const question = {
      title: t("excused.fastsTooTitle"),
      text: t("excused.fastsTooText", { count: ids.length }),
      yes: t("excused.deleteFasts"),
      no: t("excused.keepFasts"),
      danger: true,
    };
    const fastsToo = ids.length > 0 && (await confirm(question));
    if (fastsToo === null) return;
    await perform(together(deletePeriod(period.id), deleteFasts(fastsToo ? ids : [])), {
      text: t("excused.deleted"),
    });
  }

  function render(period: ExcusedPeriod): ReactElement {
    const title = period.end
      ? range(period.start, period.end)
      : t("excused.since", { date: nearDate(period.start, today) });
    return (
      <RecordRow
        title={title}
        captions={[
          { icon: "leaf-outline", text: t(`fasts.reasons.${period.kind}`) },
          {
            icon: "calendar-outline",
            text: period.end
              ? t("units.days", { count: daysBetween(period.start, period.end) + 1 })
              : t("excused.ongoing"),
          },
        ]}
        onPress={() => open(<PeriodSheet period={period} />)}
        trailing={
          <IconButton
            icon="trash-outline"
            color="inkSoft"
            label={t("common.named", { action: t("common.delete"), name: title })}
            onPress={() => remove(period)}
          />
        }
      />
    );
  }

  const add = <Button icon="add" label={t("excused.add")} onPress={() => open(<PeriodSheet />)} />;
  return (
    <ListScreen
      pushed
      title={t("excused.title")}
      subtitle={t("excused.subtitle")}
      items={[...periods].reverse()}
      keyOf={({ id }) => id}
      render={render}
    >
      <OpenPeriodNotice />
      <ConfirmFastsNotice />
      {periods.length > 0 ? (
        add
      ) : (
        <EmptyState
          icon="leaf-outline"
          title={t("excused.emptyTitle")}
          caption={t("excused.emptyText")}
        >
          {add}
        </EmptyState>
      )}
      <RowGroup>
        <LinkRow
          icon="library-outline"
          label={t("excused.article")}
          onPress={() => router.push("/reference/menstruation")}
        />
      </RowGroup>
    </ListScreen>
  );
}
