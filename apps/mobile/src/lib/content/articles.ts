import verseRecords from "@/assets/content/article-verses.json";
import articleFile from "@/assets/content/articles.json";

import type { Localized } from "./types";

export type Book = {
  id: string;
  title: Localized;
  author: Localized;
  /** The author's own school, as an adjective. */
  school: Localized;
  diedAH: number;
};

/** A passage of a classical book: the book's id and a topic, as in `mughni:delay`. */
export type PassageId = string;

export type Verse = {
  sura: number;
  /** The name alone, without the word "sura". */
  suraName: Localized;
  number: number;
  /** Tanzil's simple text. */
  text: string;
  translation: string;
};

export type Evidence = {
  kind: "verse" | "hadith";
  /** A verse's sura and number, as in `2:184`, or a narration's id. */
  id: string;
  shows: Localized;
};

type JuristView = { heldBy: Localized; text: Localized; sources: PassageId[] };

/** A question on which the jurists differ. */
export type Difference = {
  question: Localized;
  views: JuristView[];
  /** What must be read with the views, such as a conflict between the books. */
  note?: { text: Localized; sources: PassageId[] };
};

export type Article = {
  id: string;
  order: number;
  title: Localized;
  answer: Localized;
  /** Paragraphs that follow the answer, if any. */
  body: Localized[];
  /** What the answer and the body rest on. */
  sources: PassageId[];
  evidence: Evidence[];
  /** Empty where the jurists agree. */
  differences: Difference[];
};

const content = articleFile as { viewsNotice: Localized; books: Book[]; articles: Article[] };
const verses: Verse[] = verseRecords;
const inOrder = [...content.articles].sort((a, b) => a.order - b.order);

/** Belongs beside any views: they are mostly the early imams', and the app gives no ruling. */
export const viewsNotice: Localized = content.viewsNotice;

export function articles(): readonly Article[] {
  return inOrder;
}

export function findArticle(id: string): Article | undefined {
  return inOrder.find((article) => article.id === id);
}

export function findVerse(id: string): Verse | undefined {
  return verses.find((verse) => `${verse.sura}:${verse.number}` === id);
}

/** The books that the passages come from, each once, oldest first. */
export function booksOf(passages: readonly PassageId[]): Book[] {
  return content.books.filter((book) => passages.some((id) => id.startsWith(`${book.id}:`)));
}

/** Every passage that an article cites, each once. */
export function citedPassages(article: Article): PassageId[] {
  const ofDifferences = article.differences.flatMap(({ views, note }) => [
    ...views.flatMap((view) => view.sources),
    ...(note?.sources ?? []),
  ]);
  return [...new Set([...article.sources, ...ofDifferences])];
}
