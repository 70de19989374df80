import { expect } from "@playwright/test";

import { test } from "./support/app";
import { addFasts, expectFastsHeader, expectHome, fastTick, switchLanguage } from "./support/steps";

test("a fresh install owes nothing and holds no sample data", async ({ app }) => {
  await app.install();
  await expect(app.text(app.t("welcome.privateTitle"))).toBeVisible();
  await app.press("welcome.skip");
  await expectHome(app, 0, 0);
  for (const screen of ["fasts", "history", "zakat", "excused"] as const) {
    await app.launch(`/${screen}`);
    await expect(app.text(app.t(`${screen}.emptyTitle`))).toBeVisible();
  }
});

test("the welcome screen's language applies at once, with its direction", async ({ app }) => {
  await app.install();
  const other = await switchLanguage(app);
  await other.press("welcome.skip");
  const first = await other.get("tab", other.t("tabs.index")).boundingBox();
  const last = await other.get("tab", other.t("tabs.more")).boundingBox();
  expect(first.x > last.x).toBe(other.words.rightToLeft);

  await other.press("permission.allow");
  await expect(other.text(other.t("permission.title"))).toBeHidden();
});

test("a new user adds fasts, is reminded through the dev panel, and reloads", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.start();
  await app.tab("fasts");
  await addFasts(app, 3);
  await fastTick(app, 1, 3).click();
  await app.press("reminders.setOne");
  await app.press("reminders.modes.weekdays", "radio");

  const hasText = app.literal("You have 2 days left to make up", "بقي عليك يومان من القضاء");
  const next = app.get("list", "Scheduled").getByRole("listitem").filter({ hasText }).first();
  await app.get("button", "Deliver", next).click();
  await expect(app.get("list", "Delivered")).toContainText(hasText);

  await page.reload();
  await expect(app.get("radio", app.t("reminders.modes.weekdays"))).toBeChecked();
  await app.get("button", "Tap").click();
  await expectFastsHeader(app, 2);
  await expect(fastTick(app, 1, 3)).toBeChecked();
  await expect(next).toContainText("2027-01-14 09:00");
});
