import type { Services } from "@/lib/device/services";

import { createFakeClock, type FakeClock } from "./clock";
import { createFakeFiles, type FakeFiles } from "./files";
import { createFakeNotifier, type FakeNotifier } from "./notifier";
import { createFakePlayer, type FakePlayer } from "./player";
import { createFakeStorage, type FakeStorage } from "./storage";

export type FakeServices = Services & {
  clock: FakeClock;
  files: FakeFiles;
  notifier: FakeNotifier;
  player: FakePlayer;
  storage: FakeStorage;
};

/** Shared by all services in a test, so that a restarted app repeats no id. */
let lastId = 0;

/** An English phone in Riyadh, by default at noon on 7 January 2027. */
export function createFakeServices(now: number | string = "2027-01-07T09:00:00Z"): FakeServices {
  const clock = createFakeClock(now);
  return {
    clock,
    files: createFakeFiles(),
    notifier: createFakeNotifier(clock),
    player: createFakePlayer(),
    storage: createFakeStorage(),
    system: {
      firstLanguage: () => "en",
      newId: () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, "0")}`,
      openSettings: async () => undefined,
      pausesUnusedApps: false,
      applyTheme: () => undefined,
      applyDirection: () => undefined,
      vibrate: () => undefined,
      keepAwake: () => () => undefined,
    },
    timePicker: { hasOwnDialog: false, View: () => null },
  };
}
