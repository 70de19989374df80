import * as fc from "fast-check";

import { addDays, type Day } from "@/lib/rules/calendar/days";
import { dateIn, reckoningOf } from "@/lib/rules/calendar/hijri";
import { latestRamadan } from "@/lib/rules/calendar/seasons";
import * as periods from "@/lib/rules/excused/periods";
import * as debts from "@/lib/rules/fasts/debts";
import { answerRamadan, setSighting } from "@/lib/rules/fasts/ramadan";
import type { Ledger } from "@/lib/rules/ledger";
import * as counts from "@/lib/rules/prayers/counts";
import { logDay } from "@/lib/rules/prayers/daily-log";
import { entriesOf } from "@/lib/rules/prayers/history";
import * as records from "@/lib/rules/records";
import { changeReminder, dismissReminderOffer } from "@/lib/rules/reminders/choices";
import type { Rule } from "@/lib/rules/rule";
import { changeSettings } from "@/lib/rules/settings";
import * as tallies from "@/lib/rules/tallies";
import * as dues from "@/lib/rules/zakat/dues";

export type Action = { rule: Rule };

/** Values are drawn up front. Which record or day they mean is settled when the action is played. */
function action<Values extends unknown[]>(
  name: string,
  values: { [Index in keyof Values]: fc.Arbitrary<Values[Index]> },
  toRule: (state: Ledger & { today: Day }, ...values: Values) => Rule | null | undefined,
  weight = 1,
): fc.WeightedArbitrary<Action> {
  const arbitrary = fc.tuple<Values>(...values).map((drawn) => {
    const rule: Rule = (ledger, moment) =>
      toRule({ ...ledger, today: moment.today }, ...drawn)?.(ledger, moment) ?? ledger;
    return { rule, [fc.toStringMethod]: () => `${name} ${JSON.stringify(drawn)}` };
  });
  return { arbitrary, weight };
}

function onOne<Item>(items: readonly Item[], index: number, toRule: (item: Item) => Rule) {
  const item = items.at(-1 - (index % items.length));
  return item && toRule(item);
}

const which = fc.oneof(fc.nat(2), fc.nat(50));
const daysBack = fc.oneof(fc.nat(3), fc.integer({ min: -1, max: 35 })).map((days) => -days);
const reason = fc.constantFrom(null, ...records.REASONS);
const prayer = fc.constantFrom(...records.PRAYERS);
const dailyPrayer = fc.constantFrom(...records.DAILY_PRAYERS);
const makeUpType = fc.constantFrom("fastMakeup", "prayerMakeup");
const time = fc.constantFrom("09:00", "20:00", "00:00", "01:30", "02:30", "23:59");
const counterId = fc.constantFrom("free", "first counter", "second counter");

function awkwardText(maxLength: number): fc.Arbitrary<string> {
  return fc.oneof(
    fc.constantFrom("", "زكاة الذهب\u200f ٢٫٥٪", '"a",\\;\r\n\t<b>', "{{count}} $t(common.no)"),
    fc.constantFrom("__proto__", "\ufeff\u2028\0", "🕌".repeat(maxLength / 2)),
    fc.string({ unit: "binary", maxLength: maxLength / 2 }),
  );
}

const fastActions = [
  action(
    "add fasts",
    [fc.constantFrom(1, 3, 29, 30), fc.constantFrom(1448, 1448, 1447, null), reason],
    (_, count, year, why) => debts.addFasts(count, year, why),
    2,
  ),
  action("add a fast", [daysBack, reason], ({ today }, back, why) =>
    debts.addFastOn(addDays(today, back), why),
  ),
  action("merge", [which], ({ fastDebts, today }, index) =>
    onOne(fastDebts, index, ({ date }) => debts.mergeCountedDay(date ?? today)),
  ),
  action(
    "settle",
    [which, fc.constantFrom("madeUp", "madeUp", "fidya", "pending")],
    ({ fastDebts }, index, status) =>
      onOne(fastDebts, index, ({ id }) => debts.setFastStatus(id, status)),
    3,
  ),
  action("redate", [which, daysBack], ({ fastDebts, today }, index, back) =>
    onOne(fastDebts, index, ({ id }) => debts.setMadeUpDate(id, addDays(today, back))),
  ),
  action("give a reason", [which, reason], ({ fastDebts }, index, why) =>
    onOne(fastDebts, index, ({ id }) => debts.setFastReason(id, why)),
  ),
  action("delete a fast", [which], ({ fastDebts }, index) =>
    onOne(fastDebts, index, ({ id }) => debts.deleteFasts([id])),
  ),
  action(
    "answer",
    [daysBack, fc.constantFrom("missed", "fasted", "unanswered"), fc.boolean()],
    ({ today }, back, answer, dropSettled) =>
      answerRamadan(addDays(today, back), answer, { dropSettled }),
    4,
  ),
  action(
    "sight the moon",
    [fc.integer({ min: -3, max: 3 }), fc.constantFrom(29, 30)],
    (state, shift, length) => {
      const ramadan = latestRamadan(addDays(state.today, 40), reckoningOf(state));
      if (!ramadan) return null;
      return setSighting({ hijriYear: ramadan.year, start: addDays(ramadan.first, shift), length });
    },
  ),
];

