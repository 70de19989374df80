import { z } from "zod";

import articleHadiths from "@/assets/content/article-hadiths.json";
import supplicationHadiths from "@/assets/content/supplication-hadiths.json";

import { findHadith } from "./hadiths";

const ids = [...supplicationHadiths, ...articleHadiths].map(({ id }) => id);

const arabic = z.string().regex(/^[^a-z]+$/i);
const english = z.string().regex(/^[^\u0600-\u06ff]+$/);
const localized = z.strictObject({ ar: arabic, en: english });
const grading = z.strictObject({
  grader: localized,
  grade: z.enum(["sound", "good", "weak", "fabricated", "other"]),
  verdict: localized,
  secondHand: z.boolean(),
});
const hadith = z.strictObject({
  id: z.string(),
  text: arabic,
  translation: english,
  collection: localized,
  number: z
    .string()
    .regex(/^\d+(\/\d+)?$/)
    .nullable(),
  narrator: localized,
  context: localized,
  sayingOf: z.enum(["prophet", "companion", "successor"]),
  inSahih: z.boolean(),
  gradings: z.array(grading).min(1),
});

test.each(ids)("%s is whole, with its collection and graders named", (id) => {
  expect(hadith.safeParse(findHadith(id)).error).toBeUndefined();
});

test("an id stands once across both files", () => {
  expect(ids).toEqual([...new Set(ids)]);
});

test("al-Bukhari's other book does not count as one of the two Sahihs", () => {
  expect(findHadith("bukhari:6306").inSahih).toBe(true);
  expect(findHadith("muslim:2692").inSahih).toBe(true);
  expect(findHadith("adab-mufrad:1199").inSahih).toBe(false);
});

test.each(["bukhari:0", "", "constructor"])("%j finds nothing", (id) => {
  expect(findHadith(id)).toBeUndefined();
});
