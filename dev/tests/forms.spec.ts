import { expect } from "@playwright/test";

import { test } from "./support/app";
import { expectHome } from "./support/steps";

test.beforeEach(({ app }) => app.start());

test("a sheet asks before typed text is discarded, however it is closed", async ({ app, page }) => {
  await app.press("fasts.add");
  await app.press("common.close");
  await expect(app.dialog()).toBeHidden();

  await app.press("fasts.add");
  const count = app.field("fasts.ways.count");
  await count.fill("12");
  for (const leave of [
    () => app.dialog().press("Escape"),
    () => app.dialog().click({ position: { x: 5, y: 5 } }),
  ]) {
    await leave();
    await app.press("common.keepEditing");
    await expect(count).toHaveValue("12");
  }
  await app.press("common.close");
  await app.press("common.discard");
  await expectHome(app, 0, 0);
  await expect(page).toHaveURL("/");
});

test("the backlog screen asks before typed text is discarded", async ({ app }) => {
  async function typeAndLeave() {
    await app.field("backlog.units.years").fill("12");
    await app.press("common.back");
    await app.press("common.keepEditing");
    await expect(app.field("backlog.units.years")).toHaveValue("12");
    await app.press("common.back");
    await app.press("common.discard");
    await expectHome(app, 0, 0);
  }

  await app.press("prayers.add");
  await app.press("backlog.title");
  await typeAndLeave();
  await app.launch("/backlog");
  await typeAndLeave();
});
