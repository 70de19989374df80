import { compareWording } from "./compare";

describe("compareWording", () => {
  test.each([
    ["punctuation and direction marks", "قَالَ: «نَعَمْ».", 'قَالَ ـ \u200f"\u200f نَعَمْ\n" .'],
    ["marks that the reference leaves out", "الْمُلْكُ", "الملْك"],
    ["marks typed on a following alif", "لَا عِلْمًا إِلَّا", "لاَ عِلْماً إِلاَّ"],
    ["the blessing written out", "مُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ", "مُحَمَّدٍ ﷺ"],
  ])("accepts %s", (_, ours, theirs) => {
    expect(compareWording("item", ours, theirs)).toEqual([]);
  });

  test.each([
    ["a changed letter", "كتب إلى ريد", 3],
    ["another hamza", "كتب الى زيد", 2],
    ["ya for alif maqsura", "كتب إلي زيد", 2],
    ["a missing word", "كتب إلى", 3],
    ["an added word", "كتب إلى زيد أمس", 4],
    ["joined words", "كتب إلىزيد", 2],
  ])("names the place of %s", (_, ours, place) => {
    expect(compareWording("item", ours, "كتب إلى زيد")).toEqual([
      expect.stringContaining(`item, word ${place}:`),
    ]);
  });

  test("lists every changed or dropped vowel", () => {
    expect(compareWording("item", "كُتِبَ إِلَى زَيْد", "كَتَبَ إِلَى زَيْدٍ")).toEqual([
      expect.stringContaining("unsettled vowels in word 1"),
      expect.stringContaining("unsettled vowels in word 3"),
    ]);
  });

  test("a settled conflict passes only in its own text and reading", () => {
    expect(compareWording("tirmidhi:3388", "فَالِجٍ", "فَالَجِ")).toEqual([]);
    expect(compareWording("tirmidhi:3388", "فَالُجٍ", "فَالَجِ")).toHaveLength(1);
    expect(compareWording("tirmidhi:1", "فَالِجٍ", "فَالَجِ")).toHaveLength(1);
  });
});
