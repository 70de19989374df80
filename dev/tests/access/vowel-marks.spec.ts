import { expect } from "@playwright/test";

import articleHadiths from "@/assets/content/article-hadiths.json";
import verses from "@/assets/content/article-verses.json";
import hadiths from "@/assets/content/supplication-hadiths.json";
import supplications from "@/assets/content/supplications.json";

import { test } from "../support/app";

// A browser draws outside a text's box and a phone does not, so the ink itself is measured.
test("every vowel mark of the sacred texts lies within its line", async ({ app, page }) => {
  const texts = JSON.stringify([articleHadiths, verses, hadiths, supplications]);
  const words = [...new Set(texts.match(/[\u0600-\u06ff]+/g))];
  expect(words.length).toBeGreaterThan(1000);
  await app.start();
  await app.launch(`/hadith/${hadiths[0].id}`);

  const cut = await page.getByText(hadiths[0].text).evaluate((element, all) => {
    const { fontSize, fontFamily, lineHeight } = getComputedStyle(element);
    const canvas = document.createElement("canvas").getContext("2d");
    canvas.font = `${fontSize} ${fontFamily}`;
    return all.filter((word) => {
      const ink = canvas.measureText(word);
      const { fontBoundingBoxAscent: above, fontBoundingBoxDescent: below } = ink;
      const leading = (parseFloat(lineHeight) - above - below) / 2;
      return (
        ink.actualBoundingBoxAscent > above + leading ||
        ink.actualBoundingBoxDescent > below + leading
      );
    });
  }, words);
  expect(cut).toEqual([]);
});
