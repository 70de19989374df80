import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import type { Notifier, Permission, ScheduledNotification } from "@/lib/device/notifier";
import type { Services } from "@/lib/device/services";
import { notificationFor, notifierLabels, testNotification } from "@/lib/i18n/notification-text";
import { createWording, type Wording } from "@/lib/i18n/wording";
import { coalesced, createQueue } from "@/lib/queue";
import { reckoningOf } from "@/lib/rules/calendar/hijri";
import { pendingFasts } from "@/lib/rules/fasts/overview";
import type { Language } from "@/lib/rules/records";
import { recordScheduled } from "@/lib/rules/reminders/choices";
import type { Occasion } from "@/lib/rules/reminders/occasions";
import { BUDGET, comingOccasions, planInputs, planReminders } from "@/lib/rules/reminders/plan";

import type { LedgerState, LedgerStore } from "./ledger-store";

const TEST_DELAY_MS = 5000;

export type ReminderStatus = {
  /** Null until the system has been asked. */
  permission: Permission | null;
  punctual: boolean;
  /** The last run left the system's list short of the plan. The next opening tries again. */
  failed: boolean;
  coming: readonly Occasion[];
};

export type ReminderSync = {
  status: StoreApi<ReminderStatus>;
  /** Brings the system's list in line with the plan. It never rejects. */
  run(): Promise<void>;
  /** Runs whenever the ledger changes in a way that matters, until the result is called. */
  follow(): () => void;
  askPermission(): Promise<void>;
  sendTest(): Promise<void>;
  cancelAll(): Promise<void>;
};

/**
 * A daily one is also compared by its next time. Android holds that as an alarm at a fixed instant,
 * which follows neither a new zone nor a clock that is set back.
 */
function fingerprint({ id, fireAt, title, body, details }: ScheduledNotification): string {
  const { channel, destination, asks, dailyAt } = details;
  return JSON.stringify([id, fireAt, dailyAt, title, body, channel, destination, asks]);
}

/** Sends only the differences, cancellations first. Returns the ids that the system then holds. */
async function reconcile(
  notifier: Notifier,
  listed: readonly ScheduledNotification[],
  wanted: readonly ScheduledNotification[],
  permitted: boolean,
): Promise<{ held: string[]; failed: boolean }> {
  const unchanged = new Set(listed.map(fingerprint));
  const isNew = (item: ScheduledNotification): boolean => !unchanged.has(fingerprint(item));
  // Without permission nothing can be replaced, and an outdated text must not wait for it to return.
  const kept = permitted ? wanted : wanted.filter((item) => !isNew(item));
  const held = new Set(listed.map(({ id }) => id));
  let failed = false;

  for (const { id } of listed.filter((item) => !kept.some(({ id }) => id === item.id))) {
    await notifier.cancel(id).then(
      () => held.delete(id),
      () => (failed = true),
    );
  }
  for (const { id, fireAt, title, body, details } of kept.filter(isNew)) {
    const hasRoom = held.has(id) || held.size < BUDGET;
    if (hasRoom && (await notifier.schedule(id, fireAt, title, body, details).catch(() => false)))
      held.add(id);
    else failed = true;
  }
  return { held: [...held], failed };
}

export function createReminderSync(
  store: LedgerStore,
  { clock, notifier }: Pick<Services, "clock" | "notifier">,
): ReminderSync {
  const inTurn = createQueue();
  const status = createStore<ReminderStatus>(() => ({
    permission: null,
    punctual: true,
    failed: false,
    coming: [],
  }));
  let preparedIn: Language | null = null;
  let testAt = 0;

  function currentWording(): Wording {
    const { ledger } = store.getState();
    return createWording(ledger.settings, reckoningOf(ledger));
  }

  async function prepare(): Promise<void> {
    const { language } = store.getState().ledger.settings;
    if (preparedIn === language) return;
    await notifier.prepare(notifierLabels(currentWording()));
    preparedIn = language;
  }

  async function synchronise(): Promise<void> {
    // Records that could not be read are no reason to drop the reminders made from them.
    if (store.getState().phase !== "ready") return;
    await prepare();
    const [permission, punctual, listed] = await Promise.all([
      notifier.getPermission(),
      notifier.isPunctual(),
      notifier.listScheduled(),
      store.followClock(),
    ]);

    const { ledger, today } = store.getState();
    const now = clock.now();
    const wording = currentWording();
    const tests =
      testAt > now && testAt <= now + TEST_DELAY_MS
        ? [testNotification(testAt, today, wording)]
        : [];
    const plan = planReminders(ledger, now, clock.zone(), BUDGET - tests.length);
    status.setState({ permission, punctual, coming: comingOccasions(ledger, now, clock.zone()) });

    const context = {
      wording,
      pendingFasts: pendingFasts(ledger.fastDebts),
      discreet: ledger.settings.discreetNotifications,
    };
    const wanted = [...tests, ...plan.map((reminder) => notificationFor(reminder, context))];
    const { held, failed } = await reconcile(notifier, listed, wanted, permission === "granted");
    status.setState({ failed });
    await store.act(recordScheduled(held));
  }

  const noteFailure = (): void => status.setState({ failed: true });
  const run = coalesced(inTurn, () => synchronise().catch(noteFailure));

  return {
    status,
    run,
    follow() {
      let last: unknown[] = [];
      return store.subscribe(({ phase, ledger, today }: LedgerState) => {
        const { language, digits, discreetNotifications } = ledger.settings;
        const inputs =
          phase === "ready"
            ? [today, language, digits, discreetNotifications, ...planInputs(ledger, today)]
            : [];
        if (!shallow(inputs, last)) void run();
        last = inputs;
      });
    },
    async askPermission() {
      await prepare()
        .then(() => notifier.requestPermission())
        .catch(noteFailure);
      void run();
    },
    sendTest() {
      testAt = clock.now() + TEST_DELAY_MS;
      return run();
    },
    cancelAll() {
      testAt = 0;
      return inTurn(() => notifier.cancelAll());
    },
  };
}
