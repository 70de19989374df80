import type { Runtime } from "@/lib/store/runtime";
import type { NotifierState } from "@test/fakes/notifier";
import { seededHistory } from "@test/support/seeded-history";

import type { StandIns } from "./stand-ins";

/** What can be done to the pretend phone from outside the app. */
export type Preview = Pick<StandIns, "clock" | "notifier" | "player" | "storage"> & {
  runtime: Runtime;
  /** Lets time pass with the app in the background, and then opens it. */
  moveClock(instant: number | string, zone?: string): void;
  /** Changes the system's settings for Wafa, and returns to the app. */
  setAccess(access: Partial<Pick<NotifierState, "permission" | "punctual">>): void;
  loadSample(days: number): Promise<void>;
};

declare global {
  interface Window {
    preview: Preview;
  }
}

export function createPreview(
  runtime: Runtime,
  { clock, notifier, player, storage }: StandIns,
): Preview {
  return {
    runtime,
    clock,
    notifier,
    player,
    storage,
    moveClock(instant, zone) {
      clock.set(instant, zone);
      notifier.deliverDue();
      clock.open();
    },
    setAccess(access) {
      notifier.state.setState(access);
      clock.open();
    },
    loadSample(days) {
      const { ledger, today } = runtime.store.getState();
      return runtime.store.replace(
        seededHistory({ days, today, language: ledger.settings.language, seed: 1 }),
      );
    },
  };
}
