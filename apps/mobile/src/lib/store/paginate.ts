/** The longest record, a Zakat date with its note, keeps a page of these well under 256 KB. */
const PAGE_SIZE = 100;

/** A page has an id once it is in storage. */
export type Page = { id?: number; records: readonly object[] };

/**
 * Splits records into pages, keeping each stored page whose records are all still there, in order
 * and untouched. One changed record therefore costs at most two pages, wherever it lies.
 */
export function paginate(
  records: readonly object[],
  storedPageFrom: (first: object) => Page | undefined,
): Page[] {
  const pages: Page[] = [];
  let loose: object[] = [];
  function bindLoose(): void {
    for (let start = 0; start < loose.length; start += PAGE_SIZE) {
      pages.push({ records: loose.slice(start, start + PAGE_SIZE) });
    }
    loose = [];
  }

  let index = 0;
  for (let record = records[index]; record; record = records[index]) {
    const stored = storedPageFrom(record);
    if (stored?.records.every((other, offset) => other === records[index + offset])) {
      bindLoose();
      pages.push(stored);
      index += stored.records.length;
      continue;
    }
    // New records first fill the page before them, or every tap would leave a page of its own.
    const previous = pages.at(-1);
    if (loose.length === 0 && previous && previous.records.length < PAGE_SIZE) {
      loose = [...previous.records];
      pages.pop();
    }
    loose.push(record);
    index++;
  }
  bindLoose();
  return pages;
}
