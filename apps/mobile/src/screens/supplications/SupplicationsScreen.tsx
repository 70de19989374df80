import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement } from "react";

import { IconButton } from "@/components/kit/Button";
import { Segmented } from "@/components/kit/Choices";
import { Progress } from "@/components/kit/Progress";
import { ListScreen } from "@/components/kit/Screen";
import { Text } from "@/components/kit/Text";
import { useOverlays } from "@/components/overlays/overlay-store";
import { findHadith } from "@/lib/content/hadiths";
import { PERIODS } from "@/lib/content/periods";
import { standingOf } from "@/lib/content/standing";
import { supplicationsOf } from "@/lib/content/supplications";
import type { Period, Supplication } from "@/lib/content/types";
import { useWording } from "@/lib/i18n/useWording";
import type { Day } from "@/lib/rules/calendar/days";
import type { Ledger } from "@/lib/rules/ledger";
import { recitedCount } from "@/lib/rules/tallies";
import { useLedger, useRuntime, useToday } from "@/lib/store/hooks";
import { useLinkParameter } from "@/screens/useLinkParameter";

import { SupplicationItem } from "./SupplicationItem";
import { usePeriod } from "./usePeriod";

/** The list waits this long after the last tap, so that one tap too many hits the same card. */
const PAUSE_MS = 800;

function unfinished(
  items: readonly Supplication[],
  { dhikrProgress }: Ledger,
  today: Day,
): Supplication[] {
  return items.filter(({ id, target }) => recitedCount(dhikrProgress, id, today) < target);
}

function isDisputed({ hadithId }: Supplication): boolean {
  return standingOf(findHadith(hadithId)?.gradings ?? []) === "disputed";
}

function SetProgress({
  label,
  items,
}: {
  label: string;
  items: readonly Supplication[];
}): ReactElement {
  const left = useLedger((ledger, today) => unfinished(items, ledger, today).length);
  return <Progress named label={label} done={items.length - left} total={items.length} />;
}

export function SupplicationsScreen({ linkedPeriod }: { linkedPeriod?: Period }): ReactElement {
  const { t, language } = useWording();
  const { say } = useOverlays();
  const { store, services } = useRuntime();
  const [period, setPeriod] = usePeriod();
  useLinkParameter("period", linkedPeriod, setPeriod);
  const hideDisputed = useLedger(({ settings }) => settings.hideDisputed);
  const list = useRef<FlashListRef<Supplication>>(null);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const today = useToday();
  // Each reading starts at the top, and not where the last one ended.
  useEffect(() => {
    list.current?.scrollToTop();
    return () => clearTimeout(pause.current);
  }, [period, today]);

  const all = supplicationsOf(period);
  const items = hideDisputed ? all.filter((item) => !isDisputed(item)) : all;
  const setName = t(`reminderTypes.${period}`);

  function moveOn(from: Supplication): void {
    const { ledger, today } = store.getState();
    const left = unfinished(items, ledger, today);
    const index = items.findIndex(
      (item, place) => place > items.indexOf(from) && left.includes(item),
    );
    if (index >= 0) void list.current?.scrollToIndex({ index, animated: true });
    if (left.length === 0) say({ text: t("supplications.finished", { set: setName }) });
  }

  function onTapped(item: Supplication, finished: boolean): void {
    clearTimeout(pause.current);
    if (finished) pause.current = setTimeout(() => moveOn(item), PAUSE_MS);
  }

  async function start(item?: Supplication): Promise<void> {
    const tracks = items.map(({ id, title, audioFile }) => ({
      id,
      audioFile,
      title: title[language],
      subtitle: setName,
    }));
    if (!(await services.player.start(tracks, item ? items.indexOf(item) : 0)))
      say({ text: t("player.failed"), problem: true });
  }

  return (
    <ListScreen
      title={t("tabs.supplications")}
      subtitle={t("supplications.subtitle")}
      actions={
        <IconButton
          look="solid"
          icon="headset-outline"
          label={t("player.playAll")}
          onPress={start}
        />
      }
      footer={<SetProgress label={setName} items={items} />}
      items={items}
      keyOf={({ id }) => id}
      render={(item) => (
        <SupplicationItem supplication={item} onTapped={onTapped} onStart={start} />
      )}
      listRef={list}
    >
      <Segmented
        label={t("supplications.period")}
        options={PERIODS}
        nameOf={(name) => t(`supplications.periods.${name}`)}
        value={period}
        onChoose={setPeriod}
      />
      {items.length < all.length && (
        <Text variant="note" color="inkSoft">
          {t("supplications.hidden", { count: all.length - items.length })}
        </Text>
      )}
    </ListScreen>
  );
}
