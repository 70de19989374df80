import ICAL from "ical.js";

import { addDays, DAY_MS, joinParts, type Day } from "../calendar/days";
import { dateIn, type Reckoning } from "../calendar/hijri";
import type { Time } from "../calendar/zone";
import type { ZakatDue } from "../records";
import { comingDueDays, intendedDate } from "./dues";

const YEARS_AHEAD = 10;

type CalendarFileOptions = {
  today: Day;
  timestamp: string;
  reckoning: Reckoning;
  /** When the alarms ring. */
  time: Time;
  summary: string;
};

function component(
  name: string,
  properties: Record<string, string | ICAL.Time | ICAL.Duration>,
  children: ICAL.Component[] = [],
): ICAL.Component {
  const result = new ICAL.Component(name);
  for (const [key, value] of Object.entries(properties)) result.addPropertyWithValue(key, value);
  for (const child of children) result.addSubcomponent(child);
  return result;
}

/**
 * Named after the date that was asked for, which outlasts the record's id and the offset. A file
 * imported after paying or changing the offset then updates its events and doubles none.
 */
function eventId(due: ZakatDue, day: Day, reckoning: Reckoning): string {
  const asked = intendedDate(due);
  const { year } = dateIn(due.calendar, day, reckoning) ?? asked;
  return `wafa-zakat-${due.calendar}-${joinParts({ ...asked, year })}`;
}

/** An iCalendar file of the coming due days. Calendars sync online, so it leaves out the note. */
export function zakatCalendarFile(
  due: ZakatDue,
  { today, timestamp, reckoning, time, summary }: CalendarFileOptions,
): string {
  // Alarms count from the midnight that starts the due day, wherever the phone then is.
  const onTheDay = Date.parse(`1970-01-01T${time}:00Z`);
  const alarmDelays = [...new Set([onTheDay - due.leadDays * DAY_MS, onTheDay])];

  const events = comingDueDays(due, today, YEARS_AHEAD, reckoning).map((day) =>
    component(
      "vevent",
      {
        uid: eventId(due, day, reckoning),
        dtstamp: ICAL.Time.fromJSDate(new Date(timestamp), true),
        dtstart: ICAL.Time.fromDateString(day),
        dtend: ICAL.Time.fromDateString(addDays(day, 1)),
        summary,
        transp: "TRANSPARENT",
      },
      alarmDelays.map((delay) =>
        component("valarm", {
          action: "DISPLAY",
          description: summary,
          trigger: ICAL.Duration.fromSeconds(delay / 1000),
        }),
      ),
    ),
  );
  const calendar = component("vcalendar", { version: "2.0", prodid: "-//Wafa//Zakat//EN" }, events);
  return ICAL.stringify(calendar.toJSON());
}
