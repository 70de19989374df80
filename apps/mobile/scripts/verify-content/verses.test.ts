import { checkVerses } from "./verses";

// Everyday sentences stand in for verses, so that no test holds an altered one.
const tanzil = {
  "1:1": { simple: "أَمَّا بَعْدُ جَاءَ زَيْدٌ" },
  "1:2": { simple: "عَل\u0651\u064eمَ الْوَلَدَ" },
};
const second = tanzil["1:2"].simple;
const passage = {
  sura: 1,
  firstVerse: 1,
  lastVerse: 2,
  opening: "أَمَّا بَعْدُ",
  verses: ["جَاءَ زَيْدٌ", second],
};

test("a passage passes when its opening and verses are verbatim", () => {
  expect(checkVerses(passage, tanzil)).toEqual([]);
});

test.each([
  ["one changed letter", second.replace("د", "ذ"), "verse 1:2, word 2"],
  ["one changed vowel", second.replace("دَ", "دُ"), "verse 1:2, word 2"],
  ["one dropped vowel", second.replace("دَ", "د"), "verse 1:2, word 2"],
  ["one added vowel", second.replace("ا", "اَ"), "verse 1:2, word 2"],
  ["reordered marks", second.normalize(), "another order"],
])("%s fails", (_, verse, problem) => {
  expect(checkVerses({ ...passage, verses: [passage.verses[0], verse] }, tanzil)).toEqual([
    expect.stringContaining(problem),
  ]);
});

test.each([
  ["a changed opening", { opening: "أَمَّا بَعْدَ" }, "verse 1:1, word 2"],
  ["a missing verse", { verses: [passage.verses[0]] }, "number of verses"],
  ["an unknown verse", { firstVerse: 3, lastVerse: 3, verses: [second] }, "not in the reference"],
])("%s fails", (_, change, problem) => {
  expect(checkVerses({ ...passage, ...change }, tanzil)).toEqual([
    expect.stringContaining(problem),
  ]);
});
