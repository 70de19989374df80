import { expect } from "@playwright/test";

import { test } from "./support/app";
import { expectNext, scheduledTimes } from "./support/phone";
import {
  addFasts,
  dayCell,
  enterPeriod,
  expectFastsHeader,
  expectHome,
  expectPending,
  historyEntries,
} from "./support/steps";

test.beforeEach(({ app }) => app.start());

test("twelve years of prayers are entered in four taps and worked on for a week", async ({
  app,
}) => {
  await app.press("prayers.add");
  await app.press("backlog.title");
  await app.field("backlog.units.years").fill("12");
  await expect(app.text(app.literal("4,252 days", "٤٬٢٥٢ يومًا"))).toBeVisible();
  await expect(app.text(app.literal("21,260 prayers", "٢١٬٢٦٠ صلاة"))).toBeVisible();
  await app.press("backlog.save");
  await expectPending(app, "fajr", 4252);

  await app.press("history.title");
  await historyEntries(app).click();
  await expect(app.text(app.t("history.emptyTitle"))).toBeVisible();
  await app.press("common.undo");
  await app.press("common.back");
  await app.tab("index");
  await expectHome(app, 0, 21_260);

  await app.press("progress.setGoal");
  await app.field("progress.goalField").fill("10");
  await app.press("common.save");
  const finish = app.text(
    app.t("progress.finish", { date: app.literal("1 November 2032", "١ نوفمبر ٢٠٣٢") }),
  );
  for (const day of ["07", "08", "09", "10", "11", "12", "13"]) {
    await app.moveClock(`2027-01-${day}T21:00`);
    await expect(app.text(app.words.digits("0 / 10"))).toBeVisible();
    await app.press("home.madeUpDay");
    await app.press("home.madeUpDay");
    await expect(app.text(app.words.digits("10 / 10"))).toBeVisible();
    await expect(finish).toBeVisible();
  }
  await expectHome(app, 0, 21_190);

  await app.launch("/progress");
  await expect(app.text(app.literal("14 / 4,252", "١٤ / ٤٬٢٥٢"))).toHaveCount(5);
  await expect(app.get("img", new RegExp(app.words.number(21_190)))).toBeVisible();
  await expect(finish).toBeVisible();
});

test("66 fasts from three Ramadans are joined by a Ramadan with a period in it", async ({
  app,
}) => {
  const year = (hijri: number) => app.row(app.t("fasts.ramadanOf", { year: hijri }));
  await addFasts(app, 30, app.words.digits("1445 (2024)"), app.t("fasts.reasons.pregnancy"));
  await addFasts(app, 29, app.words.digits("1446 (2025)"), app.t("fasts.reasons.nursing"));
  await addFasts(app, 7);
  await expectHome(app, 66, 0);
  await app.press("home.madeUpFast");

  await app.tab("fasts");
  await expect(app.text(app.t("fasts.outlook.until", { count: 32 }))).toBeVisible();
  await expect(app.text(app.t("fasts.outlook.tooFew", { count: 31 }))).toBeVisible();
  await year(1447).click();
  await year(1446).click();
  await expect(year(1445)).toContainText(app.literal("1 of 30 made up", "قُضي ١ من ٣٠"));

  await app.moveClock("2027-02-19T12:00");
  await app.tab("more");
  await app.press("excused.title");
  await enterPeriod(app, "2027-02-12", "2027-02-18");
  await app.press("common.save");
  await expect(app.dialog("excused.confirmTitle").getByRole("checkbox")).toHaveCount(7);
  await app.press("common.close");

  await app.launch();
  await expectHome(app, 65, 0);
  await app.press("excused.review");
  await app.get("button", app.literal("Add 7 days to make up", "إضافة ٧ أيام إلى القضاء")).click();
  await expectHome(app, 72, 0);
  await app.tab("fasts");
  await expectFastsHeader(app, 72);
  await expect(year(1448)).toContainText(app.literal("0 of 7 made up", "قُضي ٠ من ٧"));
});

test("a Ramadan starts a day late, lasts 30 days, and is reviewed after Eid", async ({ app }) => {
  const expectDate = (english: string, arabic: string) =>
    expect(app.get("heading", app.literal(english, arabic))).toBeVisible();
  await addFasts(app, 2);
  await app.row(app.t("home.nextReminder")).click();
  await app.press("reminderTypes.fastMakeup", "switch");
  await app.press("common.back");

  await app.moveClock("2027-02-08T12:00");
  await app
    .get("button", app.literal("Ramadan hasn't started here", "لم يبدأ رمضان عندنا بعد"))
    .click();
  await expectNext(app, "ramadanConfirm", { at: "2027-02-09T20:00" });
  await app.moveClock("2027-02-09T18:00");
  await expectDate("1 Ramadan 1448", "١ رمضان ١٤٤٨");
  await app.press("common.yes");

  await app.moveClock("2027-03-10T12:00");
  await app.press("ramadan.stillRamadan");
  await expectDate("30 Ramadan 1448", "٣٠ رمضان ١٤٤٨");
  await expect.poll(() => scheduledTimes(app, "ramadanConfirm:2027")).toEqual(["2027-03-10T20:00"]);
  await expectNext(app, "fastMakeup", { at: "2027-03-15T09:00" });
  await app.press("common.no");
  await app.moveClock("2027-03-11T12:00");
  await expect(app.text(app.t("ramadan.eidTitle"))).toBeVisible();

  await app.moveClock("2027-03-12T12:00");
  await app.press("ramadan.review");
  await dayCell(app, "2027-02-20").click();
  await app.press("common.no");
  await app.get("button", app.t("ramadan.fastedTheRest", { count: 27 })).click();
  await expect(app.text(app.literal("Fasted: 28", "صيام: ٢٨"))).toBeVisible();
  await expect(app.text(app.literal("Missed: 2", "فطر: ٢"))).toBeVisible();
  await app.press("common.back");
  await expectHome(app, 4, 0);
  await expect(app.text(app.t("ramadan.reviewTitle"))).toBeHidden();
});
