import {
  applyRules,
  ledgerAfter,
  refusalOf,
  TODAY,
  UMM_AL_QURA,
  zakatDraft,
} from "@test/support/rules";

import { datedDues, deleteZakat, dueDay, markZakatPaid, saveZakat, undoZakatPaid } from "./dues";
import { LIST_SCHEMAS } from "../records";

const save = (fields = {}) => saveZakat(zakatDraft(fields));
const [pay, undo] = [markZakatPaid("zakat"), undoZakatPaid("zakat")];
const payLatest = (ledger, moment) => markZakatPaid(ledger.zakatDues.at(-1).id)(ledger, moment);
const duesAfter = (...rules) => ledgerAfter(TODAY, ...rules).zakatDues;
const datesAfter = (...rules) => duesAfter(...rules).map(({ dueDate }) => dueDate);

test("a Hijri date is stored as one, and its civil day follows the offset", () => {
  const [due] = duesAfter(save());
  expect([due.dueDate, dueDay(due, UMM_AL_QURA)]).toEqual(["1449-07-10", "2027-12-08"]);
  expect(dueDay(due, { offset: -1, sightings: [] })).toBe("2027-12-09");
});

test("paying a repeating date, even twice, makes one record for the next year", () => {
  expect(duesAfter(save({ note: "gold" }), pay, pay)).toMatchObject([
    { dueDate: "1449-07-10", status: "paid", paidOn: TODAY },
    { dueDate: "1450-07-10", status: "upcoming", leadDays: 3, note: "gold" },
  ]);
});

test("a paid date has no successor until it is set to repeat", () => {
  const paidOnce = [save({ repeatYearly: false }), pay];
  expect(datesAfter(...paidOnce)).toEqual(["1449-07-10"]);
  const repeating = applyRules(ledgerAfter(TODAY, ...paidOnce), "2027-06-01", save(), save());
  expect(repeating.zakatDues).toMatchObject([{ paidOn: TODAY }, { dueDate: "1450-07-10" }]);
});

test("30 Ramadan falls on the 29th in short years, and returns to the 30th", () => {
  const start = save({ date: { year: 1448, month: 9, day: 30 } });
  expect(datesAfter(start, payLatest, payLatest, payLatest)).toEqual([
    "1448-09-29",
    "1449-09-29",
    "1450-09-29",
    "1451-09-30",
  ]);
});

test("29 February falls on the 28th in common years", () => {
  const start = save({ calendar: "gregorian", date: { year: 2028, month: 2, day: 29 } });
  const dates = datesAfter(start, ...Array(4).fill(payLatest));
  expect(dates).toEqual(["2028-02-29", "2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]);
});

test("an unpaid date is overdue from the day after", () => {
  const standing = (today) => datedDues(duesAfter(save()), today, UMM_AL_QURA)[0].standing;
  expect(["2027-12-08", "2027-12-09"].map(standing)).toEqual(["upcoming", "overdue"]);
});

test("undoing a payment removes its successor, unless that one is paid", () => {
  expect(duesAfter(save(), pay, undo)).toEqual(duesAfter(save()));
  expect(refusalOf(ledgerAfter(TODAY, save(), pay, payLatest), TODAY, undo)).toBe("successorPaid");
});

test("deleting a year links its neighbours", () => {
  const ledger = ledgerAfter(TODAY, save(), pay, payLatest);
  const [first, middle, last] = ledger.zakatDues;
  expect(applyRules(ledger, TODAY, deleteZakat(middle.id)).zakatDues).toEqual([
    { ...first, successorId: last.id },
    last,
  ]);
});

test("editing a paid date does not bring back a successor that was deleted", () => {
  const ledger = ledgerAfter(TODAY, save(), pay);
  const rules = [deleteZakat(ledger.zakatDues[1].id), save({ note: "sold" })];
  expect(applyRules(ledger, TODAY, ...rules).zakatDues).toHaveLength(1);
});

test.each([
  ["gregorian", 2149],
  ["hijri", 1575],
])("paying in the last %s year writes nothing that cannot be read back", (calendar, year) => {
  const dues = duesAfter(save({ calendar, date: { year, month: 1, day: 1 } }), pay);
  expect(LIST_SCHEMAS.zakatDues.parse(dues)).toMatchObject([{ status: "paid" }]);
});
