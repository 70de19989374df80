import { router, type Href } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useOverlays } from "@/components/overlays/overlay-store";
import type { NotificationResponse } from "@/lib/device/notifier";
import { useServices } from "@/lib/device/useServices";
import { useAnswerRamadan } from "@/screens/ramadan/useAnswerRamadan";

/** Acts on taps on notifications. It is mounted only once the stored data has loaded. */
export function NotificationTaps(): null {
  const { notifier } = useServices();
  const { closeAll } = useOverlays();
  const answer = useAnswerRamadan();

  const respond = useEffectEvent(({ action, details }: NotificationResponse) => {
    if (action !== "open") return void answer(details.date, action === "yes" ? "fasted" : "missed");
    closeAll();
    if (router.canDismiss()) router.dismissAll();
    router.navigate(details.destination as Href);
  });

  useEffect(() => {
    // An answer that is reported again must not overrule what the user has said since.
    const answered = new Set<string>();
    return notifier.onResponse((response) => {
      const key = `${response.id}/${response.action}`;
      if (answered.has(key)) return;
      if (response.action !== "open") answered.add(key);
      respond(response);
    });
  }, [notifier]);

  return null;
}
