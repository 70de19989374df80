import { array, assert, constantFrom, property } from "fast-check";

import { standingOf } from "./standing";

const standing = (grades) => standingOf(grades.map((grade) => ({ grade })));

test.each([
  [[], "ungraded"],
  [["other"], "ungraded"],
  [["sound", "sound", "other"], "sound"],
  [["good"], "good"],
  [["sound", "sound", "good"], "good"],
  [["weak", "other"], "weak"],
  [["fabricated"], "weak"],
  [["weak", "weak", "good"], "disputed"],
  [["sound", "fabricated"], "disputed"],
])("%j is %s", (grades, expected) => {
  expect(standing(grades)).toBe(expected);
});

test("no number of favourable verdicts hides a weak one", () => {
  const grades = array(constantFrom("sound", "good", "weak", "fabricated", "other"));
  assert(
    property(grades, grades, (before, after) => {
      expect(["weak", "disputed"]).toContain(standing([...before, "weak", ...after]));
    }),
    { seed: 1448 },
  );
});
