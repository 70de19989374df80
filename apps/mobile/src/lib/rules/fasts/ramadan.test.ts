import { applyRules, ledgerAfter, refusalOf } from "@test/support/rules";

import { addFastOn, deleteFasts, setFastStatus } from "./debts";
import { answerOn, answerRamadan, ramadanToReview, setSighting, strayAnswers } from "./ramadan";
import { reckoningOf } from "../calendar/hijri";
import { changeSettings } from "../settings";

const DAY = "2027-02-17";
const TODAY = "2027-02-18";
const [no, yes] = [answerRamadan(DAY, "missed"), answerRamadan(DAY, "fasted")];
const missed = ledgerAfter(TODAY, no);
const { id } = missed.fastDebts[0];
const then = (...rules) => applyRules(missed, TODAY, ...rules);

test("No, even a day late, creates one linked debt for its own day and for no other", () => {
  expect(missed.fastDebts).toMatchObject([{ date: DAY, hijriYear: 1448, status: "pending" }]);
  expect(missed.ramadanDays).toEqual([
    { date: DAY, hijriYear: 1448, dayNumber: 10, answer: "missed", fastDebtId: id },
  ]);
  expect(answerOn(missed, "2027-02-16")).toBe("unanswered");
});

test("a second No, or a No for a day added by hand, is still one debt", () => {
  expect(then(no)).toBe(missed);
  expect(ledgerAfter(TODAY, addFastOn(DAY, "travel"), no).fastDebts).toHaveLength(1);
});

test("changing No to Yes removes the debt", () => {
  expect([then(yes).fastDebts, answerOn(then(yes), DAY)]).toEqual([[], "fasted"]);
});

test("changing No to Yes asks first if the debt is already made up", () => {
  const madeUp = setFastStatus(id, "madeUp");
  expect(refusalOf(then(madeUp), TODAY, yes)).toBe("settledAlready");
  expect(then(madeUp, answerRamadan(DAY, "fasted", { dropSettled: true })).fastDebts).toEqual([]);
});

test("deleting the debt makes its day unanswered, and keeps the other answers", () => {
  const ledger = then(answerRamadan(TODAY, "fasted"), deleteFasts([id]));
  expect([answerOn(ledger, DAY), answerOn(ledger, TODAY)]).toEqual(["unanswered", "fasted"]);
});

test("an answer stays with its date when the offset changes", () => {
  const shifted = then(changeSettings({ hijriOffset: -1 }));
  expect(answerOn(shifted, TODAY)).toBe("unanswered");
  const answered = applyRules(shifted, TODAY, answerRamadan(TODAY, "fasted"));
  expect(answered.fastDebts).toEqual(missed.fastDebts);
});

test("only a day of Ramadan that has come can be answered", () => {
  expect(refusalOf(missed, TODAY, answerRamadan("2027-02-19", "fasted"))).toBe("futureDate");
  expect(refusalOf(missed, TODAY, answerRamadan("2027-02-07", "missed"))).toBe("notRamadan");
});

describe("a local sighting", () => {
  const startOn = (start) => setSighting({ hijriYear: 1448, start, length: 30 });

  test("renumbers the days and makes room for a 30th", () => {
    const rules = [startOn("2027-02-09"), answerRamadan("2027-03-10", "fasted")];
    const { ramadanDays } = applyRules(missed, "2027-03-10", ...rules);
    expect(ramadanDays.map(({ dayNumber }) => dayNumber)).toEqual([9, 30]);
  });

  test("keeps an answer that it leaves outside Ramadan, until the user removes it", () => {
    const strays = (ledger) => strayAnswers(ledger.ramadanDays, reckoningOf(ledger));
    const late = then(answerRamadan("2027-02-08", "missed"), startOn("2027-02-09"));
    expect([strays(late), late.fastDebts.length]).toMatchObject([[{ date: "2027-02-08" }], 2]);
    const tidied = applyRules(late, TODAY, answerRamadan("2027-02-08", "unanswered"));
    expect([strays(tidied), tidied.fastDebts]).toEqual([[], missed.fastDebts]);
  });

  test("lies within three days of Umm al-Qura", () => {
    expect(refusalOf(missed, TODAY, startOn("2027-02-11"))).toBeNull();
    expect(refusalOf(missed, TODAY, startOn("2027-02-12"))).toBe("sightingTooFar");
  });
});

test("one review is offered after Eid, to someone who recorded any of that Ramadan", () => {
  const days = ["2027-03-09", "2027-03-10", "2027-05-01"];
  expect(days.map((day) => ramadanToReview(missed, day))).toEqual([null, 1448, null]);
  expect(ramadanToReview(then(changeSettings({ reviewedRamadan: 1448 })), days[1])).toBeNull();
  expect(ramadanToReview(ledgerAfter(TODAY), days[1])).toBeNull();
});
