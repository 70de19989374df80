import type { Services } from "@/lib/device/services";

import { createLedgerStore, type LedgerStore } from "./ledger-store";
import { createReminderSync, type ReminderSync } from "./reminder-sync";

const MINUTE = 60_000;

/** The app without its screens. */
export type Runtime = {
  services: Services;
  store: LedgerStore;
  reminders: ReminderSync;
  /** Opens the store and follows the clock, until the returned function is called. */
  start(): () => void;
  deleteEverything(): Promise<void>;
};

export function createRuntime(services: Services): Runtime {
  const { clock, files, player } = services;
  const store = createLedgerStore(services);
  const reminders = createReminderSync(store, services);

  function start(): () => void {
    const stopFollowing = reminders.follow();
    const stopListening = clock.onOpening(() => {
      void store.followClock().then(reminders.run);
      void store.save();
    });

    // Midnight falls on a whole minute in every zone, and this also notices a clock that is set.
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      void store.followClock();
      timer = setTimeout(tick, MINUTE - (clock.now() % MINUTE));
    }
    void store.open();
    tick();
    // Copies that cannot be removed now are tried again at the next launch.
    files.clearCopies().catch(() => undefined);

    return () => {
      stopFollowing();
      stopListening();
      clearTimeout(timer);
    };
  }

  async function deleteEverything(): Promise<void> {
    player.stop();
    await store.wipe();
    await Promise.all([reminders.cancelAll(), files.clearCopies()]);
  }

  return { services, store, reminders, start, deleteEverything };
}
