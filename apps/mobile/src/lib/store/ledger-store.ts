import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/lib/device/services";
import { coalesced, createQueue } from "@/lib/queue";
import { noteChange } from "@/lib/rules/backup/freshness";
import type { Day, Month } from "@/lib/rules/calendar/days";
import { wallClock } from "@/lib/rules/calendar/zone";
import { emptyLedger, type Ledger } from "@/lib/rules/ledger";
import { loadedMonth, MonthNotLoaded, readMonth } from "@/lib/rules/prayers/history";
import { recentMonths } from "@/lib/rules/prayers/progress";
import { isRefusal, type Refusal, type Rule } from "@/lib/rules/rule";
import { firstRunLanguage } from "@/lib/rules/settings";

import { checkStorable, NewerStore } from "./stored-format";
import { createVault, type OnProgress } from "./vault";

const SAVE_RETRY_MS = 5000;

export type LedgerState = {
  phase: "opening" | "ready" | "unreadable" | "newer";
  ledger: Ledger;
  /** Its month of history and the one before are always loaded. */
  today: Day;
  saveFailed: boolean;
};

export type Change = { before: Ledger; after: Ledger };

export type LedgerStore = Pick<
  StoreApi<LedgerState>,
  "getState" | "getInitialState" | "subscribe"
> & {
  /** Reads the stored data. After a failure, it tries again. */
  open(): Promise<void>;
  /**
   * Applies a rule, first loading any history that it needs. Rules apply in the order given. One
   * that breaks the limits of a record rejects, and changes nothing.
   */
  act(rule: Rule): Promise<Change | Refusal>;
  /** What `act` would do, without doing it. */
  preview(rule: Rule): Promise<Change | Refusal>;
  loadMonths(months: readonly Month[]): Promise<void>;
  /** Brings `today` in line with the clock. */
  followClock(): Promise<void>;
  /** Resolves once saving the present state has been tried. */
  save(): Promise<void>;
  /** The ledger with all of its history, which is not kept in memory afterwards. */
  readWhole(onProgress?: OnProgress): Promise<Ledger>;
  /** Replaces everything in one step, or rejects and changes nothing. */
  replace(whole: Ledger, onProgress?: OnProgress): Promise<void>;
  /** Like `replace`, and leaves no key. Keys that will not go are retried like a failed save. */
  wipe(): Promise<void>;
};