const prayerActions = [
  action(
    "miss prayers",
    [fc.dictionary(prayer, fc.constantFrom(1, 1, 1, 1, 2, 0, 4252), { maxKeys: 3 })],
    (_, missed) => counts.addMissedPrayers(missed),
  ),
  action("make up", [fc.uniqueArray(prayer)], (_, prayers) => counts.makeUpPrayers(prayers), 3),
  action("correct", [prayer], (_, name) => counts.correctPrayer(name)),
  action(
    "log",
    [daysBack, fc.dictionary(prayer, fc.constantFrom("missed", "missed", "prayed", "unset"))],
    ({ today }, back, marks) => logDay(addDays(today, back), marks),
    4,
  ),
  action("pray all", [], ({ today }) =>
    logDay(today, Object.fromEntries(records.DAILY_PRAYERS.map((name) => [name, "prayed"]))),
  ),
  action(
    "undo an entry",
    [which],
    ({ history }, index) => {
      const events = Object.values(history).flatMap(({ prayerEvents }) => prayerEvents);
      return onOne(entriesOf(events), index, counts.undoEntry);
    },
    3,
  ),
];

const periodActions = [
  action(
    "start a period",
    [
      daysBack,
      fc.option(fc.nat(8), { freq: 2 }),
      fc.record({
        id: fc.constantFrom("first period", "second period", "third period"),
        kind: fc.constantFrom(...records.PERIOD_KINDS),
        firstPrayer: dailyPrayer,
        lastPrayer: dailyPrayer,
      }),
    ],
    ({ today }, back, days, fields) => {
      const end = days === null ? null : addDays(today, back + days);
      return periods.savePeriod({ ...fields, start: addDays(today, back), end });
    },
    2,
  ),
  action("end a period", [which, fc.nat(2)], ({ excusedPeriods, today }, index, ago) =>
    onOne(excusedPeriods, index, (old) =>
      periods.savePeriod({ ...old, end: addDays(today, -ago) }),
    ),
  ),
  action("delete a period", [which], ({ excusedPeriods }, index) =>
    onOne(excusedPeriods, index, ({ id }) => periods.deletePeriod(id)),
  ),
  action("confirm its fasts", [which], (state, index) =>
    onOne(state.excusedPeriods, index, (period) =>
      periods.confirmExcusedFasts(period, periods.unconfirmedFasts(state, period, state.today)),
    ),
  ),
];

const zakatActions = [
  action(
    "save Zakat",
    [
      fc.integer({ min: -30, max: 400 }),
      fc.record({
        id: fc.constantFrom("gold", "savings", "trade"),
        calendar: fc.constantFrom(...records.CALENDARS),
        repeatYearly: fc.boolean(),
        leadDays: fc.nat(records.MAX_LEAD_DAYS),
        note: awkwardText(records.MAX_NOTE_LENGTH),
      }),
    ],
    (state, ahead, fields) => {
      const date = dateIn(fields.calendar, addDays(state.today, ahead), reckoningOf(state));
      return date && dues.saveZakat({ ...fields, date });
    },
    2,
  ),
  ...[dues.markZakatPaid, dues.markZakatPaid, dues.undoZakatPaid, dues.deleteZakat].map((rule) =>
    action(rule.name, [which], ({ zakatDues }, index) =>
      onOne(zakatDues, index, ({ id }) => rule(id)),
    ),
  ),
];

const settings = fc.record(
  {
    language: fc.constantFrom(...records.LANGUAGES),
    digits: fc.constantFrom("arabic", "latin"),
    theme: fc.constantFrom(...records.THEMES),
    fontScale: fc.constantFrom(0.8, 1.1, 2),
    hijriOffset: fc.integer({ min: -2, max: 2 }),
    witr: fc.boolean(),
    dailyGoal: fc.constantFrom(null, 10),
    discreetNotifications: fc.constantFrom(false, false, true),
    hideDisputed: fc.boolean(),
    reviewedRamadan: fc.constantFrom(null, 1448),
  },
  { requiredKeys: [] },
);

const choiceActions = [
  action("change settings", [settings], (_, changes) => changeSettings(changes), 2),
  action(
    "switch a reminder",
    [fc.constantFrom(...records.REMINDER_TYPES), fc.constantFrom(true, true, false), time],
    (_, type, enabled, at) => changeReminder(type, { enabled, time: at }),
    4,
  ),
  action(
    "choose make-up days",
    [
      makeUpType,
      fc.array(fc.integer({ min: 0, max: 500 }), { maxLength: 80, size: "max" }),
      fc.record({
        mode: fc.constantFrom("weekdays", "dates", "off"),
        weekdays: fc.uniqueArray(fc.nat(6)),
        eveningBefore: fc.boolean(),
      }),
    ],
    ({ today }, type, ahead, choices) =>
      changeReminder(type, { ...choices, dates: ahead.map((days) => addDays(today, days)) }),
    2,
  ),
  action("dismiss an offer", [makeUpType], (_, type) => dismissReminderOffer(type)),
];

const tallyActions = [
  action("recite", [fc.nat(3), fc.constantFrom(1, 1, -1)], (_, item, step) =>
    tallies.countRecitation({ id: `morning-${item}`, target: 3 }, step),
  ),
  action(
    "save a counter",
    [counterId, awkwardText(records.MAX_NAME_LENGTH), fc.constantFrom(null, 33)],
    (_, id, name, target) => tallies.saveCounter({ id, name, target }),
  ),
  action("count", [counterId, fc.constantFrom(1, -1, 33, records.MAX_TALLY)], (_, id, amount) =>
    tallies.addToCounter(id, amount),
  ),
  action("clear a counter", [counterId, fc.boolean()], (_, id, keep) =>
    keep ? tallies.resetCounter(id) : tallies.deleteCounter(id),
  ),
];

/** Any one thing that a user can do. */
export const arbitraryAction: fc.Arbitrary<Action> = fc.oneof(
  ...fastActions,
  ...prayerActions,
  ...periodActions,
  ...zakatActions,
  ...choiceActions,
  ...tallyActions,
);
