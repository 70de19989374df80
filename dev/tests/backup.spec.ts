import { expect } from "@playwright/test";

import { App, test } from "./support/app";
import { chooseFile, download, loadSample, notifications } from "./support/phone";
import { addFasts, expectHome } from "./support/steps";

const SCREENS = ["/", "/fasts", "/prayers", "/history", "/progress", "/zakat", "/reminders"];

async function whatIsSeen(app: App) {
  const screens = [];
  for (const path of SCREENS) {
    await app.launch(path);
    await app.settle();
    // How far a list is mounted below the fold depends on timing, so only its start is compared.
    screens.push((await app.get("main").ariaSnapshot()).split("\n").slice(0, 18));
  }
  return { screens, scheduled: await notifications(app, "scheduled") };
}

async function exportBackup(app: App) {
  await app.tab("more");
  return download(app.row(app.t("backup.export")));
}

test.beforeEach(({ app }) => app.start());

test("a backup restores on a new phone with the same screens and reminders", async ({
  app,
  browser,
}) => {
  await loadSample(app, 400);
  const { name, text } = await exportBackup(app);
  expect(name).toBe("wafa-backup-2027-01-07.json");
  const before = await whatIsSeen(app);
  expect(before.scheduled).toHaveLength(60);

  // The new phone is in the other language, and takes the backup's.
  const locale = app.words.language === "en" ? "ar" : "en";
  const page = await browser.newPage({ locale });
  const fresh = new App(page, locale);
  await fresh.install();
  await chooseFile(fresh.get("button", fresh.t("backup.restore")), text);
  await fresh.press("backup.replace");

  const restored = new App(page, app.words.language);
  await expect(restored.message).toContainText(app.t("backup.restored"));
  await restored.press("permission.allow");
  await expect(restored.text(app.t("permission.title"))).toBeHidden();
  expect(await whatIsSeen(restored)).toEqual(before);
  await page.close();
});

test("an import shows both sides and asks, and a bad file changes nothing", async ({ app }) => {
  await addFasts(app, 3);
  const { text } = await exportBackup(app);
  await app.tab("index");
  await addFasts(app, 2);
  await app.tab("more");
  const importFile = (contents: string) => chooseFile(app.row(app.t("backup.import")), contents);

  const invalid = app.literal("File is not a valid backup", "الملف ليس نسخة احتياطية صالحة");
  for (const [contents, title, cause] of [
    [text.slice(0, text.length / 2), invalid, "truncated"],
    [text.replace('"pending":0', '"pending":9'), invalid, "mismatch"],
    ['{"todos":[]}', invalid, "otherApp"],
    [text.replace('"version": 1', '"version": 99'), app.t("backup.newer"), "newer"],
  ] as const) {
    await importFile(contents);
    await expect(app.get("dialog", title)).toContainText(app.t(`backup.causes.${cause}`));
    await app.press("common.close");
  }

  await importFile(text);
  const fasts = (count: number) => app.t("backup.figures.fastsLeft") + app.words.number(count);
  await expect(app.get("group", app.t("backup.inFile"))).toContainText(fasts(3));
  await expect(app.get("group", app.t("backup.onDevice"))).toContainText(fasts(5));
  await app.press("common.cancel");
  await app.launch();
  await expectHome(app, 5, 0);

  await app.tab("more");
  await importFile(`\uFEFF${text.replaceAll("\n", "\r\n")}`);
  await app.press("backup.replace");
  await expect(app.message).toContainText(app.t("backup.restored"));
  await app.tab("index");
  await expectHome(app, 3, 0);
});

test("Home mentions a backup after 90 days of changes, until one is made", async ({ app }) => {
  await addFasts(app, 1);
  const mention = app.row(app.t("backup.export"));
  await app.moveClock("2027-04-06T12:00");
  await expect(app.text(app.words.fullDate("2027-04-06"))).toBeVisible();
  await expect(mention).toBeHidden();

  await app.moveClock("2027-04-07T12:00");
  await download(mention);
  await expectHome(app, 1, 0);
  await expect(mention).toBeHidden();
  await app.tab("more");
  await expect(app.text(app.literal("Last export: Today", "آخر تصدير: اليوم"))).toBeVisible();
});

test("deleting all data leaves no key or notification, and starts again", async ({ app, page }) => {
  await loadSample(app, 100);
  await app.settle();
  await app.tab("more");
  await app.press("settings.deleteAll");
  await app.press("common.cancel");
  expect(await notifications(app, "scheduled")).toHaveLength(60);

  await app.press("settings.deleteAll");
  await app.press("settings.deleteConfirm");
  await expect(app.text(app.t("welcome.tagline"))).toBeVisible();
  await expect.poll(() => notifications(app, "scheduled")).toEqual([]);
  await expect.poll(() => page.evaluate(() => window.preview.storage.getAllKeys())).toEqual([]);
  await app.press("welcome.skip");
  await expectHome(app, 0, 0);
});
