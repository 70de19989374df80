import { useEffect, useEffectEvent } from "react";

import { useOverlays } from "@/components/overlays/overlay-store";

/** Makes it known that a form holds something unsaved, so that a notification's tap asks first. */
export function useUnsaved(dirty: boolean, onDiscard?: () => void): void {
  const { unsaved } = useOverlays();
  const discard = useEffectEvent(() => onDiscard?.());
  useEffect(() => {
    if (!dirty) return;
    const form = { discard: () => discard() };
    unsaved.add(form);
    return () => void unsaved.delete(form);
  }, [unsaved, dirty]);
}
