import { SETTLED_VOWELS } from "./settled-vowels";

const MARKS = /\p{M}/gu;
const TATWEEL = "\u0640";

/** Punctuation and layout are the editor's, not the text's, so only words are compared. */
function wordsOf(text: string): string[] {
  // NFKC writes out the ﷺ sign and puts each letter's marks in one order.
  const plain = text.normalize("NFKC").replaceAll(TATWEEL, "");
  return plain.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

export function bareWordsOf(text: string): string[] {
  return wordsOf(text).map((word) => word.replace(MARKS, ""));
}

function marksByLetter(word: string): string[] {
  // Older typing puts a letter's marks on the alif after it: لاَ for لَا, and علماً for علمًا.
  return word.replace(/(?<=.)ا(\p{M}+)/gu, "$1ا").split(/\P{M}/u);
}

/** We may add a mark that the reference leaves out, but may not drop or change one. */
function keepsVowels(ours: string, theirs: string): boolean {
  const ourMarks = marksByLetter(ours);
  return marksByLetter(theirs).every((marks, place) =>
    [...marks].every((mark) => ourMarks[place]?.includes(mark)),
  );
}

function isSettled(subject: string, ours: string, theirs: string): boolean {
  return SETTLED_VOWELS.some(
    (settled) =>
      settled.subject === subject &&
      settled.ours.normalize() === ours &&
      settled.theirs.normalize() === theirs,
  );
}

export function compareValue(subject: string, ours: unknown, theirs: unknown): string[] {
  const [ourValue, theirValue] = [ours, theirs].map((value) => JSON.stringify(value) ?? "nothing");
  return ourValue === theirValue
    ? []
    : [`${subject}: we have ${ourValue}, the reference has ${theirValue}`];
}

/** Reports only the first difference, since one missing word shifts all that follow. */
function compareWords(subject: string, ours: string[], theirs: string[]): string[] {
  const longer = ours.length > theirs.length ? ours : theirs;
  const place = longer.findIndex((_, index) => ours[index] !== theirs[index]);
  return place < 0 ? [] : compareValue(`${subject}, word ${place + 1}`, ours[place], theirs[place]);
}

/** Character for character, as Tanzil's terms require. */
export function compareVerbatim(subject: string, ours: string, theirs: string): string[] {
  if (ours !== theirs && ours.normalize() === theirs.normalize()) {
    return [`${subject}: looks the same, but its marks are in another order (shadda goes first)`];
  }
  return compareWords(subject, ours.split(" "), theirs.split(" "));
}

/** The same letters in the same words, and no vowel conflict that has not been settled. */
export function compareWording(subject: string, ours: string, theirs: string): string[] {
  const letterProblems = compareWords(subject, bareWordsOf(ours), bareWordsOf(theirs));
  if (letterProblems.length > 0) return letterProblems;

  const theirWords = wordsOf(theirs);
  return wordsOf(ours).flatMap((word, place) => {
    const theirWord = theirWords[place] ?? "";
    return keepsVowels(word, theirWord) || isSettled(subject, word, theirWord)
      ? []
      : compareValue(`${subject}, unsettled vowels in word ${place + 1}`, word, theirWord);
  });
}
