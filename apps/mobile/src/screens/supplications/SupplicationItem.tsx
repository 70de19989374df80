import type { ReactElement } from "react";

import { useOverlays } from "@/components/overlays/overlay-store";
import { SupplicationCard } from "@/components/supplications/SupplicationCard";
import type { Supplication } from "@/lib/content/types";
import { useWording } from "@/lib/i18n/useWording";
import { countRecitation, recitedCount } from "@/lib/rules/tallies";
import { useLedger, useRuntime } from "@/lib/store/hooks";
import { usePlayerStatus } from "@/screens/player/usePlayerStatus";

type SupplicationItemProps = {
  supplication: Supplication;
  onTapped(supplication: Supplication, finished: boolean): void;
  onStart(supplication: Supplication): void;
};

/** Each card follows its own count, so that a tap draws nothing else. */
export function SupplicationItem({
  supplication,
  onTapped,
  onStart,
}: SupplicationItemProps): ReactElement {
  const { t } = useWording();
  const { announce } = useOverlays();
  const { store, services } = useRuntime();
  const { player, system } = services;
  const { id, target } = supplication;
  const count = useLedger(({ dhikrProgress }, today) => recitedCount(dhikrProgress, id, today));
  const playing = usePlayerStatus((status) => status.trackId === id && status.playing);

  function storedCount(): number {
    const { ledger, today } = store.getState();
    return recitedCount(ledger.dhikrProgress, id, today);
  }

  async function countOne(step: 1 | -1): Promise<void> {
    const before = storedCount();
    await store.act(countRecitation(supplication, step));
    const done = storedCount();
    onTapped(supplication, done === target);
    if (done === before) return;
    system.vibrate(done === target ? "success" : "tick");
    announce(t("supplications.counted", { done, total: target }));
  }

  function play(): void {
    const status = player.getStatus();
    if (status.trackId !== id) onStart(supplication);
    else if (status.playing) player.pause();
    else player.play();
  }

  return (
    <SupplicationCard
      supplication={supplication}
      count={count}
      playing={playing}
      onCount={countOne}
      onPlay={play}
    />
  );
}
