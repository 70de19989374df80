import { expect } from "@playwright/test";

import { test } from "./support/app";
import { loadSample } from "./support/phone";
import {
  dayCell,
  expectHome,
  expectPending,
  historyEntries,
  logMark,
  logPrayer,
  madeUpOne,
  pickDay,
  step,
} from "./support/steps";

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.tab("prayers");
});

test("minus does nothing at zero, and above it is a correction and not progress", async ({
  app,
}) => {
  await step(app, "decrease", "fajr");
  await expectPending(app, "fajr", 0);
  await step(app, "increase", "fajr");
  await step(app, "increase", "fajr");
  await step(app, "decrease", "fajr");
  await expectPending(app, "fajr", 1);

  await app.press("history.title");
  await expect(historyEntries(app)).toHaveCount(3);
  await app.press("common.back");
  await app.press("progress.title");
  await expect(app.text(app.literal("0 of 1 made up", "قُضي ٠ من ١"))).toBeVisible();
});

test("a missed Asr that is made up leaves two entries, undone newest first", async ({ app }) => {
  await logPrayer(app, "asr", "missed");
  await expectPending(app, "asr", 1);
  await madeUpOne(app, "asr").click();
  await expectPending(app, "asr", 0);

  await app.press("history.title");
  await expect(historyEntries(app)).toHaveCount(2);
  await app.named("common.undo", app.literal("Asr, Missed, Today", "العصر، فائتة، اليوم")).click();
  await expect(app.message).toContainText(app.t("refusals.belowZero"));
  await app.named("common.undo", app.literal("Asr, Made up, Today", "العصر، قضاء، اليوم")).click();
  await expect(historyEntries(app)).toHaveCount(1);
  await app.press("common.back");
  await expectPending(app, "asr", 1);
});

test("a logged day keeps one debt for each prayer, and no future day can be logged", async ({
  app,
}) => {
  await logPrayer(app, "asr", "missed", "2027-01-05");
  await dayCell(app, "2027-01-05").click();
  await expect(logMark(app, "asr", "missed")).toBeChecked();
  await app.press("log.prayedRest");
  await expectPending(app, "asr", 1);
  await logPrayer(app, "asr", "prayed", "2027-01-05");
  await expectPending(app, "asr", 0);

  await app.press("log.logDay");
  await app.row(app.t("dates.date")).click();
  await expect(dayCell(app, "2027-01-08")).toBeDisabled();
});

test("the history scrolls on into months that were not loaded", async ({ app, page }) => {
  await loadSample(app, 75);
  await app.launch("/history");
  const firstDay = app.text(app.literal("25 October 2026", "٢٥ أكتوبر ٢٠٢٦"));
  await historyEntries(app).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await firstDay.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100], timeout: 20_000 });
});

test("Witr is a sixth counter, whose records outlast turning it off", async ({ app }) => {
  async function toggleWitr() {
    await app.tab("more");
    await app.press("settings.witr", "switch");
    await app.tab("index");
  }

  await toggleWitr();
  await app.press("prayers.add");
  await app.press("prayers.names.witr", "checkbox");
  await app.field("prayers.howMany").fill("1,200");
  await app.press("common.add");
  await app.row(app.t("prayers.madeUpOne")).click();
  await expectHome(app, 0, 1199);

  await toggleWitr();
  await expectHome(app, 0, 0);
  await expect(app.text(app.t("prayers.names.witr"))).toBeHidden();
  await toggleWitr();
  await app.tab("prayers");
  await expectPending(app, "witr", 1199);
});

test("a backlog between two dates leaves out the excused days", async ({ app }) => {
  await app.press("backlog.title");
  await app.press("backlog.ways.dates", "radio");
  await pickDay(app, "dates.firstDay", "2026-11-01", -2);
  await pickDay(app, "dates.lastDay", "2026-12-31", -1);
  await app.field("backlog.excused").fill("2.5");
  await expect(app.get("alert")).toHaveText(app.t("fields.notWhole"));
  await expect(app.get("button", app.t("backlog.save"))).toBeDisabled();
  await app.field("backlog.excused").fill("٧");
  await app.press("backlog.save");
  await expectPending(app, "isha", 61 - 2 * 7);
});
