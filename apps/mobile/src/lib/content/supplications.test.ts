import { z } from "zod";

import supplicationHadiths from "@/assets/content/supplication-hadiths.json";
import records from "@/assets/content/supplications.json";

import { findHadith } from "./hadiths";
import { standingOf } from "./standing";
import { findSupplication, supplicationsOf } from "./supplications";

const all = [...supplicationsOf("morning"), ...supplicationsOf("evening")];

const text = z.string().min(1);
const count = z.int().positive();
const localized = z.strictObject({ ar: text, en: text });
const passage = z.strictObject({
  sura: count,
  suraName: localized,
  firstVerse: count,
  lastVerse: count,
  opening: text,
  verses: z.array(text).min(1),
});
const supplication = z.strictObject({
  id: text,
  period: z.enum(["morning", "evening"]),
  title: localized,
  textAr: text,
  // The interface font has no macrons or dotted consonants.
  transliteration: z.string().regex(/^[a-zâîû‘’ .,:\n-]+$/i),
  translation: text,
  target: count,
  quran: passage.nullable(),
  note: localized.nullable(),
  hadithId: text,
  audioFile: z.string().regex(/^OD-\d{3}(-\d)?\.mp3$/),
});

test.each(all)("$id is whole and is found by its id", (item) => {
  expect(supplication.safeParse(item).error).toBeUndefined();
  expect(findSupplication(item.id)).toBe(item);
});

test("there are 25 in the morning and 23 in the evening, each with an id of its own", () => {
  expect(supplicationsOf("morning")).toHaveLength(25);
  expect(supplicationsOf("evening")).toHaveLength(23);
  expect(new Set(all.map(({ id }) => id)).size).toBe(48);
});

test("the ids that stored data and backups hold stay as they are", () => {
  const shared = `ayat-al-kursi al-ikhlas al-falaq al-nas dominion by-you-we-live
    sayyid-al-istighfar witness every-blessing health allah-is-enough pardon-and-wellbeing
    knower-of-the-unseen nothing-can-harm contentment ya-hayyu-ya-qayyum fitra tahlil-ten
    blessings-on-the-prophet tasbih`;
  const idsOf = (period, own) => `${shared} ${own}`.split(/\s+/).map((slug) => `${period}-${slug}`);

  expect(new Set(all.map(({ id }) => id))).toEqual(
    new Set([
      ...idsOf(
        "morning",
        "good-of-the-day useful-knowledge number-of-his-creation tahlil-hundred istighfar",
      ),
      ...idsOf("evening", "end-of-al-baqara good-of-the-night perfect-words"),
    ]),
  );
});

test.each(["morning-perfect-words", "ayat-al-kursi", ""])("%j finds nothing", (id) => {
  expect(findSupplication(id)).toBeUndefined();
});

test("a passage's plain text is its opening, then its verses", () => {
  const { textAr, quran } = findSupplication("evening-end-of-al-baqara");
  expect(textAr).toBe(`${quran.opening}\n${quran.verses[0]} ${quran.verses[1]}`);
});

test("every item has its narration, and every narration its item", () => {
  expect(new Set(all.map(({ hadithId }) => hadithId))).toEqual(
    new Set(supplicationHadiths.map(({ id }) => id)),
  );
});

test("every item has a recording of its own", () => {
  expect(new Set(records.map(({ audioFile }) => audioFile)).size).toBe(33);
});

test("graders disagree on 11 items", () => {
  const disputed = records.filter(
    ({ hadithId }) => standingOf(findHadith(hadithId).gradings) === "disputed",
  );
  expect(disputed.map(({ order }) => order)).toEqual([12, 13, 14, 15, 16, 17, 21, 23, 24, 27, 29]);
});

test("every supplication is fully vowelled", () => {
  // Alifs, long vowels and a lam that merges into the next letter take no mark.
  const silent = /[اآى]|(?<=\u064f)و|(?<=\u0650)ي|ل(?=\p{L}\u0651)/gu;
  const bare = /\p{L}(?!\u0651?[\u064b-\u0650\u0652])/u;
  const words = records.flatMap(({ textAr }) => textAr?.split(" ") ?? []);

  expect(words.filter((word) => bare.test(word.replace(silent, "-")))).toEqual([]);
});
