import { expect } from "@playwright/test";

import { findSupplication, supplicationsOf } from "@/lib/content/supplications";

import { test, type App } from "./support/app";
import { receive, tapNotification } from "./support/phone";
import { hadithChip, tapQuickly } from "./support/steps";

const titleOf = (app: App, id: string) => findSupplication(id).title[app.words.language];
const card = (app: App, id: string) => app.get("group", titleOf(app, id));
const heading = (app: App, id: string) =>
  card(app, id).getByText(titleOf(app, id), { exact: true });

const expectCount = (app: App, id: string, done: number, total: number) =>
  expect(
    card(app, id).getByText(app.words.digits(`${done} / ${total}`), { exact: true }),
  ).toBeVisible();

/** The list mounts only the cards near the view, so it is walked one card at a time. */
async function scrollTo(app: App, id: string, from = "morning-ayat-al-kursi") {
  const ids = supplicationsOf("morning").map((item) => item.id);
  for (const passed of ids.slice(ids.indexOf(from), ids.indexOf(id) + 1)) {
    await card(app, passed).evaluate((element) => element.scrollIntoView({ block: "end" }));
  }
}

test.beforeEach(async ({ app }) => {
  await app.start("2027-01-07T07:00");
  await app.tab("supplications");
});

test("four taps on a target of three count three, until midnight", async ({ app }) => {
  await scrollTo(app, "morning-al-ikhlas");
  await tapQuickly(heading(app, "morning-al-ikhlas"), 4);
  await expectCount(app, "morning-al-ikhlas", 3, 3);
  await expect(heading(app, "morning-al-ikhlas")).not.toBeInViewport();
  await expect(heading(app, "morning-al-falaq")).toBeInViewport();
  await expectCount(app, "morning-al-falaq", 0, 3);

  await app.named("supplications.takeBack", titleOf(app, "morning-al-ikhlas")).click();
  await expectCount(app, "morning-al-ikhlas", 2, 3);
  await app.moveClock("2027-01-08T07:00");
  await expect(heading(app, "morning-ayat-al-kursi")).toBeInViewport();
  await scrollTo(app, "morning-al-ikhlas");
  await expectCount(app, "morning-al-ikhlas", 0, 3);
});

test("the list stands still while tapping goes on, and no tap is lost", async ({ app }) => {
  const first = heading(app, "morning-ayat-al-kursi");
  await tapQuickly(first, 14);
  await expect(first).toBeInViewport();
  await expect(first).not.toBeInViewport();
  await expectCount(app, "morning-al-ikhlas", 0, 3);

  await scrollTo(app, "morning-tasbih", "morning-al-ikhlas");
  await tapQuickly(heading(app, "morning-tasbih"), 20);
  await expectCount(app, "morning-tasbih", 20, 100);
});

test("the evening opens at its hour, from the top, with counts of its own", async ({ app }) => {
  await heading(app, "morning-ayat-al-kursi").click();
  await expect(app.text(app.words.digits("1 / 25"))).toBeVisible();
  await expect(heading(app, "morning-ayat-al-kursi")).not.toBeInViewport();
  await scrollTo(app, "morning-dominion", "morning-al-ikhlas");

  await app.moveClock("2027-01-07T17:30");
  await expect(app.text(app.words.digits("0 / 23"))).toBeVisible();
  await expect(heading(app, "evening-ayat-al-kursi")).toBeInViewport();
  await expectCount(app, "evening-ayat-al-kursi", 0, 1);
  await app.press("supplications.periods.morning", "radio");
  await expectCount(app, "morning-ayat-al-kursi", 1, 1);
});

test("a reminder opens its own set, whatever the hour", async ({ app }) => {
  await app.launch("/reminders");
  await app.press("reminderTypes.morning", "switch");
  const reminder = await receive(app, "morning");
  await app.moveClock("2027-01-08T16:00");
  await tapNotification(app, reminder);
  await expect(app.get("radio", app.t("supplications.periods.morning"))).toBeChecked();
});

test("a disputed item shows every grader, and a setting hides it", async ({ app }) => {
  const disputed = card(app, "morning-allah-is-enough");
  await scrollTo(app, "morning-allah-is-enough");
  await hadithChip(app, "disputed", disputed).click();
  await expect(
    app.get("heading", app.literal("Sunan Abi Dawud 5081", "سنن أبي داود ٥٠٨١")),
  ).toBeVisible();
  const detail = app.get("main");
  await expect(detail).toContainText(app.t("hadith.sayingOf.companion"));
  for (const [grader, grade] of [
    [app.literal("Al-Albani", "الألباني"), "fabricated"],
    [app.literal("Zubair ‘Ali Zai", "زبير علي زئي"), "good"],
    [app.literal("Ibn Baz", "ابن باز"), "good"],
  ] as const) {
    await expect(detail).toContainText(grader + app.t(`hadith.grades.${grade}`));
  }

  await app.press("common.back");
  await app.tab("more");
  await app.press("settings.hideDisputed", "switch");
  await app.tab("supplications");
  await expect(app.text(app.words.digits("0 / 17"))).toBeVisible();
  await expect(disputed).toBeHidden();
});
