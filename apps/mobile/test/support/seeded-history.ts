import { addDays, daysThrough, monthOf, weekdayOf, type Day } from "@/lib/rules/calendar/days";
import { RAMADAN, toHijri, type Reckoning } from "@/lib/rules/calendar/hijri";
import { closedDays, latestRamadan } from "@/lib/rules/calendar/seasons";
import { excusedPrayers } from "@/lib/rules/excused/cover";
import { emptyLedger, type HistoryMonth, type Ledger } from "@/lib/rules/ledger";
import { groupBy, keyed } from "@/lib/rules/lists";
import { tally, writeMonths } from "@/lib/rules/prayers/history";
import {
  DAILY_PRAYERS,
  REMINDER_TYPES,
  type DailyLog,
  type ExcusedPeriod,
  type FastDebt,
  type Language,
  type Mark,
  type Prayer,
  type PrayerEvent,
  type RamadanDay,
} from "@/lib/rules/records";
import { changeReminder } from "@/lib/rules/reminders/choices";
import { isRefusal, together, type Rule } from "@/lib/rules/rule";
import { changeSettings } from "@/lib/rules/settings";
import { dueDay, markZakatPaid, saveZakat } from "@/lib/rules/zakat/dues";

const UMM_AL_QURA: Reckoning = { offset: 0, sightings: [] };
const FASTS_PER_DAY = 900 / 10_957;
const CYCLE_DAYS = 29;

const WORDS = {
  ar: { forgiveness: "الاستغفار", blessings: "الصلاة على النبي", note: "المدخرات والذهب" },
  en: { forgiveness: "Istighfar", blessings: "Salawat", note: "Savings and gold" },
};

type Life = {
  first: Day;
  today: Day;
  days: readonly Day[];
  /** A whole number from 0 up to, but not including, the limit. */
  roll(limit: number): number;
  newId(): string;
};
type Excused = ReadonlyMap<Day, readonly Prayer[]>;

function createLife(length: number, today: Day, seed: number): Life {
  // The generator visits every 32-bit value before it repeats one, so no two ids are alike.
  let state = seed;
  const next = (): number => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0);
  const hex = (): string => ((next() >>> 16) | 0x10000).toString(16).slice(1);
  const lowHex = (): string => ((state & 0xffff) | 0x10000).toString(16).slice(1);
  const first = addDays(today, 1 - length);
  return {
    first,
    today,
    days: daysThrough(first, today),
    roll: (limit) => Math.floor((next() / 2 ** 32) * limit),
    newId: () =>
      [
        hex() + lowHex(),
        hex(),
        `4${hex().slice(1)}`,
        `a${hex().slice(1)}`,
        hex() + hex() + hex(),
      ].join("-"),
  };
}

const morningOf = (day: Day): string => `${day}T05:00:00.000Z`;

/** The latest ended over a week ago, so today's reminders are not silenced. */
function periodsOf({ days, roll, newId }: Life): (ExcusedPeriod & { end: Day })[] {
  return days
    .filter((_, index) => (days.length - index) % CYCLE_DAYS === 17)
    .map((start) => ({
      id: newId(),
      kind: "menstruation",
      start,
      firstPrayer: roll(2) ? "dhuhr" : "maghrib",
      end: addDays(start, 4 + roll(3)),
      lastPrayer: roll(2) ? "fajr" : "asr",
    }));
}

function prayersOf(life: Life, excused: Excused): Record<string, HistoryMonth> {
  const { first, today, days, roll, newId } = life;
  function entry(
    prayers: readonly Prayer[],
    fields: Pick<PrayerEvent, "kind" | "date" | "source">,
    count = 1,
  ): PrayerEvent[] {
    const shared = { ...fields, ...(prayers.length > 1 && { entryId: newId() }) };
    const createdAt = morningOf(fields.date);
    return prayers.map((prayer) => ({ id: newId(), prayer, count, createdAt, ...shared }));
  }

  const logs: DailyLog[] = [];
  const events: PrayerEvent[] = [];
  for (const date of days) {
    const unmarked = date === today ? DAILY_PRAYERS.slice(2) : (excused.get(date) ?? []);
    const prayers = keyed(DAILY_PRAYERS, (prayer): Mark => {
      if (unmarked.includes(prayer)) return "unset";
      return roll(prayer === "fajr" ? 12 : 80) === 0 ? "missed" : "prayed";
    });
    logs.push({ date, prayers });
    const missed = DAILY_PRAYERS.filter((prayer) => prayers[prayer] === "missed");
    events.push(...entry(missed, { kind: "missed", date, source: "log" }));
    if (excused.has(date)) continue;

    const wholeDays = date === today ? 1 : 1 + roll(3);
    const singles = DAILY_PRAYERS.filter(() => roll(2)).map((prayer) => [prayer]);
    for (const madeUp of [...Array.from({ length: wholeDays }, () => DAILY_PRAYERS), ...singles]) {
      events.push(...entry(madeUp, { kind: "madeUp", date }));
    }
  }
  const mostMadeUp = Math.max(...Object.values(tally(events)).map(({ madeUp }) => madeUp));
  const wholeYears = (Math.ceil(mostMadeUp / 365) + 1) * 365;
  events.unshift(...entry(DAILY_PRAYERS, { kind: "missed", date: first }, wholeYears));

  const eventsIn = groupBy(events, ({ date }) => monthOf(date));
  return Object.fromEntries(
    [...groupBy(logs, ({ date }) => monthOf(date))].map(([month, dailyLogs]) => [
      month,
      { dailyLogs, prayerEvents: eventsIn.get(month) ?? [] },
    ]),
  );
}

