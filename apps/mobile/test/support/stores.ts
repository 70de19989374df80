import type { Stepped } from "@/lib/rules/backup/format";
import type { Ledger } from "@/lib/rules/ledger";
import { isRefusal, type Rule } from "@/lib/rules/rule";
import { createLedgerStore, type Change, type LedgerStore } from "@/lib/store/ledger-store";
import {
  HEAD_KEY,
  monthIndexSchema,
  pageKey,
  parseHead,
  parsePage,
} from "@/lib/store/stored-format";
import { createFakeServices, type FakeServices } from "@test/fakes/services";
import { createFakeStorage, type FakeStorage } from "@test/fakes/storage";

export type Disk = ReadonlyMap<string, string>;
export type Phone = FakeServices & { store: LedgerStore };

/** Opens a store on a copy of the disk. */
export async function launch(disk: Disk = new Map(), now?: number | string): Promise<Phone> {
  const services = { ...createFakeServices(now), storage: createFakeStorage(disk) };
  const store = createLedgerStore(services);
  await store.open();
  await store.save();
  return { ...services, store };
}

export async function diskWith(ledger: Ledger): Promise<Map<string, string>> {
  const { store, storage } = await launch();
  await store.replace(ledger);
  return storage.values;
}

/** All that the next launch would find. */
export async function ledgerOn(disk: Disk): Promise<Ledger> {
  return (await launch(disk)).store.readWhole();
}

/** Applies a rule, which must be accepted, and waits for its save to be tried. */
export async function tap(store: LedgerStore, rule: Rule): Promise<Change> {
  const result = await store.act(rule);
  if (isRefusal(result)) throw new Error(`Refused: ${result}`);
  await store.save();
  return result;
}

/** What a kill would leave before each step of the work, and after its last. */
export async function disksDuring(
  storage: FakeStorage,
  work: () => Promise<unknown>,
): Promise<Disk[]> {
  const disks: Disk[] = [];
  const { beforeStep } = storage;
  storage.beforeStep = (key) => {
    disks.push(new Map(storage.values));
    beforeStep(key);
  };
  await work();
  storage.beforeStep = beforeStep;
  return [...disks, new Map(storage.values)];
}

/** The page keys of each list and each month. */
export function shelvesOn(disk: Disk): Record<string, string[]> {
  const { shelves } = parseHead(disk.get(HEAD_KEY) ?? "");
  const months = monthIndexSchema
    .parse(shelves.months.flatMap((id) => parsePage(disk.get(pageKey(id)) ?? null)))
    .map(({ month, pages }) => [month, pages] as const);
  return Object.fromEntries(
    [...Object.entries(shelves), ...months].map(([name, ids]) => [name, ids.map(pageKey)]),
  );
}

export function litterOn(disk: Disk): string[] {
  const named = new Set([HEAD_KEY, ...Object.values(disk.size > 0 ? shelvesOn(disk) : {}).flat()]);
  return [...disk.keys()].filter((key) => !named.has(key));
}

/** For a fake storage's hooks: fails on the keys that match. */
export function failOn(pattern: RegExp): (key: string) => void {
  return (key) => {
    if (pattern.test(key)) throw new Error("The disk failed");
  };
}

export function finish<Result>(work: Stepped<Result>): Result {
  for (let step = work.next(); ; step = work.next()) if (step.done) return step.value;
}
