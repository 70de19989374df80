import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

import type { Clock } from "../clock";

export function createExpoClock(): Clock {
  const listeners = new Set<() => void>();
  let zone = readZone();

  AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    zone = readZone();
    for (const listener of [...listeners]) listener();
  });

  return {
    now: () => Date.now(),
    zone: () => zone,
    onOpening(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function readZone(): string {
  // The type allows null for browsers. Both phones always name a zone.
  return getCalendars()[0].timeZone ?? "UTC";
}
