import { readFileSync } from "node:fs";
import { join } from "node:path";

import { articles, booksOf, citedPassages, findVerse } from "@/lib/content/articles";
import type { Evidence, PassageId } from "@/lib/content/articles";

import { compareVerbatim } from "./compare";
import type { Reference } from "./reference";

type FiqhReference = Pick<Reference, "verses" | "hadiths"> & {
  passages: Record<PassageId, { work: string; author: string }>;
};

/** Lists where the articles' verses, citations and evidence disagree with the reference. */
export function checkArticles(referenceDir: string): string[] {
  const read = <T>(file: string): T =>
    JSON.parse(readFileSync(join(referenceDir, "fiqh", file), "utf8"));
  const reference: FiqhReference = {
    verses: read<Pick<FiqhReference, "verses">>("quran.json").verses,
    passages: read("passages.json"),
    hadiths: read("hadiths.json"),
  };

  return articles().flatMap((article) =>
    [
      ...article.evidence.flatMap((evidence) => checkEvidence(evidence, reference)),
      ...citedPassages(article).flatMap((id) => checkPassage(id, reference)),
    ].map((problem) => `article ${article.id}: ${problem}`),
  );
}

function checkEvidence({ kind, id }: Evidence, reference: FiqhReference): string[] {
  if (kind === "hadith") {
    return id in reference.hadiths ? [] : [`narration ${id} is not in the reference`];
  }
  const verse = findVerse(id);
  const tanzil = reference.verses[id];
  if (!verse) return [`verse ${id} is not bundled`];
  if (!tanzil) return [`verse ${id} is not in the reference`];
  return compareVerbatim(`verse ${id}`, verse.text, tanzil.simple);
}

function checkPassage(id: PassageId, reference: FiqhReference): string[] {
  const [book] = booksOf([id]);
  const passage = reference.passages[id];
  if (!book) return [`passage ${id} names no known book`];
  if (!passage) return [`passage ${id} is not in the reference`];

  // The reference writes both hamza and ayn as a plain apostrophe.
  const named = `${book.title.en} by ${book.author.en} (d. ${book.diedAH} AH), ${book.school.en}`;
  const actual = `${passage.work} by ${passage.author}`;
  return named.replace(/[‘’]/g, "'") === actual
    ? []
    : [`passage ${id} is from ${actual}, not ${named}`];
}
