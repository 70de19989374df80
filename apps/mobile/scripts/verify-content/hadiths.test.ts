import { checkHadith } from "./hadiths";

const reference = {
  links: [],
  hadiths: {
    "malik:9": {
      number: "Book 2, Hadith 5",
      text_ar: "جَاءَ زَيْدٌ",
      saying_of: "companion",
      grades: [
        { grader: "Al-Albani", grade: "Daif Isnaad", class: "weak", basis: "dataset" },
        { grader: "Ibn Baz", grade: "رواه بإسناد حسن", class: "good", basis: "quoted_from_work" },
        { grader: "Muslim", grade: "Daif", class: "weak", basis: "dataset_doubtful_attribution" },
      ],
    },
  },
};
const grading = (grader, grade, ar) => ({ grader, grade, verdict: { ar }, secondHand: false });
const albani = grading("albani", "weak", "ضعيف الإسناد");
const ibnBaz = grading("ibn-baz", "good", "بإسناد حسن");
const record = {
  id: "malik:9",
  collection: "malik",
  number: "2/5",
  text: "«جَاءَ زَيْدٌ».",
  sayingOf: "companion",
  gradings: [ibnBaz, albani],
};

test("a faithful record passes without the doubtful attribution", () => {
  expect(checkHadith(record, reference)).toEqual([]);
});

test.each([
  ["malik:10: not in the reference", { id: "malik:10" }],
  ["word 2", { text: "جَاءَ رَيْدٌ" }],
  ["collection", { collection: "muslim" }],
  ["number", { number: "2/6" }],
  ["saying of", { sayingOf: "prophet" }],
  ["omits Al-Albani", { gradings: [ibnBaz] }],
  ["albani: not in the reference", { gradings: [ibnBaz, albani, albani] }],
  [
    "muslim: not in the reference",
    { gradings: [ibnBaz, albani, grading("muslim", "weak", "ضعيف")] },
  ],
  ["albani, grade", { gradings: [ibnBaz, { ...albani, grade: "good" }] }],
  ["albani, second-hand", { gradings: [ibnBaz, { ...albani, secondHand: true }] }],
  ["albani, verdict", { gradings: [ibnBaz, grading("albani", "weak", "ضعيف")] }],
  ["ibn-baz, verdict", { gradings: [grading("ibn-baz", "good", "بإسناد صحيح"), albani] }],
])("reports %s", (problem, change) => {
  expect(checkHadith({ ...record, ...change }, reference)).toEqual([
    expect.stringContaining(problem),
  ]);
});

test("a supplication's narration must be disputed exactly when the item is", () => {
  const linked = (graders_disagree) => ({
    ...reference,
    links: [{ order: 7, primary: "malik:9", graders_disagree }],
  });

  expect(checkHadith(record, linked(true))).toEqual([]);
  expect(checkHadith(record, linked(false))).toEqual([expect.stringContaining("7, disputed")]);
});
