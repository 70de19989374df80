import { useSyncExternalStore, type ReactElement } from "react";

import { instantOf, wallClock } from "@/lib/rules/calendar/zone";

import type { Preview } from "../preview";
import { BROWSER_ZONE } from "../stand-ins/clock";

const HOUR = 3_600_000;
const STEPS = { "+1 hour": HOUR, "+1 day": 24 * HOUR, "+30 days": 720 * HOUR };
const ZONES = [...new Set([BROWSER_ZONE, ...Intl.supportedValuesOf("timeZone")])];

export function ClockControls({
  preview: { clock, moveClock },
}: {
  preview: Preview;
}): ReactElement {
  function onTick(listener: () => void): () => void {
    const timer = setInterval(listener, 1000);
    const stop = clock.onOpening(listener);
    return () => {
      clearInterval(timer);
      stop();
    };
  }
  const zone = useSyncExternalStore(onTick, clock.zone);
  const shown = useSyncExternalStore(onTick, () =>
    Object.values(wallClock(clock.now(), clock.zone())).join(" "),
  );

  function jump(form: FormData): void {
    const [day, time] = String(form.get("when")).split("T");
    if (day && time) moveClock(instantOf(day, time, zone));
  }

  return (
    <>
      <h2>Clock: {shown}</h2>
      <div className="line">
        {Object.entries(STEPS).map(([name, step]) => (
          <button key={name} onClick={() => moveClock(clock.now() + step)}>
            {name}
          </button>
        ))}
        <button onClick={() => moveClock(Date.now(), BROWSER_ZONE)}>Real time</button>
      </div>
      <form className="line" action={jump}>
        <input
          type="datetime-local"
          name="when"
          aria-label="Date and time"
          min="1990-01-01T00:00"
          max="2090-01-01T00:00"
          required
        />
        <button>Move the clock</button>
      </form>
      <select
        aria-label="Time zone"
        value={zone}
        onChange={({ target }) => moveClock(clock.now(), target.value)}
      >
        {ZONES.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </>
  );
}
