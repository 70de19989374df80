import * as fc from "fast-check";

import { arbitraryLife, playLife } from "@test/support/random-actions";
import { ledgerAfter, periodOf, TODAY, zakatDraft } from "@test/support/rules";

import { changeReminder } from "./choices";
import { planInputs, planReminders } from "./plan";
import { daysBetween, daysThrough } from "../calendar/days";
import { savePeriod } from "../excused/periods";
import { addFasts } from "../fasts/debts";
import { answerRamadan, setSighting } from "../fasts/ramadan";
import { keyed } from "../lists";
import { addMissedPrayers } from "../prayers/counts";
import { logDay } from "../prayers/daily-log";
import { DAILY_PRAYERS, LIST_NAMES, REMINDER_TYPES } from "../records";
import { together } from "../rule";
import { changeSettings } from "../settings";
import { markZakatPaid, saveZakat } from "../zakat/dues";

const RAMADAN = daysThrough("2027-02-08", "2027-03-08");
const owe = together(addFasts(2, 1447, null), addMissedPrayers({ fajr: 5 }));
const zakat = saveZakat(zakatDraft());
const turnOn = (type) => changeReminder(type, { enabled: true });
const everything = together(owe, zakat, ...REMINDER_TYPES.map(turnOn));
const fastsOn = (weekdays) => changeReminder("fastMakeup", { mode: "weekdays", weekdays });
const pick = (dates) => changeReminder("fastMakeup", { mode: "dates", dates });

const atNoon = (ledger, day) => planReminders(ledger, Date.parse(`${day}T09:00Z`), "Asia/Riyadh");
const plan = (today, ...rules) => atNoon(ledgerAfter(today, ...rules), today);
const daysOf = (type, planned) => planned.filter((one) => one.type === type).map(({ day }) => day);

test("nothing is planned before onboarding", () => {
  expect(plan(TODAY, changeSettings({ onboarded: false }))).toEqual([]);
});

describe("make-up reminders", () => {
  const fastDays = (...rules) => daysOf("fastMakeup", plan(TODAY, owe, ...rules));

  test("are silent while nothing that is shown is owed", () => {
    const rules = [turnOn("fastMakeup"), turnOn("prayerMakeup"), addMissedPrayers({ witr: 3 })];
    expect(plan(TODAY, ...rules)).toEqual(plan(TODAY));
  });

  test("on Mondays skip Ramadan and 17 May 2027", () => {
    const days = fastDays(fastsOn([1]));
    expect(days.slice(3, 5)).toEqual(["2027-02-01", "2027-03-15"]);
    expect(days.slice(12, 14)).toEqual(["2027-05-10", "2027-05-24"]);
  });

  test("skip a local Eid on Thursday 11 March", () => {
    const late = setSighting({ hijriYear: 1448, start: "2027-02-09", length: 30 });
    expect(fastDays(fastsOn([4]))).toContain("2027-03-11");
    expect(fastDays(fastsOn([4]), late)).not.toContain("2027-03-11");
  });

  test("come on any date that was picked, however closed or far off", () => {
    const dates = ["2027-02-17", "2027-05-17", "2030-01-01"];
    expect(fastDays(pick(dates))).toEqual(dates);
  });

  test("can come the evening before, when the fast itself is on an open day", () => {
    const eve = changeReminder("fastMakeup", { eveningBefore: true });
    const days = fastDays(fastsOn([1, 3, 5]), eve);
    expect(days[0]).toBe(TODAY);
    expect(days).not.toContain("2027-02-07");
    expect(days).toContain("2027-03-09");
  });
});

describe("the Ramadan prompt", () => {
  const prompts = (today, ...rules) => daysOf("ramadanConfirm", plan(today, ...rules));

  test("follows the offset and the local sighting", () => {
    const late = setSighting({ hijriYear: 1448, start: "2027-02-09", length: 30 });
    expect(prompts(TODAY, changeSettings({ hijriOffset: -1 }))[0]).toBe("2027-02-09");
    expect(prompts(TODAY, late).slice(0, 30)).toEqual(daysThrough("2027-02-09", "2027-03-10"));
  });

  test.each(["fasted", "missed"])("is cancelled for a day answered as %s", (answer) => {
    expect(prompts("2027-02-17")[0]).toBe("2027-02-17");
    expect(prompts("2027-02-17", answerRamadan("2027-02-17", answer))[0]).toBe("2027-02-18");
  });
});

