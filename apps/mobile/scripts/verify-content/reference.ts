import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { Grade } from "@/lib/content/types";

/** `type` is 0 for both periods, 1 for the morning and 2 for the evening. */
export type ListedItem = { order: number; content: string; count: number; type: 0 | 1 | 2 };

type Erratum = { order: number; published: string; proposed: string };

export type NarrationLink = {
  order: number;
  primary: string;
  hadiths: { key: string; words_not_in_hadith?: string[] }[];
  graders_disagree: boolean;
  count_stated_in: string[] | null;
  time_of_day_stated_in: string[];
};

export type ReferenceGrade = { grader: string; grade: string | null; class: Grade; basis: string };

type ReferenceHadith = {
  number: string | null;
  text_ar: string;
  saying_of: string | null;
  grades: ReferenceGrade[];
};

export type Reference = {
  list: ListedItem[];
  errata: Erratum[];
  links: NarrationLink[];
  verses: Record<string, { simple: string }>;
  hadiths: Record<string, ReferenceHadith>;
};

export function readReference(folder: string): Reference {
  const read = <T>(path: string): T => JSON.parse(readFileSync(join(folder, path), "utf8"));

  return {
    list: read("adhkar/ar.json"),
    errata: read<Pick<Reference, "errata">>("adhkar/errata.json").errata,
    links: read<Pick<Reference, "links">>("hadith/links.json").links,
    verses: read<Pick<Reference, "verses">>("fiqh/quran.json").verses,
    hadiths: {
      ...read<Reference["hadiths"]>("hadith/hadiths.json"),
      ...read<Reference["hadiths"]>("fiqh/hadiths.json"),
    },
  };
}
