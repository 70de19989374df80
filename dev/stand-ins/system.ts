import type { System } from "@/lib/device/system";
import type { FakeClock } from "@test/fakes/clock";
import type { FakeNotifier } from "@test/fakes/notifier";

/** Acts as a recent Android, which has the most to show on the Reminders screen. */
export function createBrowserSystem(clock: FakeClock, notifier: FakeNotifier): System {
  const page = document.documentElement;
  return {
    firstLanguage: () => navigator.language.slice(0, 2),
    newId: () => crypto.randomUUID(),
    async openSettings() {
      const allowed = window.confirm(
        "On a phone, this opens the system settings. Allow notifications?",
      );
      if (allowed) notifier.state.setState({ permission: "granted" });
      clock.open();
    },
    pausesUnusedApps: true,
    applyTheme: (theme) =>
      page.style.setProperty("color-scheme", theme === "system" ? "light dark" : theme),
    applyDirection: (rightToLeft) => page.setAttribute("lang", rightToLeft ? "ar" : "en"),
    vibrate: (strength) => void navigator.vibrate?.(strength === "tick" ? 10 : [30, 60, 30]),
    keepAwake() {
      const lock = navigator.wakeLock.request().catch(() => null);
      return () => void lock.then((held) => held?.release());
    },
  };
}
