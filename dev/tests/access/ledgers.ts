import type { Day } from "@/lib/rules/calendar/days";
import { emptyLedger, type Ledger } from "@/lib/rules/ledger";
import { writeMonths } from "@/lib/rules/prayers/history";
import { MAX_DAILY_GOAL, PRAYERS, type Language } from "@/lib/rules/records";
import type { Rule } from "@/lib/rules/rule";
import { changeSettings } from "@/lib/rules/settings";
import { addToCounter, FREE_COUNTER, saveCounter } from "@/lib/rules/tallies";
import { markZakatPaid, saveZakat } from "@/lib/rules/zakat/dues";
import { applyRules, zakatDraft } from "@test/support/rules";
import { seededHistory } from "@test/support/seeded-history";

export type Records = (language: Language, today: Day) => Ledger;

/** Someone who has passed the welcome screen, and then done only this. */
export function after(...rules: Rule[]): Records {
  return (language, today) =>
    applyRules(emptyLedger(language), today, changeSettings({ onboarded: true }), ...rules);
}

/** Something in every list, and five digits in every count that can hold them. */
export function full(...rules: Rule[]): Records {
  const prayerEvents = PRAYERS.flatMap((prayer) =>
    (["missed", "madeUp"] as const).map((kind) => ({
      id: `${kind} ${prayer}`,
      prayer,
      kind,
      count: kind === "missed" ? 88_888 : 20_888,
      date: "2020-01-01",
      createdAt: "2020-01-01T09:00:00.000Z",
    })),
  );
  return (language, today) =>
    applyRules(
      writeMonths(seededHistory({ days: 60, today, language }), {
        "2020-01": { prayerEvents, dailyLogs: [] },
      }),
      today,
      changeSettings({ dailyGoal: MAX_DAILY_GOAL }),
      saveCounter({ id: FREE_COUNTER.id, name: "", target: 10_000 }),
      addToCounter(FREE_COUNTER.id, 88_888),
      saveZakat(zakatDraft({ date: { year: 1447, month: 6, day: 28 } })),
      markZakatPaid("zakat"),
      ...rules,
    );
}
