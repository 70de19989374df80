import type { Grading, Standing } from "./types";

/**
 * Never picks the kinder verdict: one rejection beside one acceptance is a dispute, and a
 * narration is sound only when no grader puts it lower. Remarks that are not verdicts on the
 * narration ("other") do not count either way.
 */
export function standingOf(gradings: readonly Pick<Grading, "grade">[]): Standing {
  const grades = new Set(gradings.map(({ grade }) => grade));
  const accepted = grades.has("sound") || grades.has("good");
  const rejected = grades.has("weak") || grades.has("fabricated");

  if (rejected) return accepted ? "disputed" : "weak";
  if (grades.has("good")) return "good";
  return accepted ? "sound" : "ungraded";
}
