import { createExpoPlayer } from "@/lib/device/expo/player";
import type { Services } from "@/lib/device/services";
import type { FakeClock } from "@test/fakes/clock";
import type { FakeNotifier } from "@test/fakes/notifier";

import { createBrowserClock } from "./clock";
import { browserFiles } from "./files";
import { createBrowserNotifier } from "./notifier";
import { createBrowserStorage } from "./storage";
import { createBrowserSystem } from "./system";
import { browserTimePicker } from "./time-picker";
import { findStandInRecording } from "./voice";

export type StandIns = Services & { clock: FakeClock; notifier: FakeNotifier };

/** What a browser lacks. The player is the real one, with a stand-in voice. */
export function createStandIns(): StandIns {
  const clock = createBrowserClock();
  const notifier = createBrowserNotifier(clock);
  return {
    clock,
    notifier,
    files: browserFiles,
    player: createExpoPlayer(findStandInRecording),
    storage: createBrowserStorage(),
    system: createBrowserSystem(clock, notifier),
    timePicker: browserTimePicker,
  };
}
