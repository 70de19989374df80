import type { Day } from "@/lib/rules/calendar/days";
import type { Reckoning } from "@/lib/rules/calendar/hijri";
import { emptyLedger, type Ledger } from "@/lib/rules/ledger";
import type { ExcusedPeriod, Settings } from "@/lib/rules/records";
import { isRefusal, together, type Moment, type Refusal, type Rule } from "@/lib/rules/rule";
import type { ZakatDraft } from "@/lib/rules/zakat/dues";

/** A Thursday, a month before Ramadan 1448. */
export const TODAY: Day = "2027-01-07";
export const UMM_AL_QURA: Reckoning = { offset: 0, sightings: [] };

let lastId = 0;

/** Noon in Riyadh. Its ids never repeat, nor meet those of the fake services. */
export function momentOn(today: Day = TODAY): Moment {
  return {
    today,
    timestamp: `${today}T09:00:00.000Z`,
    newId: () => `00000000-0000-4000-9000-${String(++lastId).padStart(12, "0")}`,
  };
}

export function onboardedLedger(settings: Partial<Settings> = {}): Ledger {
  const ledger = emptyLedger("en");
  return { ...ledger, settings: { ...ledger.settings, onboarded: true, ...settings } };
}

/** Applies the rules in order on that day, and throws if one refuses. */
export function applyRules(ledger: Ledger, today: Day, ...rules: Rule[]): Ledger {
  const result = together(...rules)(ledger, momentOn(today));
  if (isRefusal(result)) throw new Error(`Refused: ${result}`);
  return result;
}

/** A new user's ledger after these rules. */
export function ledgerAfter(today: Day, ...rules: Rule[]): Ledger {
  return applyRules(onboardedLedger(), today, ...rules);
}

/** Null if the rule is accepted. */
export function refusalOf(ledger: Ledger, today: Day, rule: Rule): Refusal | null {
  const result = rule(ledger, momentOn(today));
  return isRefusal(result) ? result : null;
}

export function periodOf(
  start: Day,
  end: Day | null,
  fields: Partial<ExcusedPeriod> = {},
): ExcusedPeriod {
  const wholeDays = { firstPrayer: "fajr", lastPrayer: "isha" } as const;
  return { id: `from ${start}`, kind: "menstruation", start, end, ...wholeDays, ...fields };
}

/** By default every 10 Rajab from 1449 (8 December 2027), with three lead days. */
export function zakatDraft(fields: Partial<ZakatDraft> = {}): ZakatDraft {
  return {
    id: "zakat",
    calendar: "hijri",
    date: { year: 1449, month: 7, day: 10 },
    repeatYearly: true,
    leadDays: 3,
    note: "",
    ...fields,
  };
}
