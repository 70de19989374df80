import { expect } from "@playwright/test";

import { test } from "./support/app";

test("a fresh install owes nothing", async ({ app }) => {
  await app.install();
  await app.press("welcome.skip");
  for (const key of ["fasts.remaining", "prayers.remaining"]) {
    await expect(
      app.get("button", new RegExp(`^${app.t(key)}: ${app.words.number(0)}`)),
    ).toBeVisible();
  }
});
