import { createStore, type StoreApi } from "zustand/vanilla";

import type { Clock } from "@/lib/device/clock";
import type {
  NotificationResponse,
  Notifier,
  Permission,
  ScheduledNotification,
} from "@/lib/device/notifier";
import { addDays } from "@/lib/rules/calendar/days";
import { instantOf, wallClock } from "@/lib/rules/calendar/zone";

const IOS_LIMIT = 64;

export type NotifierState = {
  /** In the order in which they were added. */
  scheduled: ScheduledNotification[];
  delivered: ScheduledNotification[];
  permission: Permission;
  punctual: boolean;
};

export type FakeNotifier = Notifier & {
  state: StoreApi<NotifierState>;
  /** The name of every method called, in order. */
  calls: (keyof Notifier)[];
  /** Awaited before each call takes effect, so it can slow the call down or make it fail. */
  beforeCall(method: keyof Notifier): Promise<void> | void;
  /** Delivers what is due by the clock, and returns it, soonest first. */
  deliverDue(): ScheduledNotification[];
  tap(notification: ScheduledNotification, action?: NotificationResponse["action"]): void;
};

export function createFakeNotifier(
  clock: Clock,
  initial: Partial<NotifierState> = {},
): FakeNotifier {
  const state = createStore<NotifierState>(() => ({
    scheduled: [],
    delivered: [],
    permission: "granted",
    punctual: true,
    ...initial,
  }));
  const { getState, setState } = state;
  let listener: ((response: NotificationResponse) => void) | null = null;
  let launching: NotificationResponse | null = null;

  async function call<Result>(method: keyof Notifier, effect: () => Result): Promise<Result> {
    fake.calls.push(method);
    await fake.beforeCall(method);
    return effect();
  }

  const without = (id: string): ScheduledNotification[] =>
    getState().scheduled.filter((item) => item.id !== id);

  function nextRepeat(item: ScheduledNotification): ScheduledNotification[] {
    const { dailyAt } = item.details;
    const day = addDays(wallClock(item.fireAt, clock.zone()).day, 1);
    return dailyAt ? [{ ...item, fireAt: instantOf(day, dailyAt, clock.zone()) }] : [];
  }

  const fake: FakeNotifier = {
    state,
    calls: [],
    beforeCall: () => undefined,
    prepare: () => call("prepare", () => undefined),
    schedule: (id, fireAt, title, body, details) =>
      call("schedule", () => {
        if (getState().permission !== "granted" || fireAt <= clock.now()) return false;
        setState({
          scheduled: [...without(id), { id, fireAt, title, body, details }].slice(-IOS_LIMIT),
        });
        return true;
      }),
    cancel: (id) => call("cancel", () => setState({ scheduled: without(id) })),
    cancelAll: () => call("cancelAll", () => setState({ scheduled: [], delivered: [] })),
    listScheduled: () => call("listScheduled", () => getState().scheduled),
    getPermission: () => call("getPermission", () => getState().permission),
    requestPermission: () =>
      call("requestPermission", () => {
        if (getState().permission === "undetermined") setState({ permission: "granted" });
        return getState().permission;
      }),
    isPunctual: () => call("isPunctual", () => getState().punctual),
    requestPunctuality: () => call("requestPunctuality", () => setState({ punctual: true })),
    onResponse(next) {
      listener = next;
      if (launching) next(launching);
      launching = null;
      return () => void (listener = null);
    },
    deliverDue() {
      const { scheduled, delivered, permission } = getState();
      const due = scheduled.filter(({ fireAt }) => fireAt <= clock.now());
      if (due.length === 0) return [];
      const shown = permission === "granted" ? due : [];
      setState({
        scheduled: scheduled.flatMap((item) => (due.includes(item) ? nextRepeat(item) : item)),
        delivered: [...delivered, ...shown],
      });
      return [...shown, ...fake.deliverDue()].sort((a, b) => a.fireAt - b.fireAt);
    },
    tap(notification, action = "open") {
      setState({ delivered: getState().delivered.filter((item) => item !== notification) });
      const response = { id: notification.id, action, details: notification.details };
      if (listener) listener(response);
      else launching = response;
    },
  };
  return fake;
}
