import { applyRules, ledgerAfter, TODAY, UMM_AL_QURA } from "@test/support/rules";

import { addFasts, setFastStatus } from "./debts";
import {
  cautionFor,
  fastsByYear,
  oldestPendingFast,
  outlookBeforeRamadan,
  pendingFasts,
} from "./overview";
import { changeReminder } from "../reminders/choices";

const owing = ledgerAfter(
  TODAY,
  addFasts(7, 1446, null),
  addFasts(30, 1445, null),
  addFasts(29, 1447, null),
);
const settleOldest = (status) => (ledger, moment) =>
  setFastStatus(oldestPendingFast(ledger.fastDebts).id, status)(ledger, moment);

test("66 fasts from three Ramadans are made up oldest first, and shown newest first", () => {
  const rules = [...Array(12).fill(settleOldest("madeUp")), settleOldest("fidya")];
  const { fastDebts } = applyRules(owing, TODAY, ...rules);
  expect(pendingFasts(fastDebts)).toBe(53);
  expect(fastsByYear(fastDebts).map((year) => ({ ...year, debts: year.debts.length }))).toEqual([
    { hijriYear: 1447, debts: 29, madeUp: 0, fidya: 0 },
    { hijriYear: 1446, debts: 7, madeUp: 0, fidya: 0 },
    { hijriYear: 1445, debts: 30, madeUp: 12, fidya: 1 },
  ]);
});

test("Earlier years are older than any named year", () => {
  const { fastDebts } = applyRules(owing, TODAY, addFasts(1, null, null));
  expect(oldestPendingFast(fastDebts).hijriYear).toBeNull();
});

test.each([
  ["madeUp", TODAY, "secondFast"],
  ["fidya", TODAY, null],
  ["madeUp", "2027-02-07", null],
  ["madeUp", "2027-02-08", "ramadan"],
  ["madeUp", "2027-03-09", "forbidden"],
  ["madeUp", "2027-05-15", null],
  ["madeUp", "2027-05-19", "forbidden"],
  ["madeUp", "2027-05-20", null],
])("with one %s on 7 January, the caution for %s is %s", (status, day, caution) => {
  const { fastDebts } = applyRules(owing, TODAY, settleOldest(status));
  expect(cautionFor(fastDebts, day, UMM_AL_QURA)).toBe(caution);
});

test("the outlook counts the days, and the chosen weekdays, from tomorrow until Ramadan", () => {
  const outlook = (choices) => {
    const { reminders } = ledgerAfter(TODAY, changeReminder("fastMakeup", choices));
    return outlookBeforeRamadan(reminders.fastMakeup, TODAY, UMM_AL_QURA);
  };
  expect(outlook({ mode: "off" })).toEqual({
    daysUntilRamadan: 32,
    openDays: 31,
    chosenDays: null,
  });
  expect(outlook({ mode: "weekdays", weekdays: [1, 4] }).chosenDays).toBe(8);
});
