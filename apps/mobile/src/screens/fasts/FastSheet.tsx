import { router } from "expo-router";
import type { ReactElement } from "react";

import { DateField } from "@/components/dates/DateField";
import { ReasonChips } from "@/components/fasts/ReasonChips";
import { Button } from "@/components/kit/Button";
import { Card } from "@/components/kit/Card";
import { Segmented } from "@/components/kit/Choices";
import { Text } from "@/components/kit/Text";
import { useClose } from "@/components/overlays/overlay-store";
import { Sheet } from "@/components/overlays/Sheet";
import { useWording } from "@/lib/i18n/useWording";
import { mergeCountedDay, setFastReason, undatedTwin } from "@/lib/rules/fasts/debts";
import type { FastDebt } from "@/lib/rules/records";
import { useLedger, useToday } from "@/lib/store/hooks";
import { usePerform } from "@/screens/usePerform";

import { useFastActions } from "./useFastActions";

const STATUSES = ["pending", "madeUp", "fidya"] as const;

function Details({ debt }: { debt: FastDebt }): ReactElement {
  const { t } = useWording();
  const close = useClose();
  const perform = usePerform();
  const today = useToday();
  const { setStatus, setDate, remove } = useFastActions();
  const { date, status } = debt;
  const mayBeCounted = useLedger(
    ({ fastDebts }) => date !== null && undatedTwin(fastDebts, date) !== undefined,
  );

  const closeAnd = (action: () => void) => (): void => {
    close();
    action();
  };

  return (
    <>
      <Segmented
        label={t("fasts.status")}
        options={STATUSES}
        nameOf={(name) => t(`fasts.statuses.${name}`)}
        value={status}
        onChoose={(next) => setStatus(debt, next)}
      />
      {status !== "pending" && (
        <DateField
          label={t(`fasts.settledOn.${status}`)}
          value={debt.madeUpOn}
          today={today}
          min={date ?? undefined}
          max={today}
          onChange={(day) => setDate(debt, day)}
        />
      )}
      {status === "fidya" && (
        <Card look="well" gap="sm">
          <Text variant="note" color="inkSoft">
            {t("fasts.fidyaText")}
          </Text>
          <Button
            look="soft"
            icon="library-outline"
            label={t("fasts.aboutFidya")}
            onPress={closeAnd(() => router.push("/reference/fidya"))}
          />
        </Card>
      )}
      <ReasonChips
        value={debt.reason}
        onChange={(reason) => perform(setFastReason(debt.id, reason))}
      />
      {date && mayBeCounted && (
        <Button
          look="outline"
          label={t("fasts.merge.day")}
          onPress={closeAnd(() => perform(mergeCountedDay(date), { text: t("fasts.merge.done") }))}
        />
      )}
      <Button label={t("common.done")} onPress={close} />
      <Button
        look="danger"
        icon="trash-outline"
        label={t("common.delete")}
        onPress={closeAnd(() => remove(debt))}
      />
    </>
  );
}

export function FastSheet({ id, title }: { id: string; title: string }): ReactElement {
  const { fullDate } = useWording();
  const debt = useLedger(({ fastDebts }) => fastDebts.find((other) => other.id === id));
  return (
    <Sheet title={title} subtitle={debt?.date ? fullDate(debt.date) : undefined}>
      {debt && <Details debt={debt} />}
    </Sheet>
  );
}
