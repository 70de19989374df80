import { applyRules, ledgerAfter, refusalOf, TODAY } from "@test/support/rules";

import { changeReminder, isOn } from "./choices";

const choose = (choices) => changeReminder("fastMakeup", choices);
const after = (...all) => ledgerAfter(TODAY, ...all.map(choose)).reminders.fastMakeup;

test("only Ramadan at 20:00 and Zakat at 09:00 are on by default", () => {
  expect(Object.values(ledgerAfter(TODAY).reminders).filter(isOn)).toMatchObject([
    { type: "ramadanConfirm", time: "20:00" },
    { type: "zakat", time: "09:00" },
  ]);
});

test("the switch and the mode agree, and switching off forgets no choice", () => {
  expect(after({ enabled: true })).toMatchObject({ mode: "weekdays", weekdays: [1, 4] });
  expect(isOn(after({ mode: "dates" }))).toBe(true);
  expect(isOn(after({ enabled: true }, { mode: "off" }))).toBe(false);
  expect(after({ mode: "dates" }, { enabled: false }, { enabled: true }).mode).toBe("dates");
});

test("a past date is rejected, but one that has since passed blocks no change", () => {
  const ledger = ledgerAfter(TODAY, choose({ dates: ["2027-01-08"] }));
  expect(refusalOf(ledger, TODAY, choose({ dates: ["2027-01-06"] }))).toBe("pastDate");
  const dates = ["2027-01-08", "2027-01-30", "2027-01-20", "2027-01-30"];
  const { reminders } = applyRules(ledger, "2027-01-10", choose({ dates }));
  expect(reminders.fastMakeup.dates).toEqual(["2027-01-20", "2027-01-30"]);
});

test("choosing the evening before moves a morning time to the evening", () => {
  expect(after({ eveningBefore: true }).time).toBe("20:00");
  expect(after({ time: "22:15" }, { eveningBefore: true }).time).toBe("22:15");
});
