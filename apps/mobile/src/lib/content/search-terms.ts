import { SYNONYMS } from "./search-synonyms";

/** An apostrophe or an invisible direction mark inside a word does not end it. */
const WORD = /([\p{L}\p{N}](?:[\p{L}\p{M}\p{N}\p{Cf}]|['‘’`´](?=\p{L}))*)/u;

/** The article with any particles before it. In الله and والد those letters belong to the word. */
const ARTICLE = /^(?![وفب]?ا?لله$|والد[هي]?$)[وف]?(?:[بك]?ال|لل)(?=..)/;
const CONJUNCTION = /^[وف](?=...)/;
const PREPOSITION = /^[بكل](?=...)/;

/** Words that frame a question, as opposed to naming its subject. */
const FILLERS = new Set(
  foldedWords(
    `ال هل ما ماذا من متى كم كيف في عن على إلى مع و أو أن إذا لا لم هو هي أنا حكم يجوز يجب
     a al am an and are can do does for have how i if in is it me missed must my of on or
     ruling should the to what when while who with`,
  ),
);

const SYNONYMS_BY_TERM = new Map(
  SYNONYMS.map(foldedWords).flatMap((group) => group.map((term) => [term, group] as const)),
);

/** Cuts text into pieces that join back into it. The words are at the odd indexes. */
export function splitAtWords(text: string): string[] {
  return text.split(WORD);
}

export function words(text: string): string[] {
  return splitAtWords(text).filter((_, index) => index % 2 === 1);
}

/** Every term that finds a word of an article. */
export function indexTerms(word: string): string[] {
  const terms = stems(fold(word)).flatMap((stem) => SYNONYMS_BY_TERM.get(stem) ?? stem);
  return [...new Set(terms)].filter(Boolean);
}

/** One term for each word that matters. Terms match as prefixes, so a plural loses its "s". */
export function queryTerms(query: string): string[] {
  const typed = foldedWords(query);
  const subjects = typed.filter((word) => !FILLERS.has(word));
  const terms = (subjects.length > 0 ? subjects : typed).map(
    (word) =>
      stems(word).find((stem) => SYNONYMS_BY_TERM.has(stem)) ??
      word.replace(ARTICLE, "").replace(/(...[^s])s$/, "$1"),
  );
  return [...new Set(terms)];
}

/** A one-letter particle looks like a word's own first letter, so both readings are given. */
function stems(folded: string): string[] {
  const bare = folded.replace(CONJUNCTION, "");
  return [folded, bare, bare.replace(PREPOSITION, ""), folded.replace(ARTICLE, "")];
}

function foldedWords(text: string): string[] {
  return words(text).map(fold).filter(Boolean);
}

/**
 * Decomposing parts a hamza from its seat and an accent from its letter, so both go with the vowel
 * marks. It would also spell ﷺ out as four words. Persian and Urdu keyboards have their own
 * ya, kaf and ha.
 */
function fold(word: string): string {
  return word
    .replace(/ﷺ/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{Ll}\p{Lo}\p{N}]/gu, "")
    .replace(/ٱ/g, "ا")
    .replace(/[يىی]ء?/g, "ي")
    .replace(/[ةۃہھ]/g, "ه")
    .replace(/ک/g, "ك");
}
