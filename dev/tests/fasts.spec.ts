import { expect } from "@playwright/test";

import { test, type App } from "./support/app";
import {
  addFasts,
  drag,
  expectFastsHeader,
  expectHome,
  fastTick,
  pickDay,
  switchLanguage,
} from "./support/steps";

const fast = (app: App, position: number, total = 3) =>
  app.row(app.t("fasts.nth", { position, total }));

/** Along the line of reading, or against it. */
const swipe = (app: App, position: number, way: 1 | -1) =>
  drag(fast(app, position), (app.words.rightToLeft ? -160 : 160) * way);

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.tab("fasts");
});

test("three days of travel are listed as pending, and can be filtered and folded", async ({
  app,
}) => {
  await addFasts(app, 3, app.literal("Travel", "سفر"));
  await expectFastsHeader(app, 3);
  await expect(
    app.get("button", new RegExp(app.literal("Pending, Travel$", "لم يُقضَ، سفر$"))),
  ).toHaveCount(3);

  await fastTick(app, 1, 3).click();
  for (const [filter, rows] of [
    ["pending", 2],
    ["madeUp", 1],
    ["all", 3],
  ] as const) {
    await app.press(`fasts.statuses.${filter}`, "radio");
    await expect(app.get("checkbox")).toHaveCount(rows);
  }

  const year = app.get(
    "button",
    app.literal("Ramadan 1447, 1 of 3 made up", "رمضان ١٤٤٧، قُضي ١ من ٣"),
  );
  await year.click();
  await expect(app.get("checkbox")).toHaveCount(0);
  await year.click();
  await expect(app.get("checkbox")).toHaveCount(3);
});

test("a swipe makes up or deletes, with Undo, also after a change of language", async ({ app }) => {
  async function swipeBothWays(user: App) {
    await swipe(user, 1, 1);
    await expectFastsHeader(user, 2);
    await expect(fast(user, 1)).toContainText(
      user.literal("Made up on 7 January 2027", "قُضي في ٧ يناير ٢٠٢٧"),
    );
    await user.press("common.undo");
    await expectFastsHeader(user, 3);

    await swipe(user, 1, -1);
    await expect(user.get("checkbox")).toHaveCount(2);
    await user.press("common.undo");
    await expect(user.get("checkbox")).toHaveCount(3);
    await expect(user.dialog()).toBeHidden();
  }

  await addFasts(app, 3);
  await app.press("common.notNow");
  await swipeBothWays(app);
  await app.tab("more");
  const other = await switchLanguage(app);
  await other.tab("fasts");
  await swipeBothWays(other);
});

test("a number is read in any digits, and a wrong one is explained beside the field", async ({
  app,
}) => {
  await app.press("fasts.add");
  for (const [typed, problem] of [
    ["-3", app.literal("Enter 1 or more.", "أقل عدد ممكن ١.")],
    ["2.5", app.t("fields.notWhole")],
    ["", app.t("fields.empty")],
  ]) {
    await app.field("fasts.ways.count").fill(typed);
    await app.press("common.add");
    await expect(app.dialog().getByRole("alert")).toHaveText(problem);
  }
  await app.field("fasts.ways.count").fill("٧");
  await app.press("common.add");
  await expectFastsHeader(app, 7);
});

test("261 days do not fit one Ramadan, and go into Earlier years", async ({ app }) => {
  await app.press("fasts.add");
  await app.field("fasts.ways.count").fill("261");
  await app.press("common.add");
  await expect(app.dialog().getByRole("alert")).toHaveText(app.t("fasts.yearFull", { room: 30 }));
  await app.press("fasts.addToEarlier");
  await expectFastsHeader(app, 261);
  await expect(app.row(app.literal("Earlier years", "سنوات سابقة"))).toBeVisible();
});

test("a dated fast can be one that was already counted, and is never added twice", async ({
  app,
}) => {
  async function addOn(day: string) {
    await app.press("fasts.add");
    await app.press("fasts.ways.date", "radio");
    await pickDay(app, "dates.date", day);
    await app.press("common.add");
  }

  await addFasts(app, 3);
  await addOn("2026-03-01");
  await app
    .get("button", app.literal("I already counted this day", "سبق أن حسبت هذا اليوم"))
    .click();
  await expectFastsHeader(app, 3);
  await expect(app.row(app.literal("12 Ramadan 1447", "١٢ رمضان ١٤٤٧"))).toBeVisible();

  await addOn("2026-03-02");
  await app.press("fasts.merge.extra");
  await expectFastsHeader(app, 4);

  await addOn("2026-03-02");
  await expect(app.message).toContainText(app.t("refusals.alreadyRecorded"));
});

test("a made-up date can be moved back, and fidya leads to its article", async ({ app, page }) => {
  await addFasts(app, 3);
  await fast(app, 1).click();
  await app.press("fasts.statuses.madeUp", "radio");
  await pickDay(app, "fasts.settledOn.madeUp", "2027-01-04");
  await app.press("common.done");
  await expect(fast(app, 1)).toContainText(app.literal("4 January 2027", "٤ يناير ٢٠٢٧"));

  await fast(app, 2).click();
  await app.press("fasts.statuses.fidya", "radio");
  await app.press("fasts.aboutFidya");
  await expect(page).toHaveURL("/reference/fidya");
  await app.press("common.back");
  await expectFastsHeader(app, 1);
  await expect(fast(app, 2)).toContainText(app.literal("Fidya given", "أُخرجت فديته"));
});

for (const [caution, time] of [
  ["secondFast", "2027-01-07T18:00"],
  ["ramadan", "2027-02-17T18:00"],
  ["forbidden", "2027-05-16T18:00"],
] as const) {
  test(`a tap asks first and a swipe only says so: ${caution}`, async ({ app }) => {
    const warning = app.t(`fasts.cautions.${caution}`);
    await addFasts(app, 3);
    await fastTick(app, 1, 3).click();
    await app.moveClock(time);

    await swipe(app, 2, 1);
    await expectFastsHeader(app, 1);
    await expect(app.message).toContainText(warning);
    await app.press("common.undo");

    await app.tab("index");
    await app.press("home.madeUpFast");
    await expect(app.dialog()).toContainText(warning);
    await app.press("common.cancel");
    await expectHome(app, 2, 0);
    await app.press("home.madeUpFast");
    await app.press("fasts.recordAnyway");
    await expectHome(app, 1, 0);
  });
}
