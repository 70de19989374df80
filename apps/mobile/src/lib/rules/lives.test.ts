import * as fc from "fast-check";

import { arbitraryLife, playLife } from "@test/support/random-actions";
import { applyRules } from "@test/support/rules";

import { excusedPrayers } from "./excused/cover";
import { periodsProblem } from "./excused/periods";
import { roomInYear } from "./fasts/debts";
import { sumOf } from "./lists";
import { LIST_NAMES, LIST_SCHEMAS, PRAYERS } from "./records";
import { reversal } from "./rule";

function afterEveryStep(check) {
  const property = fc.property(arbitraryLife, (life) => void playLife(life, check));
  fc.assert(property, { seed: 1448, numRuns: 60 });
}

const eventsOf = ({ history }) => Object.values(history).flatMap((month) => month.prayerEvents);
const net = (events) => sumOf(events, ({ kind, count }) => (kind === "missed" ? count : -count));

test("every counter equals its history and is at or above 0", () => {
  afterEveryStep(({ ledger }, before) => {
    if (ledger.history === before.ledger.history) {
      return expect(ledger.prayerTotals).toBe(before.ledger.prayerTotals);
    }
    for (const prayer of PRAYERS) {
      const events = eventsOf(ledger).filter((event) => event.prayer === prayer);
      const madeUp = sumOf(events, ({ kind, count }) => (kind === "madeUp" ? count : 0));
      expect(ledger.prayerTotals[prayer]).toEqual({ pending: net(events), madeUp });
      expect(net(events)).toBeGreaterThanOrEqual(0);
    }
    expect(Object.keys(ledger.monthlyChange).sort()).toEqual(Object.keys(ledger.history).sort());
    for (const [month, [daily, witr]] of Object.entries(ledger.monthlyChange)) {
      expect(daily + witr).toBe(net(ledger.history[month].prayerEvents));
    }
  });
});

test("a prayer marked missed has one debt, and is excused only inside a period", () => {
  afterEveryStep(({ ledger }) => {
    const marked = Object.values(ledger.history)
      .flatMap(({ dailyLogs }) => dailyLogs)
      .flatMap(({ date, prayers }) =>
        PRAYERS.filter((prayer) => prayers[prayer] === "missed").map((prayer) => date + prayer),
      );
    const from = (source) => eventsOf(ledger).filter((event) => event.source === source);
    const logged = from("log").map(({ date, prayer }) => date + prayer);
    expect(logged.sort()).toEqual(marked.sort());
    for (const { date, prayer } of from("excused")) {
      expect(marked).toContain(date + prayer);
      expect(excusedPrayers(ledger.excusedPeriods, date)).toContain(prayer);
    }
    expect(periodsProblem(ledger.excusedPeriods)).toBeNull();
  });
});

test("a date has at most one fast, a No has its own, and no year overflows", () => {
  afterEveryStep(({ ledger: { fastDebts, ramadanDays } }) => {
    const dated = fastDebts.filter(({ date }) => date);
    const idByDate = new Map(dated.map(({ date, id }) => [date, id]));
    expect(idByDate.size).toBe(dated.length);
    expect(ramadanDays.map(({ fastDebtId }) => fastDebtId)).toEqual(
      ramadanDays.map(({ date }) => idByDate.get(date) ?? null),
    );
    const years = [...new Set(fastDebts.map(({ hijriYear }) => hijriYear))];
    expect(years.filter((year) => roomInYear(fastDebts, year) < 0)).toEqual([]);
  });
});

test("every record that a rule writes can be read back", () => {
  afterEveryStep(({ ledger }, before) => {
    for (const name of LIST_NAMES.filter((list) => ledger[list] !== before.ledger[list])) {
      expect(LIST_SCHEMAS[name].safeParse(ledger[name]).error).toBeUndefined();
    }
  });
});

test("any action can be undone straight away, to exactly what was there", () => {
  afterEveryStep(({ ledger, today }, before) => {
    expect(applyRules(ledger, today, reversal(before.ledger, ledger))).toEqual(before.ledger);
  });
});
