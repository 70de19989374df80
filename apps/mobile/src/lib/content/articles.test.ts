import hadithRecords from "@/assets/content/article-hadiths.json";
import verseRecords from "@/assets/content/article-verses.json";
import articleFile from "@/assets/content/articles.json";

import { articles, booksOf, citedPassages, findArticle, findVerse } from "./articles";
import { findHadith } from "./hadiths";

const citedIds = (kind) => [
  ...new Set(
    articles()
      .flatMap((article) => article.evidence)
      .filter((evidence) => evidence.kind === kind)
      .map((evidence) => evidence.id),
  ),
];

function localizedIn(value) {
  if (typeof value !== "object" || value === null) return [];
  return "ar" in value || "en" in value ? [value] : Object.values(value).flatMap(localizedIn);
}

describe("the articles", () => {
  it("come in order, each under an id of its own", () => {
    expect(articles().map(({ order }) => order)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
    expect(articles().map(({ id }) => findArticle(id))).toEqual(articles());
  });

  it.each(["fidya", "menstruation", "intention", "forbidden-days"])(
    "include %s, which other screens link to",
    (id) => expect(findArticle(id)?.id).toBe(id),
  );

  it("have nothing under an unknown id", () => {
    expect(findArticle("constructor")).toBeUndefined();
    expect(findVerse("2:1")).toBeUndefined();
  });

  it("cite every bundled verse and no other", () => {
    expect(citedIds("verse").sort().map(findVerse)).toEqual(verseRecords);
  });

  it("cite every narration in their file, and each one opens", () => {
    const opened = citedIds("hadith").map((id) => findHadith(id)?.id);
    expect(opened.sort()).toEqual(hadithRecords.map(({ id }) => id).sort());
  });

  it("say everything in both languages, each in its own script", () => {
    const texts = localizedIn([articleFile, hadithRecords, verseRecords]);
    expect(texts.length).toBeGreaterThan(200);
    for (const { ar, en } of texts) {
      // Digits in the Arabic would not follow the user's choice of numerals.
      expect(ar).toMatch(/^[^a-z\p{N}]+$/iu);
      expect(en.replaceAll("ﷺ", "")).toMatch(/^\P{Script=Arabic}+$/u);
    }
  });
});

describe.each(articles())("$id", (article) => {
  it("gives its evidence and its sources", () => {
    expect(article.sources).not.toEqual([]);
    expect(article.evidence).not.toEqual([]);
    for (const { kind } of article.evidence) expect(["verse", "hadith"]).toContain(kind);
    for (const id of citedPassages(article)) expect(booksOf([id])).toHaveLength(1);
  });

  it("gives at least two views of any difference, each with a source", () => {
    const lacking = article.differences.filter(
      ({ views }) => views.length < 2 || views.some((view) => view.sources.length === 0),
    );
    expect(lacking).toEqual([]);
  });
});

describe("booksOf", () => {
  it("names each book once, oldest first", () => {
    const books = booksOf(["majmu:delay", "hubayra:duty", "hubayra:duty-2"]);
    expect(books.map((book) => book.author.en)).toEqual(["Ibn Hubayra", "al-Nawawi"]);
  });
});
