import { joinParts, LAST_DAY, partsOf, type DateParts, type Day } from "../calendar/days";
import { civilDay, dateIn, reckoningOf, type Reckoning } from "../calendar/hijri";
import { withRecord, sortedBy } from "../lists";
import type { CalendarName, ZakatDue } from "../records";
import type { Rule } from "../rule";

/** The date that was asked for, some years on. Its month may lack the day. */
export function intendedDate({ dueDate, originalDay }: ZakatDue, yearsOn = 0): DateParts {
  const { year, month } = partsOf(dueDate);
  return { year: year + yearsOn, month, day: originalDay };
}

/** Null for a Hijri date where Hijri dates are unavailable. */
export function dueDay(due: ZakatDue, reckoning: Reckoning, yearsOn = 0): Day | null {
  return civilDay(due.calendar, intendedDate(due, yearsOn), reckoning);
}

/** An unpaid record's next due days. A repeating one goes on even when it is overdue. */
export function comingDueDays(
  due: ZakatDue,
  today: Day,
  limit: number,
  reckoning: Reckoning,
): Day[] {
  const days: Day[] = [];
  if (due.status === "paid") return days;
  for (let yearsOn = 0; days.length < limit && (due.repeatYearly || yearsOn === 0); yearsOn++) {
    const day = dueDay(due, reckoning, yearsOn);
    if (!day) break;
    if (day >= today) days.push(day);
  }
  return days;
}

type DueStanding = "overdue" | "upcoming" | "paid";
export type DatedDue = { due: ZakatDue; day: Day | null; standing: DueStanding };

/** In order of date. */
export function datedDues(dues: readonly ZakatDue[], today: Day, reckoning: Reckoning): DatedDue[] {
  const dated = dues.map((due): DatedDue => {
    const day = dueDay(due, reckoning);
    const unpaid = day && day < today ? "overdue" : "upcoming";
    return { due, day, standing: due.status === "paid" ? "paid" : unpaid };
  });
  return sortedBy(dated, ({ day }) => day ?? "unknown");
}

function storedDate(
  calendar: CalendarName,
  date: DateParts,
  reckoning: Reckoning,
): Pick<ZakatDue, "dueDate" | "originalDay"> | null {
  const day = civilDay(calendar, date, reckoning);
  const real = day && dateIn(calendar, day, reckoning);
  if (!real) return null;
  // A late local Eid can leave Shawwal more than one day short, but no month truly is.
  const dueDate = joinParts({
    ...date,
    day: Math.max(real.day, Math.min(date.day, calendar === "hijri" ? 29 : 28)),
  });
  return { dueDate, originalDay: date.day };
}

const UNPAID = { status: "upcoming", paidOn: null, successorId: null } as const;

export type ZakatDraft = Pick<
  ZakatDue,
  "id" | "calendar" | "repeatYearly" | "leadDays" | "note"
> & {
  date: DateParts;
};

/** Stores a paid record, with next year's if it repeats. */
function recordPaid(due: ZakatDue): Rule {
  return (ledger, { newId }) => {
    const reckoning = reckoningOf(ledger);
    const successors: ZakatDue[] = [];
    if (due.repeatYearly) {
      const day = dueDay(due, reckoning, 1);
      const stored = storedDate(due.calendar, intendedDate(due, 1), reckoning);
      if (!day || !stored) return "hijriUnavailable";
      if (day <= LAST_DAY) successors.push({ ...due, ...stored, ...UNPAID, id: newId() });
    }
    const paid = { ...due, successorId: successors[0]?.id ?? null };
    return { ...ledger, zakatDues: [...withRecord(ledger.zakatDues, paid), ...successors] };
  };
}

export function saveZakat({ date, ...fields }: ZakatDraft): Rule {
  return (ledger, moment) => {
    const stored = storedDate(fields.calendar, date, reckoningOf(ledger));
    if (!stored) return "hijriUnavailable";
    const old = ledger.zakatDues.find(({ id }) => id === fields.id);
    const due = { ...UNPAID, ...old, ...fields, ...stored };
    // A date that is set to repeat only after it was paid still needs next year's record.
    if (old?.status === "paid" && !old.repeatYearly && !old.successorId) {
      return recordPaid(due)(ledger, moment);
    }
    return { ...ledger, zakatDues: withRecord(ledger.zakatDues, due) };
  };
}

export function markZakatPaid(id: string): Rule {
  return (ledger, moment) => {
    const due = ledger.zakatDues.find((other) => other.id === id);
    if (!due) return "changedSince";
    if (due.status === "paid") return ledger;
    return recordPaid({ ...due, status: "paid", paidOn: moment.today })(ledger, moment);
  };
}

export function undoZakatPaid(id: string): Rule {
  return (ledger) => {
    const due = ledger.zakatDues.find((other) => other.id === id);
    if (!due) return "changedSince";
    const successor = ledger.zakatDues.find((other) => other.id === due.successorId);
    if (successor?.status === "paid") return "successorPaid";
    const others = ledger.zakatDues.filter((other) => other !== successor);
    return { ...ledger, zakatDues: withRecord(others, { ...due, ...UNPAID }) };
  };
}

export function deleteZakat(id: string): Rule {
  return (ledger) => {
    // The year before is linked to the year after, so that its payment cannot start a second chain.
    const successorId = ledger.zakatDues.find((due) => due.id === id)?.successorId ?? null;
    const zakatDues = ledger.zakatDues
      .filter((due) => due.id !== id)
      .map((due) => (due.successorId === id ? { ...due, successorId } : due));
    return { ...ledger, zakatDues };
  };
}
