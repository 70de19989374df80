import type { Day } from "../calendar/days";
import { RAMADAN, reckoningOf, toHijri } from "../calendar/hijri";
import type { Ledger } from "../ledger";
import { withRecord } from "../lists";
import type { FastDebt, RamadanDay, Reason } from "../records";
import type { Moment, Refusal, Rule } from "../rule";

const MAX_FASTS_IN_YEAR = 30;
export const MAX_EARLIER_FASTS = 3000;

/** How many more days the year can hold. A year of null is "Earlier years". */
export function roomInYear(debts: readonly FastDebt[], hijriYear: number | null): number {
  const held = debts.filter((debt) => debt.hijriYear === hijriYear).length;
  return (hijriYear === null ? MAX_EARLIER_FASTS : MAX_FASTS_IN_YEAR) - held;
}

function newDebt(
  fields: Pick<FastDebt, "hijriYear" | "date" | "reason">,
  moment: Moment,
): FastDebt {
  return {
    id: moment.newId(),
    ...fields,
    status: "pending",
    madeUpOn: null,
    createdAt: moment.timestamp,
  };
}

export function addFasts(count: number, hijriYear: number | null, reason: Reason | null): Rule {
  return (ledger, moment) => {
    if (count > roomInYear(ledger.fastDebts, hijriYear)) {
      return hijriYear === null ? "earlierYearsFull" : "yearFull";
    }
    const added = Array.from({ length: count }, () =>
      newDebt({ hijriYear, date: null, reason }, moment),
    );
    return { ...ledger, fastDebts: [...ledger.fastDebts, ...added] };
  };
}

/** Replaces the day's answer. A day outside Ramadan, or an unanswered one, has no record. */
export function withAnswer(
  ledger: Ledger,
  entry: Pick<RamadanDay, "date" | "answer" | "fastDebtId">,
): Ledger {
  const hijri = toHijri(entry.date, reckoningOf(ledger));
  const ramadanDays = ledger.ramadanDays.filter(({ date }) => date !== entry.date);
  if (hijri?.month === RAMADAN && entry.answer !== "unanswered") {
    ramadanDays.push({ ...entry, hijriYear: hijri.year, dayNumber: hijri.day });
  }
  return { ...ledger, ramadanDays };
}

export function debtOn(debts: readonly FastDebt[], date: Day): FastDebt | undefined {
  return debts.find((debt) => debt.date === date);
}

export function addFastOn(date: Day, reason: Reason | null): Rule {
  return (ledger, moment) => {
    if (date > moment.today) return "futureDate";
    if (debtOn(ledger.fastDebts, date)) return "alreadyRecorded";
    const hijriYear = toHijri(date, reckoningOf(ledger))?.year ?? null;
    const debt = newDebt({ hijriYear, date, reason }, moment);
    const added = withAnswer(
      { ...ledger, fastDebts: [...ledger.fastDebts, debt] },
      { date, answer: "missed", fastDebtId: debt.id },
    );
    if (roomInYear(ledger.fastDebts, hijriYear) > 0) return added;
    // A full year must have counted this day already.
    return undatedTwin(added.fastDebts, date) ? mergeCountedDay(date)(added, moment) : "yearFull";
  };
}

/** An undated debt of the same year that may stand for the same day, a pending one first. */
export function undatedTwin(debts: readonly FastDebt[], date: Day): FastDebt | undefined {
  const dated = debtOn(debts, date);
  const undated = debts.filter((debt) => debt.date === null && debt.hijriYear === dated?.hijriYear);
  return undated.find((debt) => debt.status === "pending") ?? undated[0];
}

/** "I already counted this day": the dated debt takes the place of an undated one. */
export function mergeCountedDay(date: Day): Rule {
  return (ledger) => {
    const dated = debtOn(ledger.fastDebts, date);
    const twin = undatedTwin(ledger.fastDebts, date);
    if (!dated || !twin) return ledger;
    const { status, madeUpOn } = dated.status === "pending" ? twin : dated;
    const merged = { ...dated, reason: dated.reason ?? twin.reason, status, madeUpOn };
    const others = ledger.fastDebts.filter((debt) => debt !== twin);
    return { ...ledger, fastDebts: withRecord(others, merged) };
  };
}

function changeFast(
  id: string,
  change: (debt: FastDebt, today: Day) => Partial<FastDebt> | Refusal,
): Rule {
  return (ledger, { today }) => {
    const debt = ledger.fastDebts.find((other) => other.id === id);
    if (!debt) return "changedSince";
    const changes = change(debt, today);
    if (typeof changes === "string") return changes;
    return { ...ledger, fastDebts: withRecord(ledger.fastDebts, { ...debt, ...changes }) };
  };
}

export function setFastStatus(id: string, status: FastDebt["status"]): Rule {
  return changeFast(id, (debt, today) =>
    debt.status === status ? {} : { status, madeUpOn: status === "pending" ? null : today },
  );
}

export function setMadeUpDate(id: string, day: Day): Rule {
  return changeFast(id, (debt, today) => {
    if (debt.status === "pending") return "changedSince";
    if (day > today) return "futureDate";
    return debt.date && day < debt.date ? "beforeDebt" : { madeUpOn: day };
  });
}

export function setFastReason(id: string, reason: Reason | null): Rule {
  return changeFast(id, () => ({ reason }));
}

/** The Ramadan days that the debts came from become unanswered. */
export function withoutFasts(ledger: Ledger, ids: readonly string[]): Ledger {
  const gone = new Set<string | null>(ids);
  return {
    ...ledger,
    fastDebts: ledger.fastDebts.filter(({ id }) => !gone.has(id)),
    ramadanDays: ledger.ramadanDays.filter(({ fastDebtId }) => !gone.has(fastDebtId)),
  };
}

export function deleteFasts(ids: readonly string[]): Rule {
  return (ledger) => withoutFasts(ledger, ids);
}
