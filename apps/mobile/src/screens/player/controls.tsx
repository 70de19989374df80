import type { ReactElement } from "react";

import { IconButton } from "@/components/kit/Button";
import { findSupplication } from "@/lib/content/supplications";
import type { Supplication } from "@/lib/content/types";
import { useServices } from "@/lib/device/useServices";
import { useWording } from "@/lib/i18n/useWording";

import { usePlayerStatus } from "./usePlayerStatus";

export function useNowPlaying(): Supplication | undefined {
  return usePlayerStatus(({ trackId }) => (trackId ? findSupplication(trackId) : undefined));
}

export function PlayPauseButton(): ReactElement {
  const { t } = useWording();
  const { player } = useServices();
  const action = usePlayerStatus(({ playing }) => (playing ? "pause" : "play"));
  return (
    <IconButton look="solid" icon={action} label={t(`player.${action}`)} onPress={player[action]} />
  );
}
