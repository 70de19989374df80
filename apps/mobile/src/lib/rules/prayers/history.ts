import { monthOf, type Day, type Month } from "../calendar/days";
import type { HistoryMonth, Ledger, PrayerTotal } from "../ledger";
import { groupBy, keyed, sumOf, sortedBy } from "../lists";
import {
  DAILY_PRAYERS,
  MAX_PRAYER_COUNT,
  PRAYERS,
  type DailyLog,
  type Prayer,
  type PrayerEvent,
} from "../records";
import type { Moment, Refusal } from "../rule";

/** Thrown rather than computing on part of the history. The store loads the month and retries. */
export class MonthNotLoaded extends Error {
  constructor(readonly month: Month) {
    super(`The history of ${month} is not loaded`);
  }
}

const EMPTY_MONTH: HistoryMonth = { prayerEvents: [], dailyLogs: [] };

/** Undefined where the month has history that is not in memory. */
export function loadedMonth(ledger: Ledger, month: Month): HistoryMonth | undefined {
  return month in ledger.monthlyChange ? ledger.history[month] : EMPTY_MONTH;
}

export function readMonth(ledger: Ledger, month: Month): HistoryMonth {
  const records = loadedMonth(ledger, month);
  if (!records) throw new MonthNotLoaded(month);
  return records;
}

export function tally(events: readonly PrayerEvent[]): Record<Prayer, PrayerTotal> {
  const totals = keyed(PRAYERS, () => ({ pending: 0, madeUp: 0 }));
  for (const { prayer, kind, count } of events) {
    totals[prayer].pending += kind === "missed" ? count : -count;
    if (kind === "madeUp") totals[prayer].madeUp += count;
  }
  return totals;
}

/** Every change to history passes through here, which keeps the totals equal to its sum. */
export function writeMonths(ledger: Ledger, changes: Record<Month, Partial<HistoryMonth>>): Ledger {
  const history = { ...ledger.history };
  const monthlyChange = { ...ledger.monthlyChange };
  const prayerTotals = keyed(PRAYERS, (prayer) => ({ ...ledger.prayerTotals[prayer] }));

  for (const [month, change] of Object.entries(changes)) {
    const old = readMonth(ledger, month);
    const records = { ...old, ...change };
    const [before, after] = [tally(old.prayerEvents), tally(records.prayerEvents)];
    for (const prayer of PRAYERS) {
      prayerTotals[prayer].pending += after[prayer].pending - before[prayer].pending;
      prayerTotals[prayer].madeUp += after[prayer].madeUp - before[prayer].madeUp;
    }
    if (records.prayerEvents.length + records.dailyLogs.length > 0) {
      history[month] = records;
      monthlyChange[month] = [
        sumOf(DAILY_PRAYERS, (prayer) => after[prayer].pending),
        after.witr.pending,
      ];
    } else {
      delete history[month];
      delete monthlyChange[month];
    }
  }
  return { ...ledger, history, monthlyChange, prayerTotals };
}

export type PrayerCounts = Partial<Record<Prayer, number>>;

/** Adds one event for each prayer that has a count, as a single entry. */
export function withEntry(
  ledger: Ledger,
  fields: Pick<PrayerEvent, "kind" | "date" | "source">,
  counts: PrayerCounts,
  moment: Moment,
): Ledger {
  const prayers = PRAYERS.filter((prayer) => counts[prayer]);
  if (prayers.length === 0) return ledger;
  const shared = prayers.length > 1 && { entryId: moment.newId() };
  const events = prayers.map((prayer) => ({
    id: moment.newId(),
    prayer,
    count: counts[prayer] ?? 0,
    ...fields,
    createdAt: moment.timestamp,
    ...shared,
  }));
  const month = monthOf(fields.date);
  const all = [...readMonth(ledger, month).prayerEvents, ...events];
  return writeMonths(ledger, { [month]: { prayerEvents: sortedBy(all, ({ date }) => date) } });
}

export function eventsOn(ledger: Ledger, day: Day): PrayerEvent[] {
  return readMonth(ledger, monthOf(day)).prayerEvents.filter(({ date }) => date === day);
}

export function withoutEvents(
  ledger: Ledger,
  day: Day,
  matches: (event: PrayerEvent) => boolean,
): Ledger {
  const all = readMonth(ledger, monthOf(day)).prayerEvents;
  const prayerEvents = all.filter((event) => event.date !== day || !matches(event));
  if (prayerEvents.length === all.length) return ledger;
  return writeMonths(ledger, { [monthOf(day)]: { prayerEvents } });
}

export type Marks = DailyLog["prayers"];
const NO_MARKS: Marks = {};

export function marksOn(ledger: Ledger, day: Day): Marks {
  const log = readMonth(ledger, monthOf(day)).dailyLogs.find(({ date }) => date === day);
  return log?.prayers ?? NO_MARKS;
}

export function withMarks(ledger: Ledger, day: Day, changes: Marks): Ledger {
  const prayers = {
    ...keyed(DAILY_PRAYERS, () => "unset" as const),
    ...marksOn(ledger, day),
    ...changes,
  };
  const logs = readMonth(ledger, monthOf(day)).dailyLogs.filter(({ date }) => date !== day);
  if (Object.values(prayers).some((mark) => mark !== "unset")) logs.push({ date: day, prayers });
  return writeMonths(ledger, { [monthOf(day)]: { dailyLogs: sortedBy(logs, ({ date }) => date) } });
}

export function withinBounds(ledger: Ledger): Ledger | Refusal {
  const pending = PRAYERS.map((prayer) => ledger.prayerTotals[prayer].pending);
  if (Math.min(...pending) < 0) return "belowZero";
  return Math.max(...pending) > MAX_PRAYER_COUNT ? "tooManyPrayers" : ledger;
}

/** What one action wrote: one row of the history. */
export type Entry = Pick<PrayerEvent, "id" | "kind" | "date" | "source"> & {
  events: readonly PrayerEvent[];
};

/** The newest first. */
export function entriesOf(events: readonly PrayerEvent[]): Entry[] {
  return [...groupBy(events, (event) => `${event.date}/${event.kind}/${event.entryId ?? event.id}`)]
    .map(([id, group]) => {
      const { kind, date, source } = group[0];
      return { id, kind, date, source, events: group };
    })
    .reverse();
}
