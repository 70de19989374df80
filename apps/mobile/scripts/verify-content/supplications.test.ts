import { checkSupplications } from "./supplications";

const link = {
  order: 7,
  primary: "muslim:1",
  hadiths: [{ key: "muslim:1", words_not_in_hadith: [] }],
  count_stated_in: ["muslim:1"],
  time_of_day_stated_in: ["muslim:1"],
};
const reference = {
  list: [
    { order: 1, content: "مقدمة", count: 1, type: 0 },
    { order: 7, content: "جَاءَ زِيْدٌ", count: 3, type: 1 },
  ],
  errata: [{ order: 7, published: "زِيْدٌ", proposed: "زَيْدٌ" }],
  links: [link],
};
const record = {
  order: 7,
  periods: ["morning"],
  textAr: "جَاءَ زَيْدٌ",
  target: 3,
  note: null,
  hadithId: "muslim:1",
};

test("an item passes when it equals the list after its errata", () => {
  expect(checkSupplications([record], reference)).toEqual([]);
});

test.each([
  [{ textAr: "جَاءَ رَيْدٌ" }, "word 2"],
  [{ textAr: "جَاءَ زِيْدٌ" }, "unsettled vowels"],
  [{ target: 4 }, "target"],
  [{ periods: ["morning", "evening"] }, "periods"],
  [{ hadithId: "muslim:2" }, "narration"],
])("%j fails", (change, problem) => {
  expect(checkSupplications([{ ...record, ...change }], reference)).toEqual([
    expect.stringContaining(problem),
  ]);
});

test("a missing or repeated item fails", () => {
  const problems = [expect.stringContaining("orders")];
  expect(checkSupplications([], reference)).toEqual(problems);
  expect(checkSupplications([record, record], reference)).toEqual(problems);
});

test.each([
  ["wording", { hadiths: [{ key: "muslim:1", words_not_in_hadith: ["زيد"] }] }],
  ["count", { count_stated_in: ["ahmad:1"] }],
  ["time", { time_of_day_stated_in: [] }],
])("an item whose %s is not in its narration needs a note", (_, change) => {
  const departing = { ...reference, links: [{ ...link, ...change }] };
  const note = { ar: "تنبيه", en: "Note" };

  expect(checkSupplications([record], departing)).toEqual([expect.stringContaining("a note")]);
  expect(checkSupplications([{ ...record, note }], departing)).toEqual([]);
});
