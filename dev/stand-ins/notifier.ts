import type { Clock } from "@/lib/device/clock";
import { breathe } from "@/lib/queue";
import { createFakeNotifier, type FakeNotifier } from "@test/fakes/notifier";

const KEY = "preview/notifications";

/** Like a phone's, its list outlives the app, and its calls take a moment. */
export function createBrowserNotifier(clock: Clock): FakeNotifier {
  const notifier = createFakeNotifier(clock, {
    permission: "undetermined",
    ...JSON.parse(localStorage.getItem(KEY) ?? "{}"),
  });
  notifier.beforeCall = breathe;
  notifier.state.subscribe((state) => localStorage.setItem(KEY, JSON.stringify(state)));
  setInterval(notifier.deliverDue, 1000);
  return notifier;
}
