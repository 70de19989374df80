import MiniSearch from "minisearch";

import { articles } from "./articles";
import type { Article } from "./articles";
import { articleLines } from "./search-lines";
import type { ArticleLine, ArticlePart } from "./search-lines";
import { indexTerms, queryTerms, splitAtWords, words } from "./search-terms";
import type { Localized } from "./types";

/** A match is always whole words, because a style change inside an Arabic word breaks its joins. */
type Segment = { text: string; matched: boolean };

type MatchedLine = Omit<ArticleLine, "text"> & { segments: Segment[] };

export type ArticleMatch = {
  article: Article;
  /** In the language asked for, whether or not it matches. */
  title: Segment[];
  /** Every other matching line, best first. Its language is that of the words it matched. */
  lines: MatchedLine[];
};

/** `subject` is what the title comes to as a query, in each language. */
type Entry = { id: string; article: Article; lines: ArticleLine[]; subject: string[] };

const WEIGHTS: Record<ArticlePart, number> = {
  title: 8,
  answer: 2,
  body: 1,
  view: 1,
  evidence: 1,
  verse: 0.3,
  hadith: 0.3,
};

const termsByWord = new Map<string, string[]>();
let index: MiniSearch<Entry> | undefined;

/**
 * The articles that hold every word of the query, or failing that the most words, best first.
 * Both languages are searched, and lines in `language` come first.
 */
export function searchArticles(query: string, language: keyof Localized): ArticleMatch[] {
  const terms = queryTerms(query);
  if (terms.length === 0) return [];

  index ??= buildIndex();
  // A word such as قضاء is in many titles, and the article about nothing else should lead.
  const asked = terms.join();
  const results = index.search(query, {
    boostDocument: (_id, _term, entry) => ((entry as Entry).subject.includes(asked) ? 2 : 1),
  });
  const mostTerms = Math.max(...results.map((result) => result.queryTerms.length));

  return results
    .filter((result) => result.queryTerms.length === mostTerms)
    .map(({ article, lines }) => toMatch(article, lines, terms, language));
}

function buildIndex(): MiniSearch<Entry> {
  const built = new MiniSearch<Entry>({
    fields: Object.keys(WEIGHTS),
    storeFields: ["article", "lines", "subject"],
    tokenize: words,
    processTerm: termsOf,
    searchOptions: {
      tokenize: queryTerms,
      processTerm: (term) => term,
      prefix: true,
      boost: WEIGHTS,
    },
  });
  built.addAll(articles().map(toEntry));
  return built;
}

function toEntry(article: Article): Entry {
  const lines = articleLines(article);
  const fields: Partial<Record<ArticlePart, string>> = {};
  for (const { part, text } of lines) fields[part] = `${fields[part] ?? ""} ${text}`;
  const subject = Object.values(article.title).map((title) => queryTerms(title).join());
  return { ...fields, id: article.id, article, lines, subject };
}

/** Highlighting asks about the same words at every keystroke, so their terms are remembered. */
function termsOf(word: string): string[] {
  const terms = termsByWord.get(word) ?? indexTerms(word);
  termsByWord.set(word, terms);
  return terms;
}

function finds(term: string, word: string): boolean {
  return termsOf(word).some((indexed) => indexed.startsWith(term));
}

function toMatch(
  article: Article,
  lines: ArticleLine[],
  terms: string[],
  language: keyof Localized,
): ArticleMatch {
  const ranked = lines
    .filter((line) => line.part !== "title" || line.language !== language)
    .map((line) => {
      const lineWords = words(line.text);
      const found = terms.filter((term) => lineWords.some((word) => finds(term, word))).length;
      return { line, found, foreign: Number(line.language !== language) };
    })
    .filter(({ found }) => found > 0)
    .sort((a, b) => a.foreign - b.foreign || b.found - a.found);

  return {
    article,
    title: highlight(article.title[language], terms),
    lines: ranked.map(({ line: { text, ...line } }) => ({
      ...line,
      segments: highlight(text, terms),
    })),
  };
}

function highlight(line: string, terms: string[]): Segment[] {
  const segments: Segment[] = [];
  splitAtWords(line).forEach((text, place) => {
    const matched = place % 2 === 1 && terms.some((term) => finds(term, text));
    const last = segments.at(-1);
    if (last?.matched === matched) last.text += text;
    else if (text) segments.push({ text, matched });
  });
  return segments;
}
