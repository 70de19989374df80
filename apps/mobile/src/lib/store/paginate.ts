/** The longest record, a Zakat date with its note, keeps a page of these under 256 KB. */
export const PAGE_SIZE = 100;

/** A page has an id once it is in storage. */
export type Page = { id?: number; records: readonly object[] };

type StoredPageFrom = (first: object) => Page | undefined;

/** The stored pages that are still whole, and between them the runs of records that are in none. */
function findRuns(records: readonly object[], storedPageFrom: StoredPageFrom): Page[] {
  const runs: Page[] = [];
  let placed = 0;
  for (const [index, record] of records.entries()) {
    const stored = index < placed ? undefined : storedPageFrom(record);
    if (!stored?.records.every((other, offset) => other === records[index + offset])) continue;
    runs.push({ records: records.slice(placed, index) }, stored);
    placed = index + stored.records.length;
  }
  runs.push({ records: records.slice(placed) });
  return runs.filter((run) => run.records.length > 0);
}

/** Loose records join a neighbour that has room, or every tap would leave a page of its own. */
function joinSmallRuns(runs: readonly Page[]): Page[] {
  const joined: Page[] = [];
  for (const run of runs) {
    const last = joined.at(-1);
    const fits = last && last.records.length + run.records.length <= PAGE_SIZE;
    if (fits && (last.id === undefined || run.id === undefined)) {
      joined.splice(-1, 1, { records: [...last.records, ...run.records] });
    } else {
      joined.push(run);
    }
  }
  return joined;
}

/** Equal parts leave room in each, so the next record put in the middle splits nothing. */
function splitEvenly(run: Page): Page[] {
  const parts = Math.ceil(run.records.length / PAGE_SIZE);
  if (parts === 1) return [run];
  const edge = (part: number): number => Math.ceil((part * run.records.length) / parts);
  return Array.from({ length: parts }, (_, part) => ({
    records: run.records.slice(edge(part), edge(part + 1)),
  }));
}

/**
 * Splits records into pages, keeping each stored page whose records are all still there, in order
 * and untouched. One changed record therefore costs one page's worth of writing, wherever it lies.
 */
export function paginate(records: readonly object[], storedPageFrom: StoredPageFrom): Page[] {
  return joinSmallRuns(findRuns(records, storedPageFrom)).flatMap(splitEvenly);
}
