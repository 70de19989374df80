import { expect } from "@playwright/test";

import { test } from "./support/app";
import { expectNext } from "./support/phone";
import { enterPeriod, expectPending, logPrayer, pickDay } from "./support/steps";

test.beforeEach(({ app }) => app.start());

test("a past period previews what it corrects, and deleting it restores that", async ({ app }) => {
  await app.tab("prayers");
  await logPrayer(app, "fajr", "missed", "2027-01-03");
  await logPrayer(app, "asr", "missed", "2027-01-04");
  await app.press("excused.title");
  await enterPeriod(app, "2027-01-03", "2027-01-06");
  await expect(app.text(app.t("excused.corrected", { count: 2 }))).toBeVisible();
  const firstPrayer = app.get("radiogroup", app.t("excused.firstPrayer"));
  await app.get("radio", app.t("prayers.names.dhuhr"), firstPrayer).click();
  await expect(app.text(app.t("excused.corrected", { count: 1 }))).toBeVisible();
  await app.press("common.save");
  await app.press("common.back");
  await expectPending(app, "fajr", 1);
  await expectPending(app, "asr", 0);

  await app.press("excused.title");
  await app.row(app.t("common.delete")).click();
  await app.press("common.back");
  await expectPending(app, "asr", 1);
});

test("a forgotten period rests the reminders only for a while, and Home asks about it", async ({
  app,
}) => {
  await app.row(app.t("home.nextReminder")).click();
  await app.press("reminderTypes.prayerLog", "switch");
  await app.launch("/excused");
  await app.press("excused.add");
  await app.press("common.save");
  await expectNext(app, "prayerLog", { at: "2027-01-22T21:30" });
  await app.press("common.back");
  await expect(app.text(app.t("excused.openText"))).toBeVisible();

  await app.moveClock("2027-01-25T12:00");
  const question = app.text(app.t("excused.lapsedText"));
  await expect(question).toBeVisible();
  await app.press("excused.end");
  await pickDay(app, "dates.lastDay", "2027-01-13");
  await app.press("common.save");
  await expect(app.dialog()).toBeHidden();
  await expect(question).toBeHidden();
});
