import { expect } from "@playwright/test";

import { findArticle } from "@/lib/content/articles";

import { test } from "./support/app";
import { hadithChip } from "./support/steps";

test("search finds an article, whose evidence opens the narration", async ({ app, page }) => {
  await app.start();
  await app.tab("fasts");
  await app.press("fasts.rulings");
  const search = app.field("reference.search");
  const query = app.literal("FIDYA", "فدية");
  const title = findArticle("fidya").title[app.words.language];

  await search.fill("(zzzz[");
  await expect(app.text(app.t("reference.nothingTitle"))).toBeVisible();
  await app.press("reference.showAll");
  await expect(search).toHaveValue("");

  await search.fill(query);
  await expect(app.get("button", title)).toBeHidden();
  await app.get("button").filter({ hasText: title }).click();
  await expect(page).toHaveURL("/reference/fidya");
  await expect(app.row(app.t("about.reviewTitle"))).toBeVisible();
  await hadithChip(app, "sound").click();
  await expect(app.get("heading", app.t("hadith.gradings"))).toBeVisible();

  await app.press("common.back");
  await expect(app.get("heading", title)).toBeVisible();
  await app.press("common.back");
  await expect(search).toHaveValue(query);
});
