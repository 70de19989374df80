import * as fc from "fast-check";

import { articles, findArticle } from "./articles";
import { searchArticles } from "./search";
import { articleLines } from "./search-lines";

const ids = (query, language = "ar") =>
  searchArticles(query, language).map((match) => match.article.id);
const textOf = (segments) => segments.map((segment) => segment.text).join("");
const marked = (segments) => segments.filter((s) => s.matched).map((segment) => segment.text);
const linesFor = (query, language) => searchArticles(query, language).flatMap((m) => m.lines);
const markedWords = (query, language = "ar") =>
  linesFor(query, language).flatMap((line) => marked(line.segments));

describe("what a query finds", () => {
  it.each([
    ["الْفِدْيَةُ", "فدية"],
    ["فـــدية", "فدية"],
    ["فديه", "فدية"],
    ["والفدية", "فدية"],
    ["بالفدية", "فدية"],
    ["وللفدية", "فدية"],
    ["وبفدية", "فدية"],
    ["فدية الفدية فدية", "فدية"],
    ["ٱلفدیۃ", "فدية"],
    ["\u200f «فد\u200dية»؟ ", "فدية"],
    ["اطعام", "إطعام"],
    ["الايه", "الآية"],
    ["الحايض", "الحائض"],
    ["يجزيء", "يجزئ"],
    ["الاضحي", "الأضحى"],
    ["ﺻﻼﺓ", "صلاة"],
    ["FIDYA", "fidya"],
    ["the fidya", "fidya"],
    ["shaban", "Sha‘ban"],
    ["sha'ban", "Sha‘ban"],
    ["al-Shāfiʿī", "shafii"],
    ["periods", "period"],
  ])("is the same for %s as for %s", (typed, plain) => {
    expect(ids(plain)).not.toEqual([]);
    expect(searchArticles(typed, "ar")).toEqual(searchArticles(plain, "ar"));
  });

  it.each([
    ["فدية", "fidya"],
    ["كم مقدار الفدية؟", "fidya"],
    ["النية", "intention"],
    ["الدورة الشهرية", "menstruation"],
    ["ما حكم صيام الحامل", "pregnancy-nursing"],
    ["المتوفى", "deceased"],
    ["ستة شوال", "voluntary-first"],
    ["العيد", "forbidden-days"],
    ["fidyah", "fidya"],
    ["period", "menstruation"],
    ["Can I fast while breastfeeding?", "pregnancy-nursing"],
    ["missed prayers", "menstruation"],
    ["sick", "travel-illness"],
    ["my father died", "deceased"],
    ["deadline", "deadline"],
  ])("starts, for %s, with %s", (query, id) => expect(ids(query)[0]).toBe(id));

  it.each(articles())("starts with $id for its title in either language", ({ id, title }) => {
    expect([ids(title.ar, "ar")[0], ids(title.en, "en")[0]]).toEqual([id, id]);
  });

  it.each([
    ["أيام التشريق", "forbidden-days"],
    ["postnatal bleeding", "menstruation"],
  ])("keeps its article at every keystroke of %s", (query, id) => {
    for (let end = 1; end <= query.length; end++) expect(ids(query.slice(0, end))).toContain(id);
  });

  it("narrows with each word", () => {
    expect(ids("fidya").length).toBeGreaterThan(1);
    expect(ids("fidya barley")).toEqual(["fidya"]);
  });

  it("includes words under vowel marks, the article and attached particles", () => {
    expect(markedWords("فدية")).toEqual(expect.arrayContaining(["فِدْيَةٌ", "والفدية", "للفدية"]));
    expect(markedWords("قضاء")).toEqual(expect.arrayContaining(["بِالْقَضَاءِ", "بِقَضَاءِ", "قضاؤه"]));
  });

  it("does not take the start of the name of Allah for the article", () => {
    expect(markedWords("الله")).toContain("الله");
    expect(markedWords("الله")).not.toContain("لَهُ");
  });

  it("includes the words of verses and narrations", () => {
    expect(linesFor("تتقون", "ar").map((line) => line.part)).toEqual(["verse"]);
    expect(ids("Haruri")).toEqual(["menstruation"]);
    expect(linesFor("حيس", "ar").map((line) => line.part)).toEqual(["hadith"]);
  });

  it.each(["", "   ", "؟!", "ـــ", "(.*", "ماء", "xylophone", "constructor"])(
    "is nothing for %j",
    (query) => expect(searchArticles(query, "en")).toEqual([]),
  );
});

describe("what a match shows", () => {
  it("marks the title, and does not repeat it among the lines", () => {
    const [match] = searchArticles("fidya", "en");
    expect(match.title).toEqual([
      { text: "Inability to fast, and ", matched: false },
      { text: "fidya", matched: true },
    ]);
    expect(match.lines.map((line) => line.part)).not.toContain("title");
  });

  it.each([
    ["فدية", "en", "ar"],
    ["fidya", "ar", "en"],
  ])("for %s under %s, keeps the title and shows the %s lines", (query, language, typedIn) => {
    const [match] = searchArticles(query, language);
    expect(textOf(match.title)).toBe(findArticle("fidya").title[language]);
    expect([...new Set(match.lines.map((line) => line.language))]).toEqual([typedIn]);
  });

  it.each(["ar", "en"])("leads with the %s lines under it when scripts are mixed", (language) => {
    expect(linesFor("fidya فدية", language)[0].language).toBe(language);
  });

  it("leads with the line that holds the most words", () => {
    expect(marked(linesFor("fidya money", "en")[0].segments)).toEqual(["fidya", "money"]);
  });

  it("names who holds a view", () => {
    expect(linesFor("staple", "en").map((line) => textOf(line.segments))).toEqual([
      expect.stringMatching(/^The Shafi‘i school: The amount is one mudd/),
    ]);
  });

  it("is an article's own lines, unchanged, each with a marked word", () => {
    const texts = new Map(articles().map((a) => [a.id, articleLines(a).map((line) => line.text)]));
    const vocabulary = [...new Set([...texts.values()].flat().flatMap((text) => text.split(" ")))];
    const word = fc.nat(vocabulary.length - 1).map((index) => vocabulary[index]);
    const typed = fc.array(fc.oneof(word, fc.string({ unit: "binary" })), { maxLength: 3 });

    fc.assert(
      fc.property(typed, fc.constantFrom("ar", "en"), (parts, language) => {
        for (const { article, title, lines } of searchArticles(parts.join(" "), language)) {
          const shown = lines.map((line) => textOf(line.segments));
          expect(marked(title).length + lines.length).toBeGreaterThan(0);
          expect(shown.filter((text) => !texts.get(article.id).includes(text))).toEqual([]);
          expect(lines.filter((line) => marked(line.segments).length === 0)).toEqual([]);
        }
      }),
      { seed: 1448, numRuns: 100 },
    );
  });
});
