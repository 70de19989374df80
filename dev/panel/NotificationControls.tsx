import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";

import type { ScheduledNotification } from "@/lib/device/notifier";
import { wallClock } from "@/lib/rules/calendar/zone";

import type { Preview } from "../preview";

const DELIVERED_SHOWN = 5;

export function NotificationControls({ preview }: { preview: Preview }): ReactElement {
  const { clock, notifier, moveClock, setAccess } = preview;
  const { scheduled, delivered, permission, punctual } = useStore(notifier.state);

  function card(
    { id, fireAt, title, body, details }: ScheduledNotification,
    buttons: ReactNode,
  ): ReactElement {
    const { day, time } = wallClock(fireAt, clock.zone());
    return (
      <li key={`${id} ${fireAt}`}>
        <div>
          <small>
            {day} {time} {details.dailyAt && "and daily"}
          </small>
          <strong dir="auto">{title}</strong>
          <span dir="auto">{body}</span>
        </div>
        {buttons}
      </li>
    );
  }

  return (
    <>
      <h2>Permission: {permission}</h2>
      <div className="line">
        <button onClick={() => setAccess({ permission: "granted" })}>Grant permission</button>
        <button onClick={() => setAccess({ permission: "denied" })}>Deny permission</button>
        <label>
          <input
            type="checkbox"
            checked={punctual}
            onChange={() => setAccess({ punctual: !punctual })}
          />{" "}
          Exact alarms
        </label>
      </div>
      <h2>Delivered ({delivered.length})</h2>
      <ul aria-label="Delivered">
        {delivered
          .slice(-DELIVERED_SHOWN)
          .reverse()
          .map((item) =>
            card(
              item,
              <>
                {item.details.asks && (
                  <button onClick={() => notifier.tap(item, "yes")}>Yes</button>
                )}
                {item.details.asks && <button onClick={() => notifier.tap(item, "no")}>No</button>}
                <button onClick={() => notifier.tap(item)}>Tap</button>
              </>,
            ),
          )}
      </ul>
      <h2>Scheduled ({scheduled.length})</h2>
      <p>Delivering one moves the clock to its time.</p>
      <ul aria-label="Scheduled">
        {scheduled
          .toSorted((a, b) => a.fireAt - b.fireAt)
          .map((item) =>
            card(item, <button onClick={() => moveClock(item.fireAt)}>Deliver</button>),
          )}
      </ul>
    </>
  );
}
