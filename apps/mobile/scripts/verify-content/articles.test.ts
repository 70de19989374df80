import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import hadiths from "@/assets/content/article-hadiths.json";
import verses from "@/assets/content/article-verses.json";
import { articles, booksOf, citedPassages } from "@/lib/content/articles";

import { checkArticles } from "./articles";

/** Checks the articles against a reference that agrees with them until `change` edits it. */
function problemsAfter(change) {
  const reference = { verses: {}, passages: {}, hadiths: {} };
  for (const { sura, number, text } of verses) {
    reference.verses[`${sura}:${number}`] = { simple: text };
  }
  for (const { id } of hadiths) reference.hadiths[id] = {};
  for (const id of articles().flatMap(citedPassages)) {
    const [{ title, author, diedAH, school }] = booksOf([id]);
    reference.passages[id] = {
      work: title.en.replace(/[‘’]/g, "'"),
      author: `${author.en} (d. ${diedAH} AH), ${school.en.replace("‘", "'")}`,
    };
  }
  change(reference);

  const folder = mkdtempSync(join(tmpdir(), "wafa-articles-"));
  const write = (file, data) => writeFileSync(join(folder, "fiqh", file), JSON.stringify(data));
  try {
    mkdirSync(join(folder, "fiqh"));
    write("quran.json", { verses: reference.verses });
    write("passages.json", reference.passages);
    write("hadiths.json", reference.hadiths);
    return checkArticles(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

describe("checkArticles", () => {
  it("finds nothing when the reference agrees", () => {
    expect(problemsAfter(() => {})).toEqual([]);
  });

  it("finds one changed vowel in a verse", () => {
    const problems = problemsAfter(({ verses: { "2:183": verse } }) => {
      verse.simple = verse.simple.replace("\u064f", "\u064e");
    });
    expect(problems).toEqual([expect.stringContaining("who-makes-up: verse 2:183, word 2")]);
  });

  it("finds a passage that is from another book", () => {
    const problems = problemsAfter(({ passages }) => {
      passages["hubayra:intention"].work = "al-Mughni";
    });
    expect(problems).toEqual([expect.stringContaining("hubayra:intention is from al-Mughni")]);
  });

  it.each([
    ["verses", "2:183"],
    ["hadiths", "bukhari:321"],
    ["passages", "bidaya:deceased"],
  ])("finds that the reference's %s lack %s", (kind, id) => {
    const problems = problemsAfter((reference) => delete reference[kind][id]);
    expect(problems).toEqual([expect.stringContaining(`${id} is not in the reference`)]);
  });
});