export function createLedgerStore({
  clock,
  storage,
  system,
}: Pick<Services, "clock" | "storage" | "system">): LedgerStore {
  const vault = createVault(storage);
  // Actions have a queue of their own, so that a tap never waits for the previous tap's save.
  const inTurn = createQueue();
  const onDisk = createQueue();
  const readToday = (): Day => wallClock(clock.now(), clock.zone()).day;
  const { getState, getInitialState, setState, subscribe } = createStore<LedgerState>(() => ({
    phase: "opening",
    ledger: emptyLedger(firstRunLanguage(system.firstLanguage())),
    today: readToday(),
    saveFailed: false,
  }));

  /** Until storage has been read or knowingly replaced, nothing may be written over it. */
  let opened = false;
  /** What is left to do before storage matches the state. */
  let chore: (() => Promise<void>) | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const saveLedger = (): Promise<void> => vault.save(getState().ledger);

  const save = coalesced(onDisk, async () => {
    const task = chore;
    if (!opened || !task) return;
    clearTimeout(retry);
    chore = null;
    let saveFailed = false;
    try {
      await task();
    } catch {
      saveFailed = true;
      chore ??= task;
      retry = setTimeout(save, SAVE_RETRY_MS);
    }
    if (saveFailed !== getState().saveFailed) setState({ saveFailed });
  });

  async function withMonths(
    ledger: Ledger,
    months: readonly Month[],
    onProgress?: OnProgress,
  ): Promise<Ledger> {
    const missing = months.filter((month) => !loadedMonth(ledger, month));
    if (missing.length === 0) return ledger;
    const history = { ...ledger.history };
    for (const [index, month] of missing.entries()) {
      history[month] = await onDisk(() => vault.readMonth(month)).catch((error: unknown) => {
        setState({ phase: "unreadable" });
        throw error;
      });
      onProgress?.((index + 1) / missing.length);
    }
    return { ...ledger, history };
  }

  /** False if some of the history could not be read. */
  async function load(months: readonly Month[]): Promise<boolean> {
    const state = getState();
    const today = readToday();
    const wanted = today === state.today ? months : [...months, ...recentMonths(today)];
    const ledger = await withMonths(state.ledger, wanted).catch(() => null);
    if (ledger && (ledger !== state.ledger || today !== state.today)) setState({ ledger, today });
    return ledger !== null;
  }

  async function run(rule: Rule, needed: readonly Month[] = []): Promise<Change | Refusal> {
    if (!(await load(needed)) || !opened) return "unreadable";
    const { ledger: before, today } = getState();
    const timestamp = new Date(clock.now()).toISOString();
    try {
      const after = rule(before, { today, timestamp, newId: system.newId });
      return isRefusal(after) ? after : { before, after };
    } catch (error) {
      if (!(error instanceof MonthNotLoaded) || loadedMonth(before, error.month)) throw error;
      return run(rule, [error.month]);
    }
  }

  /** Runs on the disk's queue, so that no save of the old state can slip in behind it. */
  async function overwrite(whole: Ledger, onProgress?: OnProgress): Promise<void> {
    await vault.save(whole, onProgress);
    opened = true;
    chore = null;
    clearTimeout(retry);
    const today = readToday();
    const recent = recentMonths(today);
    const history = Object.fromEntries(
      Object.entries(whole.history).filter(([month]) => recent.includes(month)),
    );
    setState({ phase: "ready", ledger: { ...whole, history }, today, saveFailed: false });
  }

  async function open(): Promise<void> {
    // An old month that could not be read keeps its pages, and is tried again when next needed.
    if (opened) return setState({ phase: "ready" });
    try {
      const today = readToday();
      const stored = await onDisk(() => vault.open(getState().ledger));
      const ledger = await withMonths(stored, recentMonths(today));
      opened = true;
      setState({ phase: "ready", ledger, today });
      // A kill during Delete all leaves records behind, which must not wait for the next save.
      void onDisk(vault.tidy);
    } catch (error) {
      setState({ phase: error instanceof NewerStore ? "newer" : "unreadable" });
    }
  }

  async function act(rule: Rule): Promise<Change | Refusal> {
    const result = await run(rule);
    if (!isRefusal(result) && result.after !== result.before) {
      const ledger = noteChange(result.before, result.after, getState().today);
      checkStorable(result.before, ledger);
      // The save is queued first, so that a listener that throws cannot prevent it.
      chore = saveLedger;
      void save();
      setState({ ledger });
    }
    return result;
  }

  async function replace(whole: Ledger, onProgress?: OnProgress): Promise<void> {
    // A month that is not loaded would be given the pages of the ledger that is being replaced.
    for (const month of Object.keys(whole.monthlyChange)) readMonth(whole, month);
    if (getState().phase === "opening") await open();
    try {
      await onDisk(() => overwrite(whole, onProgress));
    } catch (error) {
      // The new head may have landed all the same, so the old state is saved again.
      chore ??= saveLedger;
      await save();
      throw error;
    }
  }

  async function wipe(): Promise<void> {
    await replace(emptyLedger(getState().ledger.settings.language));
    chore = vault.removeKeys;
    await save();
  }

  async function readWhole(onProgress?: OnProgress): Promise<Ledger> {
    if (!opened) throw new Error("The stored data has not been read");
    const { ledger } = getState();
    return withMonths(ledger, Object.keys(ledger.monthlyChange), onProgress);
  }

  return {
    getState,
    getInitialState,
    subscribe,
    save,
    open: () => inTurn(open),
    act: (rule) => inTurn(() => act(rule)),
    preview: (rule) => inTurn(() => run(rule)),
    loadMonths: (months) => inTurn(async () => void (await load(months))),
    followClock: () => inTurn(async () => void (await load([]))),
    readWhole: (onProgress) => inTurn(() => readWhole(onProgress)),
    replace: (whole, onProgress) => inTurn(() => replace(whole, onProgress)),
    wipe: () => inTurn(wipe),
  };
}