function fastsOf(life: Life, excused: Excused): Pick<Ledger, "fastDebts" | "ramadanDays"> {
  const { first, today, days, roll, newId } = life;
  const debt = (fields: Pick<FastDebt, "hijriYear" | "date" | "reason">): FastDebt => ({
    id: newId(),
    ...fields,
    status: "pending",
    madeUpOn: null,
    createdAt: morningOf(fields.date ?? first),
  });

  const dated: FastDebt[] = [];
  const ramadanDays = days.slice(0, -1).flatMap((date): RamadanDay[] => {
    const hijri = toHijri(date, UMM_AL_QURA);
    if (hijri?.month !== RAMADAN) return [];
    const day = { date, hijriYear: hijri.year, dayNumber: hijri.day };
    const reason = excused.has(date) ? "menstruation" : (["illness", "travel"] as const)[roll(40)];
    if (!reason) return [{ ...day, answer: "fasted", fastDebtId: null }];
    const missed = debt({ hijriYear: hijri.year, date, reason });
    dated.push(missed);
    return [{ ...day, answer: "missed", fastDebtId: missed.id }];
  });

  const yearBefore = latestRamadan(addDays(first, -30), UMM_AL_QURA)?.year ?? null;
  const remembered = Array.from({ length: 9 }, (_, index) =>
    debt({ hijriYear: yearBefore, date: null, reason: index < 6 ? "menstruation" : "travel" }),
  );
  const length = Math.round(days.length * FASTS_PER_DAY) - dated.length - remembered.length;
  const earlier = Array.from({ length }, () => debt({ hijriYear: null, date: null, reason: null }));
  const fastDebts = [...earlier, ...remembered, ...dated];

  // The oldest are made up first, on some Mondays and Thursdays, and the last few are still owed.
  const closed = closedDays(first, today, UMM_AL_QURA);
  const waiting = fastDebts.slice(0, -6).reverse();
  for (const day of days) {
    const next = waiting.at(-1);
    if (!next || next.createdAt > day || closed.has(day) || excused.has(day)) continue;
    if (![1, 4].includes(weekdayOf(day)) || roll(2)) continue;
    Object.assign(next, { status: "madeUp", madeUpOn: day });
    waiting.pop();
  }
  return { fastDebts, ramadanDays };
}

function applyOn(today: Day, { newId }: Life, ledger: Ledger, ...rules: Rule[]): Ledger {
  const result = together(...rules)(ledger, { today, timestamp: morningOf(today), newId });
  if (isRefusal(result)) throw new Error(`The seeded history was refused: ${result}`);
  return result;
}

/** Pays each year's Zakat on its day, which leaves one date to come. */
function withZakatPaid(ledger: Ledger, life: Life): Ledger {
  const due = ledger.zakatDues.at(-1);
  const day = due && dueDay(due, UMM_AL_QURA);
  if (!day || day > life.today) return ledger;
  return withZakatPaid(applyOn(day, life, ledger, markZakatPaid(due.id)), life);
}

export type HistoryOptions = { days: number; today: Day; language?: Language; seed?: number };

/** Heavy daily use that ends today, with all history loaded. The same options give the same life. */
export function seededHistory({ days, today, language = "en", seed = 1 }: HistoryOptions): Ledger {
  const life = createLife(days, today, seed);
  const words = WORDS[language];
  const excusedPeriods = periodsOf(life);
  const excused: Excused = new Map(
    excusedPeriods.flatMap((period) =>
      daysThrough(period.start, period.end).map((day) => [day, excusedPrayers([period], day)]),
    ),
  );
  const records: Ledger = {
    ...writeMonths(emptyLedger(language), prayersOf(life, excused)),
    ...fastsOf(life, excused),
    excusedPeriods,
    counters: [
      { id: life.newId(), name: words.forgiveness, count: 37, target: 100 },
      { id: life.newId(), name: words.blessings, count: days * 41, target: null },
    ],
    backup:
      days > 60
        ? { exportedOn: addDays(today, -21), changedSince: addDays(today, -20) }
        : { exportedOn: null, changedSince: life.first },
  };
  const setUp = applyOn(
    life.first,
    life,
    records,
    changeSettings({
      onboarded: true,
      dailyGoal: 10,
      offeredReminders: ["fastMakeup", "prayerMakeup"],
    }),
    ...REMINDER_TYPES.map((type) => changeReminder(type, { enabled: true })),
    saveZakat({
      id: life.newId(),
      calendar: "hijri",
      date: toHijri(addDays(life.first, 75), UMM_AL_QURA) ?? { year: 1448, month: 9, day: 27 },
      repeatYearly: true,
      leadDays: 7,
      note: words.note,
    }),
  );
  return withZakatPaid(setUp, life);
}
