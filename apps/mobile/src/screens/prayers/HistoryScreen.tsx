import { useState, type ReactElement } from "react";

import { Button } from "@/components/kit/Button";
import { EmptyState } from "@/components/kit/EmptyState";
import { ListScreen } from "@/components/kit/Screen";
import { useOverlays } from "@/components/overlays/overlay-store";
import { EntryRow } from "@/components/prayers/EntryRow";
import { useWording } from "@/lib/i18n/useWording";
import type { Month } from "@/lib/rules/calendar/days";
import type { Ledger } from "@/lib/rules/ledger";
import { entriesOf, type Entry } from "@/lib/rules/prayers/history";
import { useLedger, useLoadMonth, useToday } from "@/lib/store/hooks";

import { AddPrayersSheet } from "./AddPrayersSheet";
import { usePrayerActions } from "./usePrayerActions";

const BATCH = 40;

/** At least `wanted` entries, newest first, or as many as there are before an unloaded month. */
function newestEntries(
  { history, monthlyChange }: Pick<Ledger, "history" | "monthlyChange">,
  wanted: number,
): { entries: Entry[]; toLoad?: Month } {
  let entries: Entry[] = [];
  for (const month of Object.keys(monthlyChange).sort().reverse()) {
    if (entries.length >= wanted) break;
    const loaded = history[month];
    if (!loaded) return { entries, toLoad: month };
    entries = entries.concat(entriesOf(loaded.prayerEvents));
  }
  return { entries };
}

export function HistoryScreen(): ReactElement {
  const { t } = useWording();
  const { open } = useOverlays();
  const { undo } = usePrayerActions();
  const today = useToday();
  const records = useLedger(({ history, monthlyChange }) => ({ history, monthlyChange }));
  const [wanted, setWanted] = useState(BATCH);
  const { entries, toLoad } = newestEntries(records, wanted);
  useLoadMonth(toLoad);

  return (
    <ListScreen
      pushed
      title={t("history.title")}
      subtitle={t("history.subtitle")}
      items={entries}
      keyOf={({ id }) => id}
      render={(entry) => <EntryRow entry={entry} today={today} onUndo={undo} />}
      list={{ onEndReached: () => setWanted(entries.length + BATCH), onEndReachedThreshold: 1 }}
    >
      {entries.length === 0 && !toLoad && (
        <EmptyState
          icon="list-outline"
          title={t("history.emptyTitle")}
          caption={t("history.emptyText")}
        >
          <Button icon="add" label={t("prayers.add")} onPress={() => open(<AddPrayersSheet />)} />
        </EmptyState>
      )}
    </ListScreen>
  );
}
