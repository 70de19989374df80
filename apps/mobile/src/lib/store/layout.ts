import type { Month } from "@/lib/rules/calendar/days";
import type { Ledger } from "@/lib/rules/ledger";
import { keyed } from "@/lib/rules/lists";
import { readMonth } from "@/lib/rules/prayers/history";
import { LIST_NAMES } from "@/lib/rules/records";

import { paginate, type Page } from "./paginate";
import { monthRecords, SHELF_NAMES, type MonthEntry, type Shelves } from "./stored-format";

/** Which pages hold which records. */
export type Layout = {
  shelves: Shelves;
  months: ReadonlyMap<Month, MonthEntry>;
  /** Every change to history replaces this, so while a ledger has the same one, `months` stands. */
  monthlyChange: Ledger["monthlyChange"];
};

export const EMPTY_LAYOUT: Layout = {
  shelves: keyed(SHELF_NAMES, () => []),
  months: new Map(),
  monthlyChange: {},
};

/** The pages that a layout names and another does not. Shelves that both share cost nothing. */
export function pagesOnlyIn(layout: Layout, other: Layout): number[] {
  const ids: number[] = [];
  function compare(shelf: readonly number[], others: readonly number[] = []): void {
    if (shelf !== others) ids.push(...shelf.filter((id) => !others.includes(id)));
  }
  for (const name of SHELF_NAMES) compare(layout.shelves[name], other.shelves[name]);
  if (layout.months !== other.months) {
    layout.months.forEach(({ pages }, month) => compare(pages, other.months.get(month)?.pages));
  }
  return ids;
}

type NumberedPage = Required<Page>;

export type Shelver = {
  /** Notes that a list, or a month, is held by these pages. */
  remember(contents: object, shelf: number[], pages: readonly NumberedPage[]): void;
  /** Keeps new pages from taking this id or a lower one. */
  reserve(id: number): void;
  /** Keeps what it can of the old layout. `fresh` are the pages that the new one needs written. */
  layOut(ledger: Ledger, old: Layout): { layout: Layout; fresh: NumberedPage[] };
};

export function createShelver(): Shelver {
  // Records are immutable and no id is given twice, so identity tells what a page holds.
  const pageFrom = new WeakMap<object, NumberedPage>();
  const shelfOf = new WeakMap<object, number[]>();
  let lastId = 0;

  function remember(contents: object, shelf: number[], pages: readonly NumberedPage[]): void {
    shelfOf.set(contents, shelf);
    for (const page of pages) if (page.records[0]) pageFrom.set(page.records[0], page);
  }

  function layOut(ledger: Ledger, old: Layout): ReturnType<Shelver["layOut"]> {
    const fresh: NumberedPage[] = [];

    function shelve(contents: object, list: () => readonly object[], stored: number[]): number[] {
      if (shelfOf.get(contents) === stored) return stored;
      const firstFresh = fresh.length;
      const shelf = paginate(list(), (first) => {
        const page = pageFrom.get(first);
        return page && stored.includes(page.id) ? page : undefined;
      }).map(({ id, records }) => {
        if (id === undefined) fresh.push({ id: ++lastId, records });
        return id ?? lastId;
      });
      remember(contents, shelf, fresh.slice(firstFresh));
      return shelf;
    }

    function shelveMonth(month: Month, change: MonthEntry["change"]): MonthEntry {
      const entry = old.months.get(month);
      if (entry && !ledger.history[month]) return entry;
      const contents = readMonth(ledger, month);
      const pages = shelve(contents, () => monthRecords(contents), entry?.pages ?? []);
      return pages === entry?.pages ? entry : { month, change, pages };
    }

    const { monthlyChange } = ledger;
    const months =
      monthlyChange === old.monthlyChange
        ? old.months
        : new Map(
            Object.entries(monthlyChange).map(([month, change]) => [
              month,
              shelveMonth(month, change),
            ]),
          );
    const shelves = {
      ...keyed(LIST_NAMES, (name) => shelve(ledger[name], () => ledger[name], old.shelves[name])),
      months: shelve(months, () => [...months.values()], old.shelves.months),
    };
    return { layout: { shelves, months, monthlyChange }, fresh };
  }

  return { remember, layOut, reserve: (id) => void (lastId = Math.max(lastId, id)) };
}
