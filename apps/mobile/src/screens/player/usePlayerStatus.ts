import { useSyncExternalStore } from "react";

import type { PlayerStatus } from "@/lib/device/player";
import { useServices } from "@/lib/device/useServices";

/** The position changes twice a second, so select only what is drawn. */
export function usePlayerStatus<Value>(select: (status: PlayerStatus) => Value): Value {
  const { player } = useServices();
  return useSyncExternalStore(player.subscribe, () => select(player.getStatus()));
}