describe("the prayer log", () => {
  const first = (...rules) => daysOf("prayerLog", plan(TODAY, turnOn("prayerLog"), ...rules))[0];

  test("is skipped once today is complete", () => {
    const all = keyed(DAILY_PRAYERS, () => "prayed");
    expect(first(logDay(TODAY, { ...all, isha: "unset" }))).toBe(TODAY);
    expect(first(logDay(TODAY, { ...all, isha: "missed" }))).toBe("2027-01-08");
  });

  test("still asks about the prayers before a period began", () => {
    expect(first(savePeriod(periodOf(TODAY, null, { firstPrayer: "asr" })))).toBe(TODAY);
  });

  test.each([
    ["2027-03-27T12:00Z", "20:00", ["2027-03-27T20:00Z", "2027-03-28T19:00Z"]],
    ["2027-03-27T12:00Z", "01:30", ["2027-03-28T01:30Z", "2027-03-29T00:30Z"]],
    ["2027-10-30T12:00Z", "01:30", ["2027-10-31T00:30Z", "2027-11-01T01:30Z"]],
    ["2027-10-31T01:10Z", "01:30", ["2027-11-01T01:30Z", "2027-11-02T01:30Z"]],
  ])("planned at %s for %s comes once a day as London's clocks change", (now, time, expected) => {
    const ledger = ledgerAfter(TODAY, changeReminder("prayerLog", { enabled: true, time }));
    const planned = planReminders(ledger, Date.parse(now), "Europe/London").slice(0, 2);
    expect(planned.map(({ fireAt }) => fireAt)).toEqual(expected.map(Date.parse));
  });
});

test.each(["prayerLog", "prayerMakeup", "fastMakeup"])(
  "%s rests in a period, and returns if the period is left open",
  (type) => {
    const planned = plan(TODAY, everything, fastsOn([5]), savePeriod(periodOf(TODAY, null)));
    expect(daysOf(type, planned)[0]).toBe("2027-01-22");
  },
);

describe("Zakat", () => {
  const days = (today, ...rules) => daysOf("zakat", plan(today, ...rules));

  test("skips a lead day that has passed, and keeps the due day", () => {
    expect(days("2027-12-06", zakat)).toEqual(["2027-12-08", "2028-11-24", "2028-11-27"]);
  });

  test("is planned for next year, whether this year's is overdue or was paid early", () => {
    expect(days("2027-12-20", zakat)).toEqual(["2028-11-24", "2028-11-27"]);
    expect(days(TODAY, zakat, markZakatPaid("zakat"))).toEqual(["2028-11-24", "2028-11-27"]);
  });

  test("comes once on a day that two records share", () => {
    const second = saveZakat(zakatDraft({ id: "savings", leadDays: 0 }));
    expect(days(TODAY, zakat, second)).toEqual(["2027-12-05", "2027-12-08"]);
  });
});

describe("the budget of 60, with every type on", () => {
  test("reaches someone who last opened the app on 7 January 2027 all year", () => {
    const planned = plan(TODAY, everything);
    expect(planned).toHaveLength(60);
    expect(daysOf("zakat", planned)).toEqual(["2027-12-05", "2027-12-08"]);
    expect(daysOf("ramadanConfirm", planned)[0]).toBe("2027-02-08");
    const days = planned.filter(({ daily }) => !daily).map(({ day }) => day);
    const gaps = days.map((day, index) => daysBetween(days[index - 1] ?? TODAY, day));
    expect(Math.max(...gaps)).toBeLessThan(31);
    expect(days.at(-1) > "2028-01-07").toBe(true);
  });

  test.each(["2027-02-07", "2027-02-08"])("holds all of Ramadan when opened on %s", (today) => {
    const prompts = daysOf("ramadanConfirm", plan(today, everything));
    expect(prompts.slice(0, 30)).toEqual([...RAMADAN, "2028-01-28"]);
  });

  test("keeps tonight's reminders in Ramadan beside many dates picked for after Eid", () => {
    const planned = plan("2027-02-08", everything, pick(daysThrough("2027-03-10", "2027-04-08")));
    expect(daysOf("fastMakeup", planned)[0]).toBe("2027-03-10");
    expect(daysOf("prayerLog", planned).slice(0, 2)).toEqual(["2027-02-08", "2027-02-09"]);
  });

  test("gives each supplication reminder one repeating slot", () => {
    expect(plan(TODAY, everything).filter(({ daily }) => daily)).toMatchObject([
      { id: "evening:daily", day: TODAY },
      { id: "morning:daily", day: "2027-01-08" },
    ]);
  });
});

test("the plan stays the same for as long as its declared inputs do", () => {
  const property = fc.property(arbitraryLife, (life) => {
    const steps = [{ rule: together(...REMINDER_TYPES.map(turnOn)) }, ...life.steps];
    let last;
    playLife({ ...life, steps }, ({ ledger, today }) => {
      const inputs = [today, ...planInputs(ledger, today)];
      const planned = JSON.stringify(atNoon(ledger, today));
      if (last?.inputs.every((input, index) => input === inputs[index])) {
        expect(planned).toBe(last.planned);
      }
      last = { inputs, planned };
    });
  });
  fc.assert(property, { seed: 1448, numRuns: 12 });
});

test("no list changes the plan without being one of its declared inputs", () => {
  const today = "2027-02-17";
  const ledger = ledgerAfter(
    today,
    everything,
    setSighting({ hijriYear: 1448, start: "2027-02-09", length: 30 }),
    answerRamadan(today, "fasted"),
    savePeriod(periodOf(today, null)),
  );
  for (const list of LIST_NAMES.filter(
    (name) => !planInputs(ledger, today).includes(ledger[name]),
  )) {
    expect(atNoon({ ...ledger, [list]: [] }, today)).toEqual(atNoon(ledger, today));
  }
});
