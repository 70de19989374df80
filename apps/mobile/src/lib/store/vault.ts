import type { KeyValueStore } from "@/lib/device/key-value-store";
import type { Month } from "@/lib/rules/calendar/days";
import type { HistoryMonth, Ledger } from "@/lib/rules/ledger";
import { LIST_NAMES, LIST_SCHEMAS, type Lists } from "@/lib/rules/records";

import { createShelver, EMPTY_LAYOUT, pagesOnlyIn, type Layout } from "./layout";
import {
  HEAD_KEY,
  headText,
  keysBesideHead,
  monthIndexSchema,
  monthRecords,
  pageIdOf,
  pageKey,
  parseHead,
  parseMonth,
  parsePage,
} from "./stored-format";

export type OnProgress = (share: number) => void;

/**
 * Keeps a ledger as one small head and many pages. A page is never changed in place, so writing
 * the head is the single step that turns the old state into the new. Make one call at a time.
 */
export type Vault = {
  /** Everything but the history, or `blank` if nothing is stored. Throws if it cannot be read. */
  open(blank: Ledger): Promise<Ledger>;
  readMonth(month: Month): Promise<HistoryMonth>;
  /** Months that the ledger names but has not loaded keep the pages that they have. */
  save(ledger: Ledger, onProgress?: OnProgress): Promise<void>;
  /** Removes the pages that the head does not name. What stays is tried again at the next save. */
  tidy(): Promise<void>;
  /** Removes the last keys of a store that has been saved empty. */
  removeKeys(): Promise<void>;
};

type Head = { text: string; layout: Layout };

export function createVault(storage: KeyValueStore): Vault {
  const shelver = createShelver();
  /** The last head read or written. Without one, any page may be someone's only copy. */
  let head: Head | null = null;
  /**
   * Storage may hold another head than that, or none. A write that reports failure may have landed,
   * and reading it back proves nothing, since iOS caches the value either way.
   */
  let inDoubt = false;
  /** The keys that the head does not name. Null until storage has been asked for its keys. */
  let litter: Set<string> | null = null;

  async function readShelf<Contents extends object>(
    shelf: number[],
    parse: (records: unknown[]) => Contents,
    recordsOf: (contents: Contents) => readonly object[],
  ): Promise<Contents> {
    const raw = await Promise.all(
      shelf.map(async (id) => ({ id, records: parsePage(await storage.getItem(pageKey(id))) })),
    );
    const contents = parse(raw.flatMap(({ records }) => records));
    const parsed = [...recordsOf(contents)];
    const pages = raw.map(({ id, records }) => ({ id, records: parsed.splice(0, records.length) }));
    shelver.remember(contents, shelf, pages);
    return contents;
  }

  function readList<List extends readonly object[]>(
    shelf: number[],
    schema: { parse(records: unknown): List },
  ): Promise<List> {
    return readShelf(
      shelf,
      (records) => schema.parse(records),
      (list) => list,
    );
  }

  async function open(blank: Ledger): Promise<Ledger> {
    head = null;
    litter = null;
    const text = await storage.getItem(HEAD_KEY);
    if (text === null) {
      const keys = await storage.getAllKeys();
      if (keys.includes(HEAD_KEY) || keysBesideHead(keys).length > 0) {
        throw new Error("The head is lost");
      }
      head = { text: headText(blank, EMPTY_LAYOUT.shelves), layout: EMPTY_LAYOUT };
      inDoubt = true;
      return blank;
    }

    const { version, shelves, ...fields } = parseHead(text);
    // The head names the newest page. Even if that is lost, no other may be written in its place.
    Object.values(shelves).flat().forEach(shelver.reserve);
    const [index, ...lists] = await Promise.all([
      readList(shelves.months, monthIndexSchema),
      ...LIST_NAMES.map(async (name) => [
        name,
        await readList<object[]>(shelves[name], LIST_SCHEMAS[name]),
      ]),
    ]);
    const months = new Map(index.map((entry) => [entry.month, entry]));
    const monthlyChange = Object.fromEntries(index.map(({ month, change }) => [month, change]));
    head = { text, layout: { shelves, months, monthlyChange } };
    return { ...fields, ...(Object.fromEntries(lists) as Lists), monthlyChange, history: {} };
  }

  async function findLitter(): Promise<Set<string>> {
    if (litter) return litter;
    const keys = keysBesideHead(await storage.getAllKeys());
    keys.map(pageIdOf).forEach(shelver.reserve);
    const named = new Set(head ? pagesOnlyIn(head.layout, EMPTY_LAYOUT) : []);
    return (litter = new Set(keys.filter((key) => !named.has(pageIdOf(key)))));
  }

  async function writeHead(next: Head): Promise<void> {
    inDoubt = true;
    await storage.setItem(HEAD_KEY, next.text);
    inDoubt = false;
    head = next;
  }

  async function settleDoubt(): Promise<void> {
    if (head && inDoubt) await writeHead(head);
  }

  async function remove(keys: readonly string[]): Promise<void> {
    await storage.multiRemove(keys);
    for (const key of keys) litter?.delete(key);
  }

  async function sweep(): Promise<void> {
    const keys = [...(await findLitter())];
    if (!head || keys.length === 0) return;
    await settleDoubt();
    await remove(keys);
  }

  const tidy = (): Promise<void> => sweep().catch(() => undefined);

  async function save(ledger: Ledger, onProgress?: OnProgress): Promise<void> {
    const unnamed = await findLitter();
    // Litter may take up the very room that this save needs.
    await tidy();
    const old = head?.layout ?? EMPTY_LAYOUT;
    const { layout, fresh } = shelver.layOut(ledger, old);
    const freshKeys = fresh.map(({ id }) => pageKey(id));
    // Pages without a head mean lost data, so a new store gets its blank head first.
    if (fresh.length > 0) await settleDoubt();

    for (const key of freshKeys) unnamed.add(key);
    try {
      for (const [index, { id, records }] of fresh.entries()) {
        await storage.setItem(pageKey(id), JSON.stringify(records));
        onProgress?.((index + 1) / fresh.length);
      }
    } catch (error) {
      // No head has named these, and a full disk is the likely cause, so they go at once.
      await remove(freshKeys).catch(() => undefined);
      throw error;
    }
    await writeHead({ text: headText(ledger, layout.shelves), layout });

    for (const key of freshKeys) unnamed.delete(key);
    for (const id of pagesOnlyIn(old, layout)) unnamed.add(pageKey(id));
    await tidy();
  }

  return {
    open,
    save,
    tidy,
    async readMonth(month) {
      const entry = head?.layout.months.get(month);
      if (!entry) throw new Error(`The history of ${month} is not stored`);
      return readShelf(entry.pages, parseMonth, monthRecords);
    },
    async removeKeys() {
      await sweep();
      inDoubt = true;
      await remove([HEAD_KEY]);
    },
  };
}
