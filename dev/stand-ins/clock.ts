import { createFakeClock, type FakeClock } from "@test/fakes/clock";

const SHIFT_KEY = "preview/clock-shift";
const ZONE_KEY = "preview/zone";

export const BROWSER_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A running clock that stays where it was moved to when the page is reloaded. */
export function createBrowserClock(): FakeClock {
  const start = Date.now() + Number(localStorage.getItem(SHIFT_KEY));
  const clock = createFakeClock(start, localStorage.getItem(ZONE_KEY) ?? BROWSER_ZONE, () =>
    Date.now(),
  );
  document.addEventListener("visibilitychange", () => document.hidden || clock.open());
  return {
    ...clock,
    set(instant, zone) {
      clock.set(instant, zone);
      localStorage.setItem(SHIFT_KEY, String(clock.now() - Date.now()));
      if (zone) localStorage.setItem(ZONE_KEY, zone);
    },
  };
}
