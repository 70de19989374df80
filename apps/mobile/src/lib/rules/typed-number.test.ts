import { readTypedNumber } from "./typed-number";

const read = (typed) => readTypedNumber(typed, { min: 1, max: 9_999_999 });

test.each([
  ["٧", 7],
  ["۱۲", 12],
  ["৩০", 30],
  ["２9", 29],
  ["\u200f ٢٦١\u061c\u00a0", 261],
  ["+007", 7],
  ["٤٬٢٥٢", 4252],
  ["4,252", 4252],
  ["4.252", 4252],
  ["21\u202f260", 21_260],
  ["1,000,000", 1_000_000],
  ["1,25,000", 125_000],
])("%j reads as %d", (typed, value) => {
  expect(read(typed)).toBe(value);
});

test.each([
  [" \u200e", "empty"],
  ["-3", "tooSmall"],
  ["−٣", "tooSmall"],
  ["0", "tooSmall"],
  ["2.5", "notWhole"],
  ["٢٫٥٠٠", "notWhole"],
  ["0.500", "notWhole"],
  ["1,25", "notWhole"],
  ["1,234.567", "notNumber"],
  ["1e3", "notNumber"],
  ["ثلاثة", "notNumber"],
  ["10000000", "tooLarge"],
])("%j is refused as %s", (typed, problem) => {
  expect(read(typed)).toBe(problem);
});
