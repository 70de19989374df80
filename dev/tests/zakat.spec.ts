import { expect } from "@playwright/test";

import { test } from "./support/app";
import { download, notifications, receive, scheduledTimes, tapNotification } from "./support/phone";
import { pickDay } from "./support/steps";

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.row(app.t("home.nextZakat")).click();
  await app.press("zakat.add");
});

test("paying a yearly Hijri date adds next year's, and undoing takes it away", async ({ app }) => {
  await pickDay(app, "zakat.dueDate", "2027-01-18", 1);
  await app.field("zakat.leadDays").fill("3");
  await app.press("common.save");
  await expect
    .poll(() => scheduledTimes(app, "zakat:2027"))
    .toEqual(["2027-01-15T09:00", "2027-01-18T09:00"]);

  const year = (number: number) =>
    app.get("group", `${app.literal("10 Sha'ban", "١٠ شعبان")} ${app.words.digits(number)}`);
  const unpay = (number: number) =>
    app.get("button", app.t("zakat.undoPaid"), year(number)).click();
  await app.press("zakat.markPaid");
  await expect(year(1448)).toContainText(
    app.literal("Paid on 7 January 2027", "دُفعت في ٧ يناير ٢٠٢٧"),
  );
  await expect(year(1449)).toBeVisible();
  await expect.poll(() => scheduledTimes(app, "zakat:2027")).toEqual([]);

  await app.press("zakat.markPaid");
  await unpay(1448);
  await expect(app.message).toContainText(app.t("refusals.successorPaid"));
  await unpay(1449);
  await unpay(1448);
  await expect(app.get("group")).toHaveCount(1);
  await expect(app.get("button", app.t("zakat.markPaid"), year(1448))).toBeVisible();
});

test("a date is checked, edited, shown as overdue on Home, and deleted", async ({ app }) => {
  await app.field("zakat.leadDays").fill("31");
  await app.field("zakat.note").fill("x".repeat(201));
  await app.press("common.save");
  await expect(app.dialog().getByRole("alert")).toHaveText([
    app.t("fields.noDate"),
    app.t("fields.tooLarge", { max: 30 }),
    app.t("fields.tooLong", { max: 200 }),
  ]);
  await app.press("dates.calendars.gregorian", "radio");
  await pickDay(app, "zakat.dueDate", "2027-01-10");
  await app.field("zakat.leadDays").fill("0");
  await app.field("zakat.note").fill("");
  await app.press("common.save");

  await app.press("zakat.edit");
  await pickDay(app, "zakat.dueDate", "2027-01-12");
  await app.press("common.save");
  await app.press("common.back");
  const date = app.literal("12 January 2027", "١٢ يناير ٢٠٢٧");
  await expect(app.row(app.t("home.nextZakat"))).toContainText(date);

  const reminder = await receive(app, "zakat");
  await app.moveClock("2027-01-15T12:00");
  await expect(app.row(app.t("home.zakatOverdue"))).toContainText(date);
  await tapNotification(app, reminder);
  await app.press("zakat.edit");
  await app.press("common.delete");
  await expect(app.text(app.t("zakat.emptyTitle"))).toBeVisible();
  await app.press("common.undo");
  await expect(app.get("group", date)).toBeVisible();
});

test("30 Ramadan falls on the 29th until a year has a 30th", async ({ app }) => {
  await pickDay(app, "zakat.dueDate", "2027-03-08", 2);
  await app.get("switch", app.t("zakat.dayAfter", { day: 30 })).click();
  await app.press("common.save");
  const due = (day: number, year: number) =>
    app.get("group", app.words.digits(`${day} ${app.literal("Ramadan", "رمضان")} ${year}`));
  for (const year of [1448, 1449, 1450]) {
    await app.get("button", app.t("zakat.markPaid"), due(29, year)).click();
  }
  await expect(due(30, 1451)).toBeVisible();
});

test("the note stays out of the calendar file and the notifications", async ({ app }) => {
  const note = "<b>Gold</b> {{count}}";
  await pickDay(app, "zakat.dueDate", "2027-01-18", 1);
  await app.field("zakat.note").fill(note);
  await app.press("common.save");
  await expect(app.text(note)).toBeVisible();

  const { name, text } = await download(app.get("button", app.t("zakat.addToCalendar")));
  expect(name).toBe("zakat.ics");
  expect(text).toContain("DTSTART;VALUE=DATE:20270118");
  expect(text.match(/BEGIN:VEVENT/g)).toHaveLength(10);
  expect(text.match(/BEGIN:VALARM/g)).toHaveLength(20);
  await expect.poll(() => scheduledTimes(app, "zakat")).toHaveLength(4);
  expect(text + JSON.stringify(await notifications(app, "scheduled"))).not.toContain("Gold");
});
