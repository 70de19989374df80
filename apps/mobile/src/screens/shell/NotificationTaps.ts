import { router, type Href } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useOverlays } from "@/components/overlays/overlay-store";
import { useDiscardQuestion } from "@/components/overlays/useDiscardQuestion";
import type { NotificationResponse } from "@/lib/device/notifier";
import { useServices } from "@/lib/device/useServices";
import { useRuntime } from "@/lib/store/hooks";
import { useAnswerRamadan } from "@/screens/ramadan/useAnswerRamadan";

/** Acts on taps on notifications. It is mounted only once the stored data has loaded. */
export function NotificationTaps(): null {
  const { notifier } = useServices();
  const { store } = useRuntime();
  const { closeAll, unsaved } = useOverlays();
  const mayDiscard = useDiscardQuestion();
  const answer = useAnswerRamadan();

  const respond = useEffectEvent(async ({ action, details }: NotificationResponse) => {
    if (action !== "open") return void answer(details.date, action === "yes" ? "fasted" : "missed");
    // The tap can arrive before the app has noticed that a new day has begun.
    await store.followClock();
    if (unsaved.size > 0 && !(await mayDiscard())) return;
    for (const form of unsaved) form.discard();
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
