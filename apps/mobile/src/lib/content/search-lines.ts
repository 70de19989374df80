import { findVerse } from "./articles";
import type { Article, Evidence } from "./articles";
import { findHadith } from "./hadiths";
import type { Localized } from "./types";

/** `verse` and `hadith` are the evidence's own words; `evidence` is the line on what it shows. */
export type ArticlePart = "title" | "answer" | "body" | "view" | "evidence" | Evidence["kind"];

export type ArticleLine = { part: ArticlePart; language: keyof Localized; text: string };

const SENTENCE = /\S[^.?؟]*[.?؟”’»]*/g;

/**
 * An article in both languages, as lines that can be shown alone. A line is never less than a
 * sentence, since half of a ruling can say the opposite of the whole. A view stays whole and names
 * who holds it, so that it is not taken for the app's ruling.
 */
export function articleLines(article: Article): ArticleLine[] {
  return [
    ...whole("title", article.title),
    ...sentences("answer", article.answer),
    ...article.body.flatMap((paragraph) => sentences("body", paragraph)),
    ...article.differences.flatMap(({ question, views, note }) => [
      ...whole("body", question),
      ...views.flatMap(({ heldBy, text }) =>
        whole("view", { ar: `${heldBy.ar}: ${text.ar}`, en: `${heldBy.en}: ${text.en}` }),
      ),
      ...(note ? sentences("body", note.text) : []),
    ]),
    ...article.evidence.flatMap((evidence) => whole("evidence", evidence.shows)),
    ...article.evidence.flatMap(quotedLines),
  ];
}

function quotedLines({ kind, id }: Evidence): ArticleLine[] {
  const quoted = kind === "verse" ? findVerse(id) : findHadith(id);
  return quoted ? sentences(kind, { ar: quoted.text, en: quoted.translation }) : [];
}

function whole(part: ArticlePart, { ar, en }: Localized): ArticleLine[] {
  return [
    { part, language: "ar", text: ar },
    { part, language: "en", text: en },
  ];
}

function sentences(part: ArticlePart, paragraph: Localized): ArticleLine[] {
  return whole(part, paragraph).flatMap((line) =>
    (line.text.match(SENTENCE) ?? []).map((text) => ({ ...line, text })),
  );
}
