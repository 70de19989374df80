import { expect } from "@playwright/test";

import { test } from "./support/app";
import { expectNext, notifications, receive, scheduledTimes } from "./support/phone";
import { addFasts, dayCell, expectHome, fastTick, setTime, switchLanguage } from "./support/steps";

test.beforeEach(({ app }) => app.start());

test("a reminder for tomorrow at nine says how many days are left", async ({ app }) => {
  await app.tab("fasts");
  await addFasts(app, 2);
  await app.press("reminders.setOne");
  await app.press("reminders.modes.dates", "radio");
  await expect(dayCell(app, "2027-01-06")).toBeDisabled();
  await dayCell(app, "2027-01-08").click();
  await dayCell(app, "2027-01-20").click();
  await app.press("common.back");
  expect(await receive(app, "fastMakeup")).toMatchObject({
    at: "2027-01-08T09:00",
    body: app.literal("You have 2 days left to make up", "بقي عليك يومان من القضاء"),
  });

  await fastTick(app, 1, 2).click();
  await expectNext(app, "fastMakeup", {
    body: app.literal("You have 1 day left to make up", "بقي عليك يوم واحد من القضاء"),
  });
  await app.moveClock("2027-01-09T18:00");
  await fastTick(app, 2, 2).click();
  await expect.poll(() => scheduledTimes(app, "fastMakeup")).toEqual([]);
});

test("a weekly reminder follows its days, its time, the language and discretion", async ({
  app,
}) => {
  await app.tab("fasts");
  await addFasts(app, 11);
  await app.press("reminders.setOne");
  await app.press("reminders.modes.weekdays", "radio");
  await app.get("checkbox", app.literal("Monday", "الاثنين")).click();
  await app.press("reminders.eveningBefore", "switch");
  await setTime(app, app.row(app.t("dates.time")), "21:15");
  await expectNext(app, "fastMakeup", { at: "2027-01-13T21:15" });
  await app.press("common.back");
  await expect(app.text(app.t("fasts.outlook.short", { count: 7 }))).toBeVisible();

  await app.tab("more");
  const other = await switchLanguage(app);
  await expectNext(other, "fastMakeup", {
    body: other.literal("You have 11 days left to make up", "بقي عليك ١١ يومًا من القضاء"),
  });

  await other.press("settings.discreet", "switch");
  const texts = async () =>
    new Set(
      (await notifications(other, "scheduled")).map(({ title, body }) => `${title}: ${body}`),
    );
  await expect
    .poll(texts)
    .toEqual(new Set([other.literal("Wafa: You have a reminder", "وفاء: لديك تذكير")]));
});

test("denied permission shows a banner whose button mends it, and the rest works", async ({
  app,
  page,
}) => {
  await page.evaluate(() => window.preview.setAccess({ permission: "denied" }));
  const banner = app.text(app.t("permission.title"));
  await expect(banner).toBeVisible();
  await addFasts(app, 2);
  await app.row(app.t("home.nextReminder")).click();
  await app.press("reminderTypes.fastMakeup", "switch");
  await app.press("common.back");
  await expectHome(app, 2, 0);
  expect(await scheduledTimes(app, "fastMakeup")).toEqual([]);

  page.once("dialog", (settings) => settings.accept());
  await app.press("permission.openSettings");
  await expect(banner).toBeHidden();
  await expectNext(app, "fastMakeup", { at: "2027-01-11T09:00" });
  await expect(app.row(app.t("home.nextReminder"))).toHaveAccessibleName(
    new RegExp(app.literal("11 January, 9:00 AM", "١١ يناير، ٩:٠٠ ص")),
  );
});

test("the Reminders screen mends late and failed reminders, and sends a test", async ({
  app,
  page,
}) => {
  await app.row(app.t("home.nextReminder")).click();
  await page.evaluate(() => window.preview.setAccess({ punctual: false }));
  await app.press("permission.allowExact");
  await expect(app.text(app.t("permission.lateTitle"))).toBeHidden();

  await page.evaluate(() => {
    window.preview.notifier.beforeCall = (method) => {
      if (method === "schedule") throw new Error("The system refused");
    };
  });
  await app.press("reminderTypes.evening", "switch");
  await expect(app.get("alert")).toContainText(app.t("permission.failedTitle"));
  await app.settle();
  await page.evaluate(() => void (window.preview.notifier.beforeCall = () => undefined));
  await app.press("common.retry");
  await expect(app.get("alert")).toBeHidden();
  await expectNext(app, "evening", { at: "2027-01-07T17:00" });

  await app.press("reminders.test");
  await expect(app.message).toContainText(app.t("reminders.testSent"));
  await app.moveClock("2027-01-07T12:05");
  expect(await notifications(app, "delivered", "test")).toMatchObject([
    { body: app.t("notifications.test") },
  ]);
});
