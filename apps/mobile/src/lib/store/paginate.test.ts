import * as fc from "fast-check";

import { PAGE_SIZE, paginate } from "./paginate";

const recordsOf = (length) => Array.from({ length }, () => ({}));

function createShelf(length) {
  const records = recordsOf(length);
  let lastId = 0;
  const shelf = {
    records,
    pages: [],
    /** Returns how many records had to be written. */
    save() {
      const stored = new Map(shelf.pages.map((page) => [page.records[0], page]));
      const pages = paginate(records, (first) => stored.get(first));
      shelf.pages = pages.map((page) => ({ id: ++lastId, ...page }));
      return pages.flatMap((page) => (page.id ? [] : page.records)).length;
    },
  };
  shelf.save();
  return shelf;
}

test("any edit keeps every record in order, and writes one page's worth", () => {
  const edit = fc.tuple(fc.nat(), fc.nat(1), fc.nat(6));
  fc.assert(
    fc.property(fc.nat(450), fc.array(edit, { maxLength: 40, size: "max" }), (length, edits) => {
      const shelf = createShelf(length);
      for (const [at, removed, added] of edits) {
        shelf.records.splice(at % (shelf.records.length + 1), removed, ...recordsOf(added));
        expect(shelf.save()).toBeLessThanOrEqual(PAGE_SIZE + added);
        const held = shelf.pages.flatMap(({ records }) => records);
        expect(held).toHaveLength(shelf.records.length);
        expect(held.every((record, index) => record === shelf.records[index])).toBe(true);
        const sizes = shelf.pages.map(({ records }) => records.length);
        expect(sizes.filter((size) => size < 1 || size > PAGE_SIZE)).toEqual([]);
      }
      expect(shelf.save()).toBe(0);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  ["at the end", () => Infinity],
  ["at the start", () => 0],
  ["in the middle of a full page, as daily logs are", (day) => 1 + day],
])("records added one by one %s leave no trail of small pages", (_, place) => {
  const shelf = createShelf(300);
  for (let day = 0; day < 30; day++) {
    shelf.records.splice(place(day), 0, {});
    shelf.save();
  }
  expect(shelf.pages).toHaveLength(4);
});
