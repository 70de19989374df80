import { expect } from "@playwright/test";

import { test } from "./support/app";
import { expectNext } from "./support/phone";
import { expectFastsHeader, expectHome } from "./support/steps";

test("No on the Ramadan card adds one fast, and Yes takes it away", async ({ app }) => {
  await app.start("2027-02-17T18:00");
  await expect(app.text(app.literal("Did you fast today?", "هل صمت اليوم؟"))).toBeVisible();
  await app.press("common.no");
  await app.press("common.no");
  await expectHome(app, 1, 0);
  await app.press("common.yes");
  await expectHome(app, 0, 0);
});

test("changing No to Yes asks first once the fast is settled", async ({ app }) => {
  await app.start("2027-02-17T18:00");
  await app.press("common.no");
  await app.tab("fasts");
  await app.row(app.literal("10 Ramadan 1448", "١٠ رمضان ١٤٤٨")).click();
  await app.press("fasts.statuses.fidya", "radio");
  await app.press("common.done");
  await expectFastsHeader(app, 0);

  await app.tab("index");
  await app.press("common.yes");
  await app.press("common.cancel");
  await expect(app.text(app.t("ramadan.outcome.missed"))).toBeVisible();
  await app.press("common.yes");
  await app.press("ramadan.changeAnswer");
  await expect(app.text(app.t("ramadan.outcome.fasted"))).toBeVisible();
});

test("an offset moves the date and the first prompt, and offers to drop a stray answer", async ({
  app,
}) => {
  await app.start("2027-02-08T12:00");
  await app.press("common.no");
  await app.tab("more");
  await app.get("radio", app.literal("−1", "−١")).click();
  await app.press("ramadan.strayRemove");
  const date = app.literal("30 Sha'ban 1448", "٣٠ شعبان ١٤٤٨");
  await expect(app.text(app.t("settings.todayIs", { date }))).toBeVisible();

  await app.tab("index");
  await expect(app.get("heading", date)).toBeVisible();
  await expectHome(app, 0, 0);
  await expectNext(app, "ramadanConfirm", { at: "2027-02-09T20:00" });
});

test("an open screen follows midnight without being reopened", async ({ app, page }) => {
  await page.clock.install();
  await app.start("2027-02-07T23:58");
  await expect(app.text(app.t("ramadan.eveTitle"))).toBeVisible();
  await page.clock.fastForward("02:00");
  await expect(app.get("heading", app.literal("1 Ramadan 1448", "١ رمضان ١٤٤٨"))).toBeVisible();
  await expect(app.text(app.t("notifications.ramadanConfirm"))).toBeVisible();
});
