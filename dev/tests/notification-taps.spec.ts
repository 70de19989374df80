import { expect } from "@playwright/test";

import { test, type App } from "./support/app";
import { expectNext, launchByTap, notifications, receive, tapNotification } from "./support/phone";
import { dayCell, expectFastsHeader, expectHome, expectPending, logMark } from "./support/steps";

test.describe("the Ramadan question", () => {
  test.beforeEach(({ app }) => app.start("2027-02-17T12:00"));

  test("is answered once, even when the answer arrives twice", async ({ app }) => {
    const prompt = await receive(app, "ramadanConfirm");
    await tapNotification(app, prompt, "no");
    await tapNotification(app, prompt, "no");
    await expectHome(app, 1, 0);

    await app.press("common.yes");
    await tapNotification(app, prompt, "no");
    await tapNotification(app, await receive(app, "ramadanConfirm"), "yes");
    await expect(app.message).toContainText(
      app.literal("11 Ramadan 1448 recorded as fasted", "تم تسجيل صيام ١١ رمضان ١٤٤٨"),
    );
    await expectHome(app, 0, 0);
  });

  test("keeps its own date when answered late, from a cold start", async ({ app }) => {
    const prompt = await receive(app, "ramadanConfirm");
    await app.moveClock("2027-02-18T08:00");
    await launchByTap(app, prompt, "no");
    await expectHome(app, 1, 0);
    await launchByTap(app, prompt, "no");
    await app.tab("fasts");
    await expectFastsHeader(app, 1);
    await expect(
      app.text(app.literal("Missed on 17 February 2027", "فات في ١٧ فبراير ٢٠٢٧")),
    ).toBeVisible();

    await launchByTap(app, await receive(app, "ramadanConfirm"), "yes");
    await expect(app.text(app.t("ramadan.outcome.fasted"))).toBeVisible();
  });

  test("opens on a plain tap, and is not asked about an answered day", async ({ app }) => {
    await app.press("common.yes");
    await expectNext(app, "ramadanConfirm", { at: "2027-02-18T20:00" });
    await launchByTap(app, await receive(app, "ramadanConfirm"));
    await expect(app.dialog()).toContainText(app.words.fullDate("2027-02-18"));
    await app.press("common.no");
    await tapNotification(app, await receive(app, "ramadanConfirm"));
    await expect(app.dialog()).toContainText(app.words.fullDate("2027-02-19"));
    await app.press("common.no");
    await app.press("common.back");
    await expectHome(app, 2, 0);
  });
});

test.describe("the prayer log's reminder", () => {
  const expectSheet = (app: App) =>
    expect(app.dialog("log.logDay")).toContainText(
      app.literal("Thursday, 7 January 2027", "الخميس، ٧ يناير ٢٠٢٧"),
    );

  test.beforeEach(async ({ app }) => {
    await app.start();
    await app.row(app.t("home.nextReminder")).click();
    await app.press("reminderTypes.prayerLog", "switch");
  });

  test("opens its day's sheet from any screen, as often as it is tapped", async ({ app }) => {
    const reminder = await receive(app, "prayerLog");
    for (const goElsewhere of [
      () => expect(app.title("reminders.title")).toBeVisible(),
      () => app.tab("prayers"),
      () => app.tab("more"),
      () => app.press("history.title"),
      () => app.press("prayers.add"),
      () => tapNotification(app, reminder),
    ]) {
      await goElsewhere();
      await tapNotification(app, reminder);
      await expectSheet(app);
      await app.press("common.close");
      await expect(app.title("tabs.prayers")).toBeVisible();
    }
  });

  test("opens yesterday from a cold start, and is skipped once a day is complete", async ({
    app,
  }) => {
    const reminder = await receive(app, "prayerLog");
    await app.moveClock("2027-01-08T20:00");
    await launchByTap(app, reminder);
    await expectSheet(app);
    await app.get("button", app.literal("Prayed all", "صليت الكل")).click();
    await expect(dayCell(app, "2027-01-07")).toHaveAccessibleName(
      new RegExp(app.t("log.states.prayed")),
    );
    await expectNext(app, "prayerLog", { at: "2027-01-08T21:30" });

    await app.press("log.logDay");
    await app.press("log.prayedAll");
    await expectNext(app, "prayerLog", { at: "2027-01-09T21:30" });
  });

  test("opens today's sheet in an app that has slept since yesterday", async ({ app, page }) => {
    await app.settle();
    const [, tomorrows] = await notifications(app, "scheduled", "prayerLog");
    await page.evaluate((instant) => window.preview.clock.set(instant), tomorrows.fireAt);
    await tapNotification(app, tomorrows);
    await expect(app.dialog("log.logDay")).toContainText(app.words.fullDate("2027-01-08"));
  });

  test("loses nothing that was being typed", async ({ app }) => {
    const reminder = await receive(app, "prayerLog");
    await app.press("common.back");
    await app.tab("prayers");
    await app.press("backlog.title");
    await app.field("backlog.units.years").fill("12");
    await tapNotification(app, reminder);
    await app.press("common.keepEditing");
    await expect(app.field("backlog.units.years")).toHaveValue("12");

    await tapNotification(app, reminder);
    await app.press("common.discard");
    await expectSheet(app);

    await logMark(app, "asr", "missed").click();
    await tapNotification(app, reminder);
    await app.press("common.keepEditing");
    await app.press("common.save");
    await expectPending(app, "asr", 1);
  });
});
