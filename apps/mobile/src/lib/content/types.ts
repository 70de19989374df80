export type Localized = { ar: string; en: string };

export type Period = "morning" | "evening";

export type QuranPassage = {
  sura: number;
  /** The name alone, without the word "sura". */
  suraName: Localized;
  firstVerse: number;
  lastVerse: number;
  /** The basmala or the seeking of refuge: it has a line of its own and no verse number. */
  opening: string;
  /** One entry for each verse from `firstVerse` to `lastVerse`, in Tanzil's simple text. */
  verses: string[];
};

export type Supplication = {
  /** The period and the slug, as in `morning-ayat-al-kursi`. Users' data holds these ids. */
  id: string;
  period: Period;
  title: Localized;
  /** For a Qur'an passage, the opening and the verses as plain text. */
  textAr: string;
  transliteration: string;
  translation: string;
  target: number;
  quran: QuranPassage | null;
  /** Where the count, the wording or the time of day is not that of the narration. */
  note: Localized | null;
  hadithId: string;
  audioFile: string;
};

/** An entry of `supplications.json`, which holds an item once however many periods it has. */
export type SupplicationRecord = Omit<Supplication, "id" | "period" | "textAr" | "quran"> & {
  slug: string;
  /** The item's place in the published list that it is checked against. */
  order: number;
  periods: Period[];
} & ({ textAr: string; quran?: undefined } | { quran: QuranPassage; textAr?: undefined });

export type Grade = "sound" | "good" | "weak" | "fabricated" | "other";

export type Grading = {
  grader: Localized;
  grade: Grade;
  /** The grader's own words, which often say more than `grade` does. */
  verdict: Localized;
  /** True when the verdict is known only through someone else's report of it. */
  secondHand: boolean;
};

/** What all of a narration's gradings come to, for its chip. */
export type Standing = "sound" | "good" | "weak" | "disputed" | "ungraded";

export type Hadith = {
  /** The collection's id and the narration's place in it, as in `muslim:2723b`. */
  id: string;
  /** The whole Arabic text, with its chain and any comment by the compiler. */
  text: string;
  /** English for the narration itself, from its last narrator on. */
  translation: string;
  collection: Localized;
  /** Western digits with no variant letter; book and hadith for the Muwatta', as in `18/54`. */
  number: string | null;
  narrator: Localized;
  context: Localized;
  sayingOf: "prophet" | "companion" | "successor";
  /** True for Sahih al-Bukhari and Sahih Muslim. */
  inSahih: boolean;
  gradings: Grading[];
};

/**
 * An entry of `supplication-hadiths.json` or `article-hadiths.json`. Each file is an array of
 * these, and an id stands in only one of them.
 */
export type HadithRecord = Omit<Hadith, "collection" | "inSahih" | "gradings"> & {
  collection: CollectionId;
  gradings: GradingRecord[];
};

/**
 * `verdict.ar` takes one of three forms:
 * - a short label in Arabic, word for word: "حسن صحيح", "إسناده حسن", "موقوف صحيح";
 * - an unbroken stretch of the grader's sentence, or of the report of it: "بإسناد جيد";
 * - "أخرجه في صحيحه" ("Included it in his Sahih"), the one grading of a narration in either
 *   Sahih, with its compiler as the grader and "sound" as the grade.
 */
export type GradingRecord = Omit<Grading, "grader"> & { grader: GraderId };

export type CollectionId =
  | "abudawud"
  | "adab-mufrad"
  | "ahmad"
  | "bukhari"
  | "hakim"
  | "ibnmajah"
  | "malik"
  | "muslim"
  | "tabarani"
  | "tabarani-kabir"
  | "tirmidhi";

export type GraderId =
  | "albani"
  | "arnauts"
  | "bashar-awwad"
  | "bukhari"
  | "dhahabi"
  | "hakim"
  | "haythami"
  | "ibn-baz"
  | "iraqi"
  | "mundhiri"
  | "muslim"
  | "nawawi"
  | "salim-hilali"
  | "shuayb-arnaut"
  | "tirmidhi"
  | "zubair-ali-zai";
