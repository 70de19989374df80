import type { QuranPassage } from "@/lib/content/types";

import { compareValue, compareVerbatim } from "./compare";
import type { Reference } from "./reference";

export function checkVerses(passage: QuranPassage, tanzil: Reference["verses"]): string[] {
  const { sura, firstVerse, lastVerse, opening, verses } = passage;

  return [
    ...compareValue(`sura ${sura}, number of verses`, verses.length, lastVerse - firstVerse + 1),
    ...verses.flatMap((verse, index) => {
      const number = firstVerse + index;
      const key = `${sura}:${number}`;
      const expected = tanzil[key]?.simple;
      if (!expected) return [`verse ${key}: not in the reference`];
      // Tanzil keeps a sura's basmala at the head of its first verse.
      const text = number === 1 ? `${opening} ${verse}` : verse;
      return compareVerbatim(`verse ${key}`, text, expected);
    }),
  ];
}
