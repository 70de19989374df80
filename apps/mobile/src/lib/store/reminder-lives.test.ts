import * as fc from "fast-check";

import { createWording } from "@/lib/i18n/wording";
import { addDays, daysBetween } from "@/lib/rules/calendar/days";
import { reckoningOf } from "@/lib/rules/calendar/hijri";
import { instantOf, wallClock } from "@/lib/rules/calendar/zone";
import { addFasts } from "@/lib/rules/fasts/debts";
import { REMINDER_TYPES } from "@/lib/rules/records";
import { changeReminder, isOn } from "@/lib/rules/reminders/choices";
import { listOccasions } from "@/lib/rules/reminders/occasions";
import { comingDueDays, saveZakat } from "@/lib/rules/zakat/dues";
import { arbitraryAction } from "@test/support/random-rules";
import { zakatDraft } from "@test/support/rules";
import { startApp } from "@test/support/running-app";

const HOUR = 3_600_000;

/** Clocks that change at midnight, by half an hour or for Ramadan, and both ends of the day. */
const zone = fc.constantFrom(
  "Asia/Riyadh",
  "Europe/London",
  "America/New_York",
  "Africa/Cairo",
  "Africa/Casablanca",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);
const hours = fc.oneof(fc.integer({ min: -30, max: 30 }), fc.integer({ min: -1000, max: 3000 }));
const steps = fc.array(
  fc.oneof(
    { arbitrary: arbitraryAction, weight: 12 },
    { arbitrary: fc.record({ hours, zone }, { requiredKeys: ["hours"] }), weight: 3 },
    { arbitrary: fc.constant("test"), weight: 1 },
  ),
  { minLength: 20, maxLength: 40 },
);

function expectCurrentCount({ ledger, scheduled }) {
  if (ledger.settings.discreetNotifications) return;
  const count = ledger.fastDebts.filter(({ status }) => status === "pending").length;
  const { t } = createWording(ledger.settings, reckoningOf(ledger));
  const text = count > 0 && t("notifications.fastMakeup", { count });
  const stale = scheduled.filter(({ id, body }) => id.startsWith("fastMakeup") && body !== text);
  expect(stale).toEqual([]);
}

function expectZakat({ ledger, today, scheduled, clock }) {
  const { zakat } = ledger.reminders;
  const times = scheduled.filter(({ id }) => id.startsWith("zakat")).map(({ fireAt }) => fireAt);
  const wanted = (isOn(zakat) ? ledger.zakatDues : [])
    .flatMap((due) =>
      comingDueDays(due, today, 1, reckoningOf(ledger)).flatMap((day) => [
        addDays(day, -due.leadDays),
        day,
      ]),
    )
    .map((day) => instantOf(day, zakat.time, clock.zone()));
  expect(wanted.filter((time) => time > clock.now() && !times.includes(time))).toEqual([]);
}

/** A longer silence is allowed only where no type that is on has anything to say. */
function expectNoSilentMonth({ ledger, today, scheduled, clock }) {
  const once = scheduled.filter(({ details }) => !details.dailyAt);
  const heard = [today, ...once.map(({ fireAt }) => wallClock(fireAt, clock.zone()).day).sort()];
  const silences = heard
    .map((from, index) => [from, heard[index + 1] ?? addDays(today, 366)])
    .filter(([from, to]) => daysBetween(today, from) < 366 && daysBetween(from, to) > 31);
  const unused = listOccasions(ledger, today).filter(
    ({ type, day }) =>
      !["morning", "evening"].includes(type) &&
      silences.some(([from, to]) => day > from && day < to),
  );
  expect(unused).toEqual([]);
}

function expectSoundSchedule({ store, notifier, clock, reminders }) {
  const { scheduled } = notifier.state.getState();
  const slots = scheduled.map(
    ({ id, fireAt, details }) => id.split(":")[0] + details.date + fireAt,
  );
  expect(new Set(slots).size).toBe(slots.length);
  expect(scheduled.filter(({ fireAt }) => fireAt <= clock.now())).toEqual([]);
  // The system refuses a time in the past, which would show as a failure.
  expect(reminders.status.getState().failed).toBe(false);
  const state = { ...store.getState(), scheduled, clock };
  expectCurrentCount(state);
  expectZakat(state);
  expectNoSilentMonth(state);
}

test("whatever is done, wherever and whenever, the system holds a sound schedule", async () => {
  const property = fc.asyncProperty(steps, async (life) => {
    const app = await startApp();
    let most = 0;
    app.notifier.state.subscribe(({ scheduled }) => (most = Math.max(most, scheduled.length)));
    try {
      const allOn = REMINDER_TYPES.map((type) => changeReminder(type, { enabled: true }));
      await app.act(addFasts(2, 1447, null), saveZakat(zakatDraft()), ...allOn);
      for (const step of life) {
        if (step === "test") await app.reminders.sendTest();
        else if (step.rule) await app.act(step.rule);
        else await app.open(app.clock.now() + step.hours * HOUR, step.zone);
        expectSoundSchedule(app);

        app.notifier.calls.length = 0;
        await app.open();
        expect(app.notifier.calls.filter((call) => /^(schedule|cancel)/.test(call))).toEqual([]);
      }
      expect(most).toBe(60);
    } finally {
      app.stop();
    }
  });
  await fc.assert(property, { seed: 1448, numRuns: 10 });
}, 60_000);
