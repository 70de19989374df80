import type { Clock } from "@/lib/device/clock";

export type FakeClock = Clock & {
  /** Moves the clock without telling the app, as happens while it is in the background. */
  set(instant: number | string, zone?: string): void;
  /** Brings the app to the foreground. */
  open(): void;
};

/** A clock that stands still, unless `elapsed` says how much time has really passed. */
export function createFakeClock(
  start: number | string,
  startZone = "Asia/Riyadh",
  elapsed: () => number = () => 0,
): FakeClock {
  const listeners = new Set<() => void>();
  let base = new Date(start).getTime() - elapsed();
  let zone = startZone;
  return {
    now: () => base + elapsed(),
    zone: () => zone,
    onOpening(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set(instant, newZone = zone) {
      base = new Date(instant).getTime() - elapsed();
      zone = newZone;
    },
    open: () => listeners.forEach((listener) => listener()),
  };
}
