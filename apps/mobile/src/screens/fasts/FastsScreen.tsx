import { useState, type ReactElement } from "react";

import { FastRow } from "@/components/fasts/FastRow";
import { FastsSummary } from "@/components/fasts/FastsSummary";
import { YearHeader } from "@/components/fasts/YearHeader";
import { Button, IconButton } from "@/components/kit/Button";
import { Segmented } from "@/components/kit/Choices";
import { EmptyState } from "@/components/kit/EmptyState";
import { ListScreen } from "@/components/kit/Screen";
import { Shortcuts } from "@/components/kit/Shortcuts";
import { Text } from "@/components/kit/Text";
import { useOverlays } from "@/components/overlays/overlay-store";
import { useWording } from "@/lib/i18n/useWording";
import {
  fastsByYear,
  outlookBeforeRamadan,
  pendingFasts,
  type FastYear,
} from "@/lib/rules/fasts/overview";
import { toggled } from "@/lib/rules/lists";
import type { FastDebt } from "@/lib/rules/records";
import { useLedger, useToday } from "@/lib/store/hooks";
import { ReminderOffer } from "@/screens/reminders/ReminderOffer";

import { AddFastSheet } from "./AddFastSheet";
import { FastSheet } from "./FastSheet";
import { useFastActions } from "./useFastActions";

const FILTERS = ["all", "pending", "madeUp"] as const;
type Filter = (typeof FILTERS)[number];

type Item = { year: FastYear; debt?: FastDebt; position: number };

function itemsOf(
  years: readonly FastYear[],
  filter: Filter,
  folded: readonly (number | null)[],
): Item[] {
  return years.flatMap((year) => {
    const rows = year.debts
      .map((debt, index) => ({ year, debt, position: index + 1 }))
      .filter(
        ({ debt }) => filter === "all" || (filter === "pending") === (debt.status === "pending"),
      );
    if (rows.length === 0) return [];
    return [{ year, position: 0 }, ...(folded.includes(year.hijriYear) ? [] : rows)];
  });
}

export function FastsScreen(): ReactElement {
  const { t, hijriDate, reckoning } = useWording();
  const { open } = useOverlays();
  const today = useToday();
  const debts = useLedger(({ fastDebts }) => fastDebts);
  const reminder = useLedger(({ reminders }) => reminders.fastMakeup);
  const { setStatus, remove } = useFastActions();
  const [filter, setFilter] = useState<Filter>("all");
  const [folded, setFolded] = useState<(number | null)[]>([]);

  const items = itemsOf(fastsByYear(debts), filter, folded);
  const add = (): void => void open(<AddFastSheet />);
  const openFast = (debt: FastDebt, title: string): void =>
    void open(<FastSheet id={debt.id} title={title} />);

  function render({ year, debt, position }: Item): ReactElement {
    if (!debt)
      return (
        <YearHeader
          year={year}
          folded={folded.includes(year.hijriYear)}
          onPress={() => setFolded(toggled(folded, year.hijriYear))}
        />
      );
    const title = debt.date
      ? hijriDate(debt.date)
      : t("fasts.nth", { position, total: year.debts.length });
    return (
      <FastRow debt={debt} title={title} onStatus={setStatus} onDelete={remove} onOpen={openFast} />
    );
  }

  return (
    <ListScreen
      title={t("tabs.fasts")}
      actions={
        debts.length > 0 && (
          <IconButton look="solid" icon="add" label={t("fasts.add")} onPress={add} />
        )
      }
      items={items}
      keyOf={({ year, debt }) => debt?.id ?? `year ${year.hijriYear}`}
      render={render}
      list={{ getItemType: ({ debt }) => (debt ? "fast" : "year") }}
    >
      {debts.length > 0 ? (
        <FastsSummary
          pending={pendingFasts(debts)}
          total={debts.length}
          outlook={outlookBeforeRamadan(reminder, today, reckoning)}
        />
      ) : (
        <EmptyState
          icon="moon-outline"
          title={t("fasts.emptyTitle")}
          caption={t("fasts.emptyText")}
        >
          <Button icon="add" label={t("fasts.add")} onPress={add} />
        </EmptyState>
      )}
      <ReminderOffer type="fastMakeup" />
      <Shortcuts
        links={[
          {
            icon: "notifications-outline",
            label: t("reminders.reminder"),
            href: "/reminders/fasts",
          },
          { icon: "calendar-outline", label: t("ramadan.title"), href: "/ramadan" },
          { icon: "library-outline", label: t("fasts.rulings"), href: "/reference" },
        ]}
      />
      {debts.length > 0 && (
        <Segmented
          label={t("fasts.show")}
          options={FILTERS}
          nameOf={(name) => t(`fasts.statuses.${name}`)}
          value={filter}
          onChoose={setFilter}
        />
      )}
      {debts.length > 0 && items.length === 0 && (
        <Text color="inkSoft" centered>
          {t(filter === "pending" ? "fasts.nonePending" : "fasts.noneMadeUp")}
        </Text>
      )}
    </ListScreen>
  );
}
