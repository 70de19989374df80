import type { KeyValueStore } from "@/lib/device/key-value-store";
import type { Month } from "@/lib/rules/calendar/days";
import { emptyLedger, type HistoryMonth, type Ledger } from "@/lib/rules/ledger";
import { keyed } from "@/lib/rules/lists";
import { LIST_NAMES, LIST_SCHEMAS, type Lists } from "@/lib/rules/records";

import { paginate, type Page } from "./paginate";
import {
  HEAD_KEY,
  headText,
  monthRecords,
  pageIdsIn,
  pageKey,
  parseHead,
  parseMonth,
  type Shelves,
} from "./stored-format";

export type OnProgress = (share: number) => void;

/**
 * Keeps a ledger as one small head and many pages. A page is never changed in place, so writing
 * the head is the single step that turns the old state into the new. Make one call at a time.
 */
export type Vault = {
  /** Everything but the history, or null if nothing is stored. Throws if it cannot be read. */
  open(): Promise<Ledger | null>;
  readMonth(month: Month): Promise<HistoryMonth>;
  /** Months that the ledger names but has not loaded keep the pages that they have. */
  save(ledger: Ledger, onProgress?: OnProgress): Promise<void>;
  /** Removes the last keys of a store that has been saved empty. */
  removeKeys(): Promise<void>;
};

export function createVault(storage: KeyValueStore): Vault {
  /** What the last head known to be in storage names. */
  let shelves: Shelves = {};
  /** Pages that it does not name. They go once a head that does not name them is surely stored. */
  let litter: number[] = [];
  let surveyed = false;
  let nextPageId = 1;

  // Records are immutable, so identity tells what is already stored.
  const pageFrom = new WeakMap<object, Required<Page>>();
  const pagesOf = new WeakMap<object, number[] | undefined>();

  async function readShelf<Contents extends object>(
    name: string,
    parse: (records: unknown[]) => Contents,
    recordsOf: (contents: Contents) => readonly object[],
  ): Promise<Contents> {
    const ids = shelves[name] ?? [];
    const pages = await Promise.all(
      ids.map(async (id) => {
        const records: unknown = JSON.parse((await storage.getItem(pageKey(id))) ?? "null");
        if (!Array.isArray(records) || records.length === 0) throw new Error(`Page ${id} is lost`);
        return { id, records };
      }),
    );
    const contents = parse(pages.flatMap(({ records }) => records));
    const parsed = [...recordsOf(contents)];
    for (const { id, records } of pages) remember(id, parsed.splice(0, records.length));
    pagesOf.set(contents, ids);
    return contents;
  }

  function remember(id: number, records: readonly object[]): void {
    if (records[0]) pageFrom.set(records[0], { id, records });
  }

  /** Done before the first write: finds a free page id, and pages that a kill left behind. */
  async function survey(ledger: Ledger): Promise<void> {
    const keys = await storage.getAllKeys();
    const named = new Set(Object.values(shelves).flat());
    litter = pageIdsIn(keys).filter((id) => !named.has(id));
    if (litter.length === 0 && !keys.includes(HEAD_KEY)) {
      // Pages without a head mean lost data, so a new store gets its head first.
      const blank = headText(
        emptyLedger(ledger.settings.language),
        keyed(LIST_NAMES, () => []),
      );
      await storage.setItem(HEAD_KEY, blank);
    }
    for (const id of [...named, ...litter]) nextPageId = Math.max(nextPageId, id + 1);
    surveyed = true;
  }

  async function sweep(): Promise<void> {
    if (litter.length > 0) await storage.multiRemove(litter.map(pageKey));
    litter = [];
  }

  function layOut(ledger: Ledger, firstId: number): { next: Shelves; fresh: Required<Page>[] } {
    const next: Shelves = {};
    const fresh: Required<Page>[] = [];
    function shelve(name: string, contents: object, records: () => readonly object[]): void {
      const old = shelves[name] ?? [];
      const storedFrom = (first: object): Page | undefined => {
        const page = pageFrom.get(first);
        return page && old.includes(page.id) ? page : undefined;
      };
      const idOf = (page: Page): number => {
        if (page.id !== undefined) return page.id;
        const id = firstId + fresh.length;
        fresh.push({ ...page, id });
        return id;
      };
      next[name] = pagesOf.get(contents) === old ? old : paginate(records(), storedFrom).map(idOf);
      pagesOf.set(contents, next[name]);
    }
    for (const name of LIST_NAMES) shelve(name, ledger[name], () => ledger[name]);
    for (const month of Object.keys(ledger.monthlyChange)) {
      const loaded = ledger.history[month];
      if (loaded) shelve(month, loaded, () => monthRecords(loaded));
      else next[month] = shelves[month] ?? [];
    }
    return { next, fresh };
  }

  return {
    async open() {
      const text = await storage.getItem(HEAD_KEY);
      if (text === null) {
        const keys = await storage.getAllKeys();
        if (keys.includes(HEAD_KEY) || pageIdsIn(keys).length > 0)
          throw new Error("The head is lost");
        return null;
      }
      const { version, shelves: named, ...head } = parseHead(text);
      shelves = named;
      const lists = await Promise.all(
        LIST_NAMES.map(async (name) => [
          name,
          await readShelf(
            name,
            (records) => LIST_SCHEMAS[name].parse(records),
            (list) => list,
          ),
        ]),
      );
      return { ...head, ...(Object.fromEntries(lists) as Lists), history: {} };
    },

    readMonth: (month) => readShelf(month, parseMonth, monthRecords),

    async save(ledger, onProgress) {
      if (!surveyed) await survey(ledger);
      const { next, fresh } = layOut(ledger, nextPageId);
      nextPageId += fresh.length;
      const freshIds = fresh.map(({ id }) => id);
      try {
        for (const [index, { id, records }] of fresh.entries()) {
          await storage.setItem(pageKey(id), JSON.stringify(records));
          onProgress?.((index + 1) / fresh.length);
        }
      } catch (error) {
        // Gives back the room at once, since a full disk is the likely cause.
        await storage
          .multiRemove(freshIds.map(pageKey))
          .catch(() => (litter = [...litter, ...freshIds]));
        throw error;
      }
      try {
        await storage.setItem(HEAD_KEY, headText(ledger, next));
      } catch (error) {
        // A write that reports failure may still have landed, so both sets of pages stay for now.
        litter = [...litter, ...freshIds];
        throw error;
      }

      for (const { id, records } of fresh) remember(id, records);
      for (const [name, ids] of Object.entries(shelves)) {
        if (ids !== next[name]) litter.push(...ids.filter((id) => !next[name]?.includes(id)));
      }
      shelves = next;
      // The state is safe by now. Litter that stays is swept by the next save.
      await sweep().catch(() => undefined);
    },

    async removeKeys() {
      await sweep();
      await storage.multiRemove([HEAD_KEY]);
      surveyed = false;
    },
  };
}
