import ICAL from "ical.js";

import { ledgerAfter, momentOn, TODAY, UMM_AL_QURA, zakatDraft } from "@test/support/rules";

import { zakatCalendarFile } from "./calendar-file";
import { markZakatPaid, saveZakat } from "./dues";

const OPTIONS = { ...momentOn(TODAY), reckoning: UMM_AL_QURA, time: "09:00", summary: "Zakat" };

const dueOf = (fields = {}, ...rules) =>
  ledgerAfter(TODAY, saveZakat(zakatDraft(fields)), ...rules).zakatDues.at(-1);

const eventsOf = (due, options = {}) =>
  ICAL.Component.fromString(zakatCalendarFile(due, { ...OPTIONS, ...options }))
    .getAllSubcomponents("vevent")
    .map((event) => new ICAL.Event(event));

const daysOf = (events) => events.map(({ startDate }) => String(startDate));
const idsOf = (events) => events.map(({ uid }) => uid);

const alarmsOf = ({ component, startDate }) =>
  component.getAllSubcomponents("valarm").map((alarm) => {
    const time = ICAL.Time.fromDateTimeString(`${startDate}T00:00:00`);
    time.addDuration(alarm.getFirstPropertyValue("trigger"));
    return String(time);
  });

afterEach(() => jest.restoreAllMocks());

test("a date that does not repeat is one all-day event in no time zone, without its note", () => {
  const due = dueOf({ repeatYearly: false, leadDays: 0, note: "85 g of gold" });
  expect(zakatCalendarFile(due, OPTIONS).split("\r\n")).toEqual([
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Wafa//Zakat//EN",
    "BEGIN:VEVENT",
    "UID:wafa-zakat-hijri-1449-07-10",
    "DTSTAMP:20270107T090000Z",
    "DTSTART;VALUE=DATE:20271208",
    "DTEND;VALUE=DATE:20271209",
    "SUMMARY:Zakat",
    "TRANSP:TRANSPARENT",
    "BEGIN:VALARM",
    "ACTION:DISPLAY",
    "DESCRIPTION:Zakat",
    "TRIGGER:PT9H",
    "END:VALARM",
    "END:VEVENT",
    "END:VCALENDAR",
    "",
  ]);
});

test("a repeating date gives the next ten, also when it is overdue", () => {
  const days = daysOf(eventsOf(dueOf()));
  const later = daysOf(eventsOf(dueOf(), { today: "2027-12-09" }));
  expect(days.slice(0, 2)).toEqual(["2027-12-08", "2028-11-27"]);
  expect(later.slice(0, 9)).toEqual(days.slice(1));
  expect([days.length, later.length]).toEqual([10, 10]);
});

test.each([
  ["09:00", 3, ["2027-12-05T09:00:00", "2027-12-08T09:00:00"]],
  ["23:45", 30, ["2027-11-08T23:45:00", "2027-12-08T23:45:00"]],
  ["00:00", 7, ["2027-12-01T00:00:00", "2027-12-08T00:00:00"]],
  ["09:00", 8, ["2027-11-30T09:00:00", "2027-12-08T09:00:00"]],
])("alarms ring at %s, %d days before and on the day", (time, leadDays, expected) => {
  expect(alarmsOf(eventsOf(dueOf({ leadDays }), { time })[0])).toEqual(expected);
});

test("no alarm mixes weeks with hours, which the format forbids", () => {
  for (let leadDays = 0; leadDays <= 30; leadDays++) {
    expect(zakatCalendarFile(dueOf({ leadDays }), OPTIONS)).not.toMatch(/TRIGGER:.*W\w/);
  }
});

test("an event keeps its id when the offset changes and when an earlier year is paid", () => {
  const ids = idsOf(eventsOf(dueOf()));
  const shifted = eventsOf(dueOf(), { reckoning: { offset: -1, sightings: [] } });
  expect(new Set(ids).size).toBe(10);
  expect([daysOf(shifted)[0], idsOf(shifted)]).toEqual(["2027-12-09", ids]);
  expect(idsOf(eventsOf(dueOf({}, markZakatPaid("zakat")))).slice(0, 9)).toEqual(ids.slice(1));
});

test("the summary stays text", () => {
  const summary = `${"موعد الزكاة، ".repeat(9)}a;b,c\\\nEND:VEVENT`;
  expect(eventsOf(dueOf(), { summary })[0].summary).toBe(summary);
});

test("needs neither the device's zone nor the globals that Hermes lacks", () => {
  const due = dueOf();
  const expected = zakatCalendarFile(due, OPTIONS);
  for (const getter of ["getFullYear", "getMonth", "getDate", "getHours"]) {
    jest.spyOn(Date.prototype, getter).mockReturnValue(1);
  }
  const { crypto, Buffer } = globalThis;
  Object.assign(globalThis, { crypto: undefined, Buffer: undefined });
  try {
    expect(globalThis.crypto).toBeUndefined();
    expect(zakatCalendarFile(due, OPTIONS)).toBe(expected);
  } finally {
    Object.assign(globalThis, { crypto, Buffer });
  }
});
